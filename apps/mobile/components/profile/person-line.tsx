import { WITHDRAWN_USER, type Person } from '@alumni/contract';
import { space } from '@alumni/palette';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Column, Icon, Row, Text, Touch } from '@/components/ui';
import { VerifiedMark } from './person-marks';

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
          {person?.verified && <VerifiedMark />}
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

/** The person as a row that opens their profile, or the talk with them if one is named. */
export function PersonLink({ person, threadId }: { person: Person; threadId?: string }): ReactElement {
  return (
    <Touch
      accessibilityHint={threadId ? 'Opens the talk' : 'Opens their profile'}
      onPress={() => router.push(threadId ? `/threads/${threadId}` : `/people/${person.id}`)}
      style={styles.link}
    >
      <PersonLine person={person} />
      <Icon name="chevron-forward" size={18} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  whole: { flexGrow: 1, flexShrink: 1 },
  line: { flexShrink: 1 },
  words: { gap: 0 },
});
