import type { Thread } from '@alumni/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StepGate } from '@/components/talks/step-gate';
import { VisitForm } from '@/components/visits/visit-form';
import { useThread } from '@/hooks/talks/use-thread';
import { useProfile } from '@/hooks/use-account';

export default function ProposeVisitPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { role } = useProfile();
  const obstacle = ({ state, other }: Thread): string | null =>
    state !== 'open'
      ? 'This talk is closed'
      : other?.role === role
        ? 'Visits are between a student and a working person'
        : null;
  return (
    <StepGate title="Propose a visit" fallback={`/threads/${id}`} query={useThread(id)} obstacle={obstacle}>
      {(thread, header) => <VisitForm header={header} threadId={thread.id} />}
    </StepGate>
  );
}
