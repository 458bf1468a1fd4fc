import type { ReactElement } from 'react';
import { OperatorContact } from '@/components/account/operator-contact';
import { BackHeader, Badge, Callout, Card, PagedList, Row, Screen, Text } from '@/components/ui';
import { CARD_RULE } from '@/constants/rules';
import { usePagedRoute } from '@/hooks/use-route-query';
import { formatDay } from '@/utils/dates';

export default function Cards(): ReactElement {
  const cards = usePagedRoute('listYellowCards', {});
  return (
    <Screen header={<BackHeader title="Card history" fallback="/my-page" />}>
      <PagedList
        list={cards}
        header={
          <>
            <Callout message={CARD_RULE} />
            {!!cards.items?.length && <OperatorContact lead="Think a card is a mistake?" />}
          </>
        }
        empty={{
          icon: 'checkmark-circle-outline',
          title: 'No yellow cards',
          message: 'Thank you for keeping this a safe place.',
        }}
        renderItem={({ reason, createdAt }) => (
          <Card>
            <Row>
              <Badge label="Yellow card" tone="warning" icon="warning" />
              <Text variant="caption" ink="quiet">
                {formatDay(createdAt)}
              </Text>
            </Row>
            <Text>{reason}</Text>
          </Card>
        )}
      />
    </Screen>
  );
}
