import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, NoticeCard, ScrollScreen } from '@/components/ui';
import { useHome } from '@/hooks/use-account';

export default function NotFound(): ReactElement {
  const home = useHome();
  return (
    <ScrollScreen centred>
      <NoticeCard
        icon="compass-outline"
        title="This page does not exist"
        message="The link may be old or mistyped."
      >
        <Button label="Go to the start" onPress={() => router.replace(home)} />
      </NoticeCard>
    </ScrollScreen>
  );
}
