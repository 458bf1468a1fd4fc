import type { Relation } from '@alumni/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PresetPicker } from '@/components/talks/preset-picker';
import { StepGate } from '@/components/talks/step-gate';
import { useRouteQuery } from '@/hooks/use-route-query';

const OBSTACLES: Record<Relation['state'], string | null> = {
  open: null,
  received: null,
  self: 'This is your own profile',
  not_verified: 'You can send requests once you are verified',
  premium_required: 'Requests between students need Premium',
  paused: 'They have paused new requests',
  talking: 'You are already talking',
  sent: 'Your request is waiting for an answer',
  declined_recently: 'They declined recently',
};

export default function RequestPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const person = useRouteQuery('getPerson', { params: { id } });
  return (
    <StepGate
      title="Talk request"
      fallback={`/people/${id}`}
      query={person}
      obstacle={({ relation }) => OBSTACLES[relation.state]}
    >
      {(found, header) => <PresetPicker person={found} header={header} />}
    </StepGate>
  );
}
