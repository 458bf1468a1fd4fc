import type { Thread } from '@alumni/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CorrectionForm } from '@/components/entry-sheets/correction-form';
import { StepGate } from '@/components/talks/step-gate';
import { useTalks } from '@/hooks/talks/use-talks';
import { useThread, useWatchThread } from '@/hooks/talks/use-thread';
import { useProfile } from '@/hooks/use-account';

export default function CorrectionPage(): ReactElement {
  const { id, sheet = '' } = useLocalSearchParams<{ id: string; sheet?: string }>();
  const { role } = useProfile();
  useWatchThread(id);
  const request = useTalks(({ logs }) =>
    logs[id]?.messages.find(({ kind, entrySheet }) => kind === 'entry_sheet' && entrySheet?.id === sheet),
  );
  function obstacle({ state }: Thread): string | null {
    if (state !== 'open') return 'This talk is closed';
    return sheet && role === 'worker' && request?.entrySheet?.state !== 'returned'
      ? null
      : 'There is nothing to correct here';
  }
  return (
    <StepGate
      title="Return a correction"
      fallback={`/threads/${id}`}
      query={useThread(id)}
      obstacle={obstacle}
    >
      {(thread, header) => (
        <CorrectionForm header={header} threadId={thread.id} sheetId={sheet} request={request} />
      )}
    </StepGate>
  );
}
