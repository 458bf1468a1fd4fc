import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { ThreadView } from '@/components/chat/thread-view';
import { BackHeader, NotLoaded, ScrollScreen } from '@/components/ui';
import { useTalkClient } from '@/hooks/talks/use-talks';
import { useThread } from '@/hooks/talks/use-thread';

export default function ThreadPage(): ReactElement {
  const id = useLocalSearchParams<{ id: string }>().id.toLowerCase();
  const client = useTalkClient();
  const thread = useThread(id);
  useEffect(() => client.watch(id), [client, id]);
  if (thread.data) return <ThreadView key={id} thread={thread.data} />;
  return (
    <ScrollScreen header={<BackHeader title="Talk" fallback="/talks" />}>
      <NotLoaded query={thread} />
    </ScrollScreen>
  );
}
