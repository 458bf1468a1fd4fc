import { LIMITS, POINT_REASON_NAMES, type PointEntry } from '@alumni/contract';
import { space } from '@alumni/palette';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { countPoints } from '@/components/premium/points-row';
import { BackHeader, Column, FactRow, PagedList, RowGroup, Screen, Text } from '@/components/ui';
import { useAccount } from '@/hooks/use-account';
import { usePagedRoute } from '@/hooks/use-route-query';
import { formatClock, formatDay } from '@/utils/dates';

function LedgerRow({ reason, delta, at }: PointEntry): ReactElement {
  return (
    <RowGroup>
      <FactRow
        label={POINT_REASON_NAMES[reason]}
        detail={`${formatDay(at)}, ${formatClock(at)}`}
        trailing={
          <Text variant="name" ink={delta > 0 ? 'accent' : 'text'}>
            {`${delta > 0 ? '+' : '−'}${Math.abs(delta)}`}
          </Text>
        }
      />
    </RowGroup>
  );
}

export default function PointsPage(): ReactElement {
  const { points } = useAccount();
  const ledger = usePagedRoute('listPoints', {});
  return (
    <Screen header={<BackHeader title="Points" fallback="/my-page" />}>
      <PagedList
        list={ledger}
        gap={space.sm}
        header={
          <Column gap="xs">
            <Text variant="title">{countPoints(points)}</Text>
            <Text variant="small" ink="quiet">
              Points buy extra talk requests and timeline boosts. They never expire.
            </Text>
          </Column>
        }
        renderItem={(entry) => <LedgerRow {...entry} />}
        empty={{
          icon: 'wallet-outline',
          title: 'No points yet',
          message: `Premium adds ${LIMITS.monthlyPoints} every month.`,
          action: { label: 'See Premium', onPress: () => router.navigate('/premium') },
        }}
      />
    </Screen>
  );
}
