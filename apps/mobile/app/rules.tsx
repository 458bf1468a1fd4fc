import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Bullets } from '@/components/account/bullets';
import { OperatorContact } from '@/components/account/operator-contact';
import { BackHeader, Card, Column, Emblem, Row, ScrollScreen, Segments, Text } from '@/components/ui';
import { COMMUNITY_RULES, PRIVACY_NOTICE } from '@/constants/rules';
import { useHome } from '@/hooks/use-account';

const PARTS = [
  { value: 'rules', label: 'Community rules' },
  { value: 'privacy', label: 'Privacy notice' },
] as const;

export default function Rules(): ReactElement {
  const part = useLocalSearchParams<{ view?: string }>().view === 'privacy' ? 'privacy' : 'rules';
  return (
    <ScrollScreen header={<BackHeader title="Rules and privacy" fallback={useHome()} />}>
      <Segments label="Part" options={PARTS} value={part} onChange={(view) => router.setParams({ view })} />
      {(part === 'rules' ? COMMUNITY_RULES : PRIVACY_NOTICE).map(({ title, icon, lines }) => (
        <Card key={title}>
          <Row gap="md">
            <Emblem icon={icon} size={38} />
            <Column grow>
              <Text variant="section">{title}</Text>
            </Column>
          </Row>
          <Bullets lines={lines} />
        </Card>
      ))}
      <OperatorContact lead="Questions?" center />
    </ScrollScreen>
  );
}
