import { INDUSTRY_NAMES, MATCH_REASON_NAMES, type Match } from '@alumni/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RatingLine, RecruiterBadge, VerifiedMark } from '@/components/profile/person-marks';
import { Avatar, Badge, Card, Row, Text } from '@/components/ui';

function linesOf({ employment, university, gradYear, industries }: Match): string[] {
  if (employment) return [employment.company, employment.jobType, INDUSTRY_NAMES[employment.industry]];
  const wished = industries.map((industry) => INDUSTRY_NAMES[industry]).join(', ');
  return [university, `Class of ${gradYear}`, wished].filter(Boolean);
}

export function MatchCard({ match }: { match: Match }): ReactElement {
  const [affiliation, ...details] = linesOf(match);
  return (
    <Card onPress={() => router.push(`/people/${match.id}`)}>
      <Row gap="md" style={styles.top}>
        <Avatar initials={match.initials} size={54} />
        <View style={styles.words}>
          <Row gap="xs">
            <Text variant="name" numberOfLines={1} style={styles.name}>
              {match.name}
            </Text>
            {match.verified && <VerifiedMark />}
          </Row>
          <Text variant="label" numberOfLines={2}>
            {affiliation}
          </Text>
          {details.map((detail, line) => (
            <Text key={line} variant="small" ink="quiet" numberOfLines={1}>
              {detail}
            </Text>
          ))}
          {match.role === 'worker' && <RatingLine rating={match.rating} />}
        </View>
      </Row>
      {(match.isRecruiter || match.reasons.length > 0) && (
        <Row wrap style={styles.pills}>
          {match.reasons.map((reason) => (
            <Badge
              key={reason}
              label={MATCH_REASON_NAMES[reason]}
              tone={reason === 'other_field' ? 'neutral' : 'info'}
            />
          ))}
          {match.isRecruiter && <RecruiterBadge />}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  words: { flex: 1, gap: 1 },
  name: { flexShrink: 1 },
  pills: { gap: 6 },
});
