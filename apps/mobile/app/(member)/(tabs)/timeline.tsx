import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Placeholder, ScrollScreen, TabHeader } from '@/components/ui';

export default function TimelineTab(): ReactElement {
  return (
    <ScrollScreen header={<TabHeader title="Timeline" />}>
      <Placeholder
        icon="newspaper-outline"
        tone="neutral"
        title="No posts yet"
        message="The timeline is not open yet. Until it is, find people in Search and ask for a talk."
        action={{ label: 'Find people', onPress: () => router.navigate('/') }}
      />
    </ScrollScreen>
  );
}
