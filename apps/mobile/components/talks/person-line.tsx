import { WITHDRAWN_USER, type Person } from '@alumni/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Column, Icon, Row, Text } from '@/components/ui';

export function affiliationOf({ employment, university, gradYear }: Person): string {
  return employment
    ? `${employment.company} · ${employment.jobType}`
    : `${university} · Class of ${gradYear}`;
}

/** Who a request, talk or visit is with. */
export function PersonLine({ person }: { person: Person | null }): ReactElement {
  return (
    <Row gap="md" style={styles.whole}>
      <Avatar initials={person?.initials ?? null} size={46} />
      <Column grow style={styles.words}>
        <Row gap="xs">
          <Text variant="name" numberOfLines={1} style={styles.line}>
            {person?.name ?? WITHDRAWN_USER}
          </Text>
          {person?.verified && (
            <View role="img" aria-label="Verified">
              <Icon name="shield-checkmark" size={16} ink="accent" />
            </View>
          )}
        </Row>
        {person && (
          <Text variant="caption" ink="quiet" numberOfLines={2}>
            {affiliationOf(person)}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  whole: { flexGrow: 1, flexShrink: 1 },
  line: { flexShrink: 1 },
  words: { gap: 0 },
});
