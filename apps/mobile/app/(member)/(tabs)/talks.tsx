import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RequestList, ThreadList, VisitList } from '@/components/talks/talk-lists';
import { Screen, Segments, TabHeader } from '@/components/ui';
import { useRouteQuery } from '@/hooks/use-route-query';

const show = (view: string): void => router.setParams({ view });

export default function TalksTab(): ReactElement {
  const { view } = useLocalSearchParams<{ view?: string }>();
  const inbox = useRouteQuery('getInbox', {}).data;
  const box = view === 'received' || view === 'sent' ? view : null;
  const segment = box ? 'requests' : view === 'visits' ? 'visits' : 'chats';
  const header = (
    <TabHeader title="Talks" subtitle="Your chats, requests and visits">
      <Segments
        label="Talks"
        value={segment}
        onChange={(next) => show(next !== 'requests' ? next : inbox?.pendingRequests ? 'received' : 'sent')}
        options={[
          { value: 'chats', label: 'Chats', count: inbox?.unreadMessages },
          { value: 'requests', label: 'Requests', count: inbox?.pendingRequests },
          { value: 'visits', label: 'Visits' },
        ]}
      />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      {segment === 'chats' && <ThreadList onShowRequests={show} />}
      {box && <RequestList box={box} onBox={show} />}
      {segment === 'visits' && <VisitList />}
    </Screen>
  );
}
