import type { Thread } from '@alumni/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EntrySheetForm } from '@/components/entry-sheets/entry-sheet-form';
import { StepGate } from '@/components/talks/step-gate';
import { useThread } from '@/hooks/talks/use-thread';
import { useProfile } from '@/hooks/use-account';

export default function EntrySheetPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { role } = useProfile();
  function obstacle({ state, other }: Thread): string | null {
    if (state !== 'open') return 'This talk is closed';
    return role === 'student' && other?.role === 'worker'
      ? null
      : 'Students send entry sheets to working people';
  }
  return (
    <StepGate
      title="Entry sheet correction"
      fallback={`/threads/${id}`}
      query={useThread(id)}
      obstacle={obstacle}
    >
      {(thread, header) => <EntrySheetForm header={header} threadId={thread.id} />}
    </StepGate>
  );
}
