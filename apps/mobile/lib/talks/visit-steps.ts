import type { Visit } from '@alumni/contract';

/** Where a visit stands for one of its two people. */
export type VisitStep =
  | 'to_answer'
  | 'awaiting_answer'
  | 'lapsed'
  | 'upcoming'
  | 'to_complete'
  | 'to_review'
  | 'reviewed'
  | 'completed'
  | 'replaced'
  | 'declined'
  | 'cancelled';

export function visitStep(visit: Visit, userId: string, now: number): VisitStep {
  const started = Date.parse(visit.start) <= now;
  switch (visit.state) {
    case 'proposed':
      return started ? 'lapsed' : visit.proposerId === userId ? 'awaiting_answer' : 'to_answer';
    case 'accepted':
      return started ? 'to_complete' : 'upcoming';
    case 'completed':
      return visit.studentId !== userId ? 'completed' : visit.reviewed ? 'reviewed' : 'to_review';
    case 'declined':
      return visit.replaced ? 'replaced' : 'declined';
    case 'cancelled':
      return 'cancelled';
  }
}
