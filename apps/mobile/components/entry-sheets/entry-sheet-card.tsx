import type { Message } from '@alumni/contract';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { AttachmentView } from '@/components/chat/attachment-view';
import { CardHeading } from '@/components/chat/card-heading';
import { Button, Card, Text } from '@/components/ui';

const STATUSES = {
  requested: { label: 'Requested', tone: 'warning' },
  returned: { label: 'Returned', tone: 'success' },
} as const;

interface Props {
  message: Message;
  mine: boolean;
  threadOpen: boolean;
  aside: ReactNode;
}

/** A request to correct an entry sheet, or the correction that answers it. */
export function EntrySheetCard({ message, mine, threadOpen, aside }: Props): ReactElement {
  const { kind, entrySheet, attachment, text, threadId } = message;
  const isCorrection = kind === 'correction';
  const state = isCorrection ? 'returned' : (entrySheet?.state ?? 'requested');
  return (
    <Card>
      <CardHeading
        icon={isCorrection ? 'create' : 'document-text'}
        title={isCorrection ? 'Correction' : 'Entry sheet'}
        status={STATUSES[state]}
        aside={aside}
      />
      {attachment && <AttachmentView attachment={attachment} />}
      {text !== '' && <Text selectable>{text}</Text>}
      {entrySheet && state === 'requested' && !mine && threadOpen && (
        <Button
          compact
          label="Return correction"
          onPress={() => router.push(`/threads/${threadId}/correction?sheet=${entrySheet.id}`)}
        />
      )}
    </Card>
  );
}
