import { WITHDRAWN_USER, type Message, type Thread } from '@alumni/contract';
import { space } from '@alumni/palette';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { Callout, FailureLine, IconButton, NotLoaded } from '@/components/ui';
import { useTalkClient, useTalks } from '@/hooks/talks/use-talks';
import { useVisitClock } from '@/hooks/talks/use-visit-clock';
import { useAccount } from '@/hooks/use-account';
import { paletteStyles, usePalette } from '@/hooks/use-palette';
import { chatRows, type ChatRow } from '@/lib/talks/chat-rows';
import { DayMark, MessageRow, OutgoingRow } from './chat-row';

/** Within this distance of the newest message, the list follows new ones. */
const FOLLOW_DISTANCE = 120;

/** Above the oldest message: earlier ones on their way, or else the advice that opens every talk. */
function ThreadTop({ threadId, hasEarlier }: { threadId: string; hasEarlier: boolean }): ReactElement {
  const client = useTalkClient();
  const { accent } = usePalette();
  const failed = useTalks((state) => state.progress[threadId]?.earlier === 'failed');
  if (!hasEarlier) {
    return (
      <Callout
        icon="shield-checkmark"
        tone="accent"
        message="Keep your talk in the app. Meet only in public or online, finish by 21:00, and never with alcohol."
      />
    );
  }
  if (!failed) return <ActivityIndicator aria-label="Loading earlier messages" color={accent} />;
  return (
    <FailureLine
      message="Earlier messages could not be loaded."
      onRetry={() => client.loadEarlier(threadId)}
    />
  );
}

interface Props {
  thread: Thread;
  onOptions: (message: Message) => void;
}

/** Drawn upside down, so that it opens at the newest message and history is added out of sight. */
export function MessageList({ thread, onOptions }: Props): ReactElement {
  const client = useTalkClient();
  const styles = useStyles();
  const userId = useAccount().id;
  const clock = useVisitClock();
  const log = useTalks((state) => state.logs[thread.id]);
  const error = useTalks((state) => state.progress[thread.id]?.error ?? null);
  const outbox = useTalks((state) => state.outbox);
  const unsent = useMemo(() => outbox.filter((item) => item.threadId === thread.id), [outbox, thread.id]);
  const rows = useMemo(() => chatRows(log?.messages ?? [], unsent, userId), [log?.messages, unsent, userId]);
  const list = useRef<FlatList<ChatRow>>(null);
  const [away, setAway] = useState(false);

  const justWritten = unsent.at(-1)?.clientId;
  useEffect(() => {
    if (justWritten) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justWritten]);

  if (!log) return <NotLoaded query={{ error, refetch: () => client.catchUp(thread.id) }} />;

  function renderRow(row: ChatRow): ReactElement {
    if (row.type === 'day') return <DayMark instant={row.instant} />;
    if (row.type === 'outgoing') return <OutgoingRow outgoing={row.outgoing} />;
    return (
      <MessageRow
        message={row.message}
        otherName={thread.other?.name ?? WITHDRAWN_USER}
        threadState={thread.state}
        clock={row.message.visit ? clock : undefined}
        onOptions={onOptions}
      />
    );
  }

  return (
    <View style={styles.frame}>
      <FlatList
        ref={list}
        inverted
        role="log"
        aria-label="Messages"
        // Otherwise each page of history would be read aloud.
        aria-live="off"
        tabIndex={0}
        data={rows}
        renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
        initialNumToRender={15}
        windowSize={9}
        maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE }}
        onScroll={({ nativeEvent }) => setAway(nativeEvent.contentOffset.y > FOLLOW_DISTANCE * 3)}
        scrollEventThrottle={50}
        onEndReached={() => client.loadEarlier(thread.id)}
        onEndReachedThreshold={1}
        ListFooterComponent={<ThreadTop threadId={thread.id} hasEarlier={log.hasEarlier} />}
        ListFooterComponentStyle={styles.row}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {away && (
        <View style={styles.jump}>
          <IconButton
            icon="arrow-down"
            label="Go to the latest message"
            onPress={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = paletteStyles((colors) => ({
  frame: { flex: 1, borderTopWidth: 1, borderTopColor: colors.line },
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  row: { paddingVertical: space.xs },
  jump: { position: 'absolute', right: space.gutter, bottom: space.md },
}));
