import { WITHDRAWN_USER, type Thread } from '@alumni/contract';
import { radius, space } from '@alumni/palette';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Badge, Card, Column, CountDot, Row, Text } from '@/components/ui';
import { useTalks } from '@/hooks/talks/use-talks';
import { useAccount } from '@/hooks/use-account';
import { previewOf } from '@/lib/talks/chat-rows';
import { formatRecent } from '@/utils/dates';

const STATE_LABELS: Record<Thread['state'], string | null> = {
  open: null,
  blocked_by_you: 'Blocked',
  not_verified: 'You are not verified',
  unavailable: 'Unavailable',
  withdrawn: null,
};

export function ThreadRow({ thread }: { thread: Thread }): ReactElement {
  const { id, other, lastMessage, unread } = thread;
  const userId = useAccount().id;
  const draft = useTalks((state) => state.drafts[id]?.text.slice(0, 100).trim());
  const notSent = useTalks((state) => state.outbox.some((item) => item.threadId === id && item.failed));
  const name = other?.name ?? WITHDRAWN_USER;
  const latest = lastMessage ? previewOf(lastMessage, userId) : 'No messages yet';
  const preview = !other ? 'This talk is closed' : draft && !unread ? `Draft: ${draft}` : latest;
  const state = notSent ? 'Not sent' : STATE_LABELS[thread.state];
  const when = formatRecent(thread.lastMessageAt);
  return (
    <Card onPress={() => router.push(`/threads/${id}`)} style={styles.row}>
      <Avatar initials={other?.initials ?? null} size={46} />
      <Column grow gap="xs">
        <Row>
          <Text variant="name" numberOfLines={1} style={styles.grow}>
            {name}
          </Text>
          <Text variant="caption" ink="quiet">
            {when}
          </Text>
        </Row>
        <Row>
          <Text
            variant={unread ? 'label' : 'small'}
            ink={unread ? 'text' : 'quiet'}
            numberOfLines={1}
            style={styles.grow}
          >
            {preview}
          </Text>
          {unread > 0 && (
            <View role="img" aria-label={`${unread} unread`}>
              <CountDot count={unread} />
            </View>
          )}
        </Row>
        {state && <Badge label={state} tone={notSent ? 'danger' : 'neutral'} />}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.md, borderRadius: radius.row },
  grow: { flex: 1 },
});
