import type { Visit } from '@alumni/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StepGate } from '@/components/talks/step-gate';
import { useAccount } from '@/hooks/use-account';
import { useRouteQuery } from '@/hooks/use-route-query';
import { serverNow } from '@/lib/server-clock';
import { visitStep, type VisitStep } from '@/lib/talks/visit-steps';

interface Props {
  title: string;
  /** The steps at which the form applies. */
  steps: VisitStep[];
  otherwise: string;
  children: (visit: Visit, header: ReactElement) => ReactElement;
}

/** Opens a form about the visit that the address names. */
export function VisitGate({ title, steps, otherwise, children }: Props): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const userId = useAccount().id;
  const query = useRouteQuery('getVisit', { params: { id } });
  const fallback = query.data ? `/threads/${query.data.threadId}` : '/talks';
  const obstacle = (visit: Visit): string | null =>
    steps.includes(visitStep(visit, userId, serverNow().getTime())) ? null : otherwise;
  return <StepGate {...{ title, fallback, query, obstacle }}>{children}</StepGate>;
}
