import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OpenPostings, OwnPostings, ReceivedOffers, SentOffers } from '@/components/offers/offer-lists';
import { Screen, Segments, TabHeader } from '@/components/ui';
import { useProfile } from '@/hooks/use-account';
import { useRouteQuery } from '@/hooks/use-route-query';

const INTERNSHIPS = { value: 'internships', label: 'Internships', List: OpenPostings };
const OWN_POSTINGS = { value: 'postings', label: 'My postings', List: OwnPostings };

export default function OffersTab(): ReactElement {
  const { view } = useLocalSearchParams<{ view?: string }>();
  const { role, isRecruiter } = useProfile();
  const count = useRouteQuery('getInbox', {}).data?.openOffers;
  // Only students receive offers, so a worker's first segment holds those they sent.
  const first =
    role === 'student'
      ? { value: 'received', label: 'Received', List: ReceivedOffers, count }
      : { value: 'sent', label: 'Sent', List: SentOffers };
  const segments = [first, INTERNSHIPS, ...(isRecruiter ? [OWN_POSTINGS] : [])];
  const { value, List } = segments.find((segment) => segment.value === view) ?? first;
  const header = (
    <TabHeader title="Offers" subtitle="Scouts, offers and internships">
      <Segments
        label="Offers"
        options={segments}
        value={value}
        onChange={(next) => router.setParams({ view: next })}
      />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <List />
    </Screen>
  );
}
