import type { PersonDetail } from '@alumni/contract';
import type { ReactElement } from 'react';
import { openReport } from '@/components/safety/report-sheet';
import { Button, Row } from '@/components/ui';
import { useBlock } from '@/hooks/use-block';
import { goBack } from '@/utils/go-back';

export function PersonActions({ person }: { person: PersonDetail }): ReactElement | null {
  const block = useBlock(goBack);
  if (person.relation.state === 'self') return null;
  return (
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
  );
}
