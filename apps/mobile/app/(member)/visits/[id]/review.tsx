import type { ReactElement } from 'react';
import { ReviewForm } from '@/components/visits/review-form';
import { VisitGate } from '@/components/visits/visit-gate';

export default function ReviewPage(): ReactElement {
  return (
    <VisitGate
      title="Review your visit"
      steps={['to_review']}
      otherwise="This visit is not waiting for your review"
    >
      {(visit, header) => <ReviewForm header={header} visit={visit} />}
    </VisitGate>
  );
}
