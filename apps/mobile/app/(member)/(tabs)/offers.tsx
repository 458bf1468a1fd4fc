import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Placeholder, ScrollScreen, TabHeader } from '@/components/ui';

export default function OffersTab(): ReactElement {
  return (
    <ScrollScreen header={<TabHeader title="Offers" />}>
      <Placeholder
        icon="briefcase-outline"
        tone="neutral"
        title="No offers yet"
        message="Scouts and offers are not open yet. Until they are, find people in Search and ask for a talk."
        action={{ label: 'Find people', onPress: () => router.navigate('/') }}
      />
    </ScrollScreen>
  );
}
