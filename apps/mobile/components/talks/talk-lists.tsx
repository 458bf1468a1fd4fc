import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Chip, PagedList, Row } from '@/components/ui';
import { UpcomingVisit } from '@/components/visits/upcoming-visit';
import { useVisitClock } from '@/hooks/talks/use-visit-clock';
import { usePagedRoute, useRouteQuery } from '@/hooks/use-route-query';
import { RequestCard } from './request-card';
import { ThreadRow } from './thread-row';

type RequestBox = 'received' | 'sent';

const OPEN_SEARCH = { label: 'Open Search', onPress: () => router.navigate('/') };
/** More than this would push the talks themselves out of sight. */
const REQUESTS_ON_TOP = 2;

/** Talks, under the newest requests that await an answer. */
export function ThreadList({ onShowRequests }: { onShowRequests: (box: RequestBox) => void }): ReactElement {
  const threads = usePagedRoute('listThreads', {});
  const received = usePagedRoute('listRequests', { query: { box: 'received' } });
  const sent = usePagedRoute('listRequests', { query: { box: 'sent' } });
  const requests = received.items ?? [];
  const awaited = sent.items?.filter((request) => request.state === 'pending').length ?? 0;
  const items = threads.items && [...requests.slice(0, REQUESTS_ON_TOP), ...threads.items];
  const refetch = (): Promise<unknown> =>
    Promise.all([threads.refetch(), received.refetch(), sent.refetch()]);
  const links = [
    requests.length > REQUESTS_ON_TOP && { box: 'received' as const, label: 'See all requests to you' },
    awaited > 0 && {
      box: 'sent' as const,
      label: `${awaited} sent ${awaited === 1 ? 'request' : 'requests'} waiting`,
    },
  ]
    .filter((link) => link !== false)
    .map(({ box, label }) => (
      <Button
        key={box}
        compact
        variant="tinted"
        icon="time-outline"
        label={label}
        onPress={() => onShowRequests(box)}
      />
    ));
  return (
    <PagedList
      list={{ ...threads, items, refetch, error: threads.error ?? received.error }}
      header={links.length > 0 ? <>{links}</> : undefined}
      gap={10}
      renderItem={(item) =>
        'presetId' in item ? <RequestCard request={item} /> : <ThreadRow thread={item} />
      }
      empty={{
        icon: 'chatbubbles-outline',
        title: 'No talks yet — find someone in Search',
        action: OPEN_SEARCH,
      }}
    />
  );
}

const EMPTY_BOXES = {
  received: {
    title: 'No requests to answer',
    message: 'When someone asks to talk with you, it appears here.',
  },
  sent: {
    title: 'No requests waiting',
    message: 'Requests that were accepted are under Chats.',
    action: OPEN_SEARCH,
  },
};

export function RequestList({
  box,
  onBox,
}: {
  box: RequestBox;
  onBox: (box: RequestBox) => void;
}): ReactElement {
  const requests = usePagedRoute('listRequests', { query: { box } });
  const boxChip = (value: RequestBox, label: string): ReactElement => (
    <Chip role="radio" label={label} chosen={box === value} onPress={() => onBox(value)} />
  );
  return (
    <PagedList
      list={requests}
      header={
        <Row role="radiogroup" aria-label="Which requests">
          {boxChip('received', 'Received')}
          {boxChip('sent', 'Sent')}
        </Row>
      }
      renderItem={(request) => <RequestCard request={request} />}
      empty={{ icon: 'paper-plane-outline', ...EMPTY_BOXES[box] }}
    />
  );
}

export function VisitList(): ReactElement {
  const visits = useRouteQuery('listUpcomingVisits', {});
  const clock = useVisitClock();
  return (
    <PagedList
      list={{ ...visits, items: clock && visits.data?.items }}
      renderItem={(visit) => <>{clock && <UpcomingVisit visit={visit} clock={clock} />}</>}
      empty={{
        icon: 'calendar-outline',
        title: 'No upcoming visits',
        message: 'Open a chat and tap Propose visit. It appears here once accepted.',
      }}
    />
  );
}
