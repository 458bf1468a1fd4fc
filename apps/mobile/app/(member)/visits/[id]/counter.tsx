import type { ReactElement } from 'react';
import { VisitForm } from '@/components/visits/visit-form';
import { VisitGate } from '@/components/visits/visit-gate';

export default function CounterProposalPage(): ReactElement {
  return (
    <VisitGate
      title="Counter-proposal"
      steps={['to_answer']}
      otherwise="This visit is not waiting for your answer"
    >
      {(visit, header) => <VisitForm header={header} threadId={visit.threadId} counterTo={visit} />}
    </VisitGate>
  );
}
