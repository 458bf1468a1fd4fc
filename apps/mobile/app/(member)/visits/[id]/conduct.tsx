import type { ReactElement } from 'react';
import { ConductForm } from '@/components/visits/conduct-form';
import { VisitGate } from '@/components/visits/visit-gate';

export default function ConductPage(): ReactElement {
  return (
    <VisitGate
      title="About your visit"
      steps={['to_review', 'reviewed']}
      otherwise="The student is asked this once a visit is completed"
    >
      {(visit, header) => <ConductForm header={header} visit={visit} />}
    </VisitGate>
  );
}
