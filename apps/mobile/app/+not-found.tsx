import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, NoticeCard, ScrollScreen } from '@/components/ui';

export default function NotFound(): ReactElement {
  return (
    <ScrollScreen centred>
      <NoticeCard
        icon="compass-outline"
        title="This page does not exist"
        message="The link may be old or mistyped."
      >
        <Button label="Go to the start" onPress={() => router.replace('/')} />
      </NoticeCard>
    </ScrollScreen>
  );
}
