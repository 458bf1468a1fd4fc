import { INDUSTRY_NAMES, MATCH_REASON_NAMES, type Match } from '@alumni/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RatingLine, TrustBadges } from '@/components/profile/person-marks';
import { Avatar, Badge, Card, Row, Text } from '@/components/ui';

function summaryOf({ employment, university, gradYear, industries }: Match): [string, string] {
  if (employment)
    return [employment.company, `${employment.jobType} · ${INDUSTRY_NAMES[employment.industry]}`];
  return [
    university,
    [`Class of ${gradYear}`, ...industries.map((industry) => INDUSTRY_NAMES[industry])].join(' · '),
  ];
}

export function MatchCard({ match }: { match: Match }): ReactElement {
  const [where, what] = summaryOf(match);
  return (
    <Card onPress={() => router.push(`/people/${match.id}`)}>
      <Row gap="md" style={styles.top}>
        <Avatar name={match.initials} size={54} />
        <View style={styles.words}>
          <Text variant="name" numberOfLines={1}>
            {match.name}
          </Text>
          <Text variant="label" numberOfLines={2}>
            {where}
          </Text>
          <Text variant="small" ink="quiet" numberOfLines={2}>
            {what}
          </Text>
          {match.role === 'worker' && <RatingLine rating={match.rating} />}
        </View>
      </Row>
      {(match.verified || match.reasons.length > 0) && (
        <Row wrap style={styles.pills}>
          <TrustBadges {...match} />
          {match.reasons.map((reason) => (
            <Badge
              key={reason}
              label={MATCH_REASON_NAMES[reason]}
              tone={reason === 'other_field' ? 'neutral' : 'info'}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  words: { flex: 1, gap: 2 },
  pills: { gap: 6 },
});
