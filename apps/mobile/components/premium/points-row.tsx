import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Icon, LinkRow, Row, Text } from '@/components/ui';
import { useAccount } from '@/hooks/use-account';

export function countPoints(points: number): string {
  return `${points.toLocaleString('en')} ${points === 1 ? 'point' : 'points'}`;
}

/** The balance, which opens the ledger. */
export function PointsRow(): ReactElement {
  return (
    <LinkRow
      icon="wallet-outline"
      label="Points"
      onPress={() => router.push('/points')}
      trailing={
        <Row gap="xs">
          <Text variant="strong" ink="accent">
            {countPoints(useAccount().points)}
          </Text>
          <Icon name="chevron-forward" size={18} />
        </Row>
      }
    />
  );
}
