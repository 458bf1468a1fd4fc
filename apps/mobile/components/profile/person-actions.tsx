import type { PersonDetail } from '@alumni/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { openReport } from '@/components/safety/report-sheet';
import { Button, Row } from '@/components/ui';
import { useProfile } from '@/hooks/use-account';
import { useBlock } from '@/hooks/use-block';
import { goBack } from '@/utils/go-back';

export function PersonActions({ person }: { person: PersonDetail }): ReactElement | null {
  const viewer = useProfile();
  const block = useBlock(goBack);
  if (person.relation.state === 'self') return null;
  const mayOffer =
    viewer.verifyStatus === 'approved' && person.role === 'student' && person.relation.state !== 'paused';
  return (
    <>
      {mayOffer && (
        <Button
          pill
          variant="tinted"
          icon="briefcase-outline"
          label="Send a scout or offer"
          onPress={() => router.push(`/offers/new?to=${person.id}`)}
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
    </>
  );
}
