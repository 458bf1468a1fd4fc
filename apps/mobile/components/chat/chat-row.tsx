import type { Message, Thread } from '@alumni/contract';
import { radius, space } from '@alumni/palette';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EntrySheetCard } from '@/components/entry-sheets/entry-sheet-card';
import { Button, Column, Icon, IconButton, Row, Text } from '@/components/ui';
import { VisitCard } from '@/components/visits/visit-card';
import { useTalkClient, useTalks } from '@/hooks/talks/use-talks';
import type { VisitClock } from '@/hooks/talks/use-visit-clock';
import { useAccount } from '@/hooks/use-account';
import { usePalette } from '@/hooks/use-palette';
import { absenceOf } from '@/lib/talks/chat-rows';
import { canSend, type Outgoing } from '@/lib/talks/talk-store';
import { formatClock, formatRecent } from '@/utils/dates';
import { AbsentBubble, Bubble } from './bubble';

export function DayMark({ instant }: { instant: string }): ReactElement {
  const recent = formatRecent(instant);
  return (
    <Text variant="badge" ink="quiet" center style={styles.day}>
      {recent === formatClock(instant) ? 'Today' : recent}
    </Text>
  );
}

function ServiceLine({ text }: { text: string }): ReactElement {
  const { card, line } = usePalette();
  return (
    <Text
      variant="caption"
      ink="quiet"
      center
      style={[styles.service, { backgroundColor: card, borderColor: line }]}
    >
      {text}
    </Text>
  );
}

interface MessageProps {
  message: Message;
  otherName: string;
  threadState: Thread['state'];
  clock: VisitClock | undefined;
  onOptions: (message: Message) => void;
}

export const MessageRow = memo(function MessageRow(props: MessageProps): ReactElement | null {
  const { message, otherName, threadState, clock, onOptions } = props;
  const mine = message.senderId === useAccount().id;
  const absence = absenceOf(message);
  if (absence) return <AbsentBubble mine={mine} label={absence} />;
  const open = threadState === 'open';
  const options = !mine && (
    <IconButton
      variant="plain"
      icon="ellipsis-horizontal"
      label="Message options"
      onPress={() => onOptions(message)}
    />
  );
  switch (message.kind) {
    case 'notice':
      return <ServiceLine text={message.text} />;
    case 'visit':
      if (!message.visit) return <ServiceLine text="This visit is no longer available" />;
      return clock ? (
        <VisitCard visit={message.visit} clock={clock} threadOpen={open} aside={options} />
      ) : null;
    case 'entry_sheet':
    case 'correction':
      return <EntrySheetCard message={message} mine={mine} threadOpen={open} aside={options} />;
    case 'text':
      return (
        <Bubble
          mine={mine}
          sender={mine ? 'From you' : `From ${otherName}`}
          text={message.text}
          attachment={message.attachment}
          note={formatClock(message.sentAt)}
          aside={options}
        />
      );
  }
});

export function OutgoingRow({ outgoing }: { outgoing: Outgoing }): ReactElement {
  const { clientId, threadId, text, attachment, failed } = outgoing;
  const client = useTalkClient();
  const ready = useTalks((state) => canSend(state, threadId));
  return (
    <Column gap="xs">
      <Bubble mine sender="From you" text={text} attachment={attachment} note={failed ? '' : 'Sending…'} />
      {failed && (
        <Row wrap gap="xs" style={styles.failure}>
          <Icon name="alert-circle" size={16} ink="danger" />
          <Text role="alert" variant="label" ink="danger">
            Not sent
          </Text>
          <Button compact variant="plain" danger label="Discard" onPress={() => client.discard(clientId)} />
          <Button
            compact
            variant="tinted"
            icon="refresh"
            label="Retry"
            disabled={!ready}
            onPress={() => client.retry(clientId)}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: space.sm },
  service: {
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.group,
    borderWidth: 1,
    overflow: 'hidden',
  },
  failure: { justifyContent: 'flex-end' },
});
