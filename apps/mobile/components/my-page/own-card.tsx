import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Button, Card, Column, Row, Text } from '@/components/ui';
import { useAccount, useProfile } from '@/hooks/use-account';

export function OwnCard(): ReactElement {
  const { id } = useAccount();
  const { displayName, initials, useInitials, employment, university } = useProfile();
  return (
    <Card>
      <Row gap="md">
        <Avatar initials={initials} size={54} />
        <Column grow>
          <View>
            <Text variant="name" numberOfLines={2}>
              {displayName}
            </Text>
            <Text variant="small" ink="quiet" numberOfLines={2}>
              {employment?.company ?? university}
            </Text>
            {useInitials && (
              <Text variant="small" ink="accent">
                Others see only {initials}
              </Text>
            )}
          </View>
        </Column>
      </Row>
      <Row>
        <Button
          compact
          grow
          variant="tinted"
          label="Edit profile"
          onPress={() => router.push('/edit-profile')}
        />
        <Button
          compact
          grow
          variant="outlined"
          label="View profile"
          onPress={() => router.push(`/people/${id}`)}
        />
      </Row>
    </Card>
  );
}
