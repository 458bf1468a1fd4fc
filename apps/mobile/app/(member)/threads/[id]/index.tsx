import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ThreadView } from '@/components/chat/thread-view';
import { BackHeader, NotLoaded, ScrollScreen } from '@/components/ui';
import { useThread, useWatchThread } from '@/hooks/talks/use-thread';

export default function ThreadPage(): ReactElement {
  const id = useLocalSearchParams<{ id: string }>().id.toLowerCase();
  const thread = useThread(id);
  useWatchThread(id);
  if (thread.data) return <ThreadView key={id} thread={thread.data} />;
  return (
    <ScrollScreen header={<BackHeader title="Talk" fallback="/talks" />}>
      <NotLoaded query={thread} />
    </ScrollScreen>
  );
}
