import type { BlockedPerson } from '@alumni/contract';
import type { ReactElement } from 'react';
import { Avatar, BackHeader, Button, Card, Column, PagedList, Row, Screen, Text } from '@/components/ui';
import { usePagedRoute } from '@/hooks/use-route-query';
import { useRouteWrite } from '@/hooks/use-route-write';
import { confirm } from '@/lib/prompts';
import { refreshAll } from '@/lib/query-cache';
import { formatDay } from '@/utils/dates';

export default function Blocked(): ReactElement {
  const blocked = usePagedRoute('listBlocks', {});
  const unblock = useRouteWrite('unblock', { onDone: refreshAll });

  async function ask({ id, name }: BlockedPerson): Promise<void> {
    const question = {
      title: `Unblock ${name}?`,
      message: 'You will be able to find and message each other again.',
      confirmLabel: 'Unblock',
    };
    if (await confirm(question)) await unblock.run({ params: { id } });
  }

  return (
    <Screen header={<BackHeader title="Blocked users" fallback="/my-page" />}>
      <PagedList
        list={blocked}
        empty={{
          icon: 'ban-outline',
          tone: 'neutral',
          title: 'You have blocked no one',
          message: 'You can block someone from their profile or from a talk.',
        }}
        renderItem={(person) => (
          <Card>
            <Row gap="md">
              <Avatar initials={person.initials} />
              <Column gap="xs" grow>
                <Text variant="name" numberOfLines={2}>
                  {person.name}
                </Text>
                <Text variant="caption" ink="quiet">
                  Since {formatDay(person.blockedAt)}
                </Text>
              </Column>
              <Button
                compact
                variant="outlined"
                label="Unblock"
                spokenLabel={`Unblock ${person.name}`}
                disabled={unblock.disabled}
                onPress={() => ask(person)}
              />
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
}
