import { mayParticipate, type PersonDetail } from '@alumni/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { openReport } from '@/components/safety/report-sheet';
import { Button, Column, Row } from '@/components/ui';
import { useProfile } from '@/hooks/use-account';
import { useBlock } from '@/hooks/use-block';
import { goBack } from '@/utils/go-back';

export function PersonActions({ person }: { person: PersonDetail }): ReactElement | null {
  const block = useBlock(goBack);
  const viewer = useProfile();
  const mayOffer = viewer.role === 'worker' && mayParticipate(viewer) && person.role === 'student';
  if (person.relation.state === 'self') return null;
  return (
    <Column gap="xs">
      {mayOffer && (
        <Button
          pill
          compact
          variant="tinted"
          icon="briefcase-outline"
          label="Send a scout or offer"
          onPress={() => router.push(`/people/${person.id}/offer`)}
        />
      )}
      <Row>
        <Button
          pill
          compact
          grow
          variant="plain"
          icon="flag-outline"
          label="Report"
          onPress={() => openReport('user', person.id)}
        />
        <Button
          pill
          compact
          grow
          variant="plain"
          icon="ban-outline"
          label="Block"
          onPress={() => block(person)}
        />
      </Row>
    </Column>
  );
}
