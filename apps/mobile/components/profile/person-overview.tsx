import { formatRating, INDUSTRY_NAMES, type PersonDetail } from '@alumni/contract';
import { radius, space } from '@alumni/palette';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Badge, Card, Column, Row, Text } from '@/components/ui';
import { paletteStyles } from '@/hooks/use-palette';
import { RecruiterBadge } from './person-marks';

type Fact = [label: string, value: string];

function tilesOf({ employment, rating, gradYear }: PersonDetail): Fact[] {
  if (!employment) return [];
  return [
    ['Rating', rating.count > 0 ? formatRating(rating) : 'None yet'],
    ['Joined', String(employment.joinYear)],
    ['Graduated', String(gradYear)],
  ];
}

function factsOf({ employment, university, industries }: PersonDetail): Fact[] {
  const listed = industries.map((industry) => INDUSTRY_NAMES[industry]).join(', ');
  const facts: Fact[] = employment
    ? [
        ['Industry', INDUSTRY_NAMES[employment.industry]],
        ['University', university],
        ['Can advise on', listed],
      ]
    : [['Wished industries', listed]];
  return facts.filter(([, value]) => value !== '');
}

/** A profile's hero and what the person says about themselves. */
export function PersonOverview({
  person,
  actions,
}: {
  person: PersonDetail;
  actions: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const { employment } = person;
  const tiles = tilesOf(person);
  return (
    <>
      <Card style={styles.hero}>
        <Column gap="xs" style={styles.identity}>
          <Avatar initials={person.initials} size={112} />
          <Text variant="title" center style={styles.name}>
            {person.name}
          </Text>
          <Text variant="name" center>
            {employment?.company ?? person.university}
          </Text>
          <Text ink="quiet" center>
            {employment?.jobType ?? `Class of ${person.gradYear}`}
          </Text>
        </Column>
        <Row wrap style={styles.badges}>
          {person.role === 'student' && <Badge label="Student" tone="info" icon="school" />}
          {person.verified && <Badge label="Verified" tone="success" icon="shield-checkmark" />}
          {person.isRecruiter && <RecruiterBadge />}
          {person.repliesFast && <Badge label="Replies fast" tone="info" icon="flash" />}
        </Row>
        {tiles.length > 0 && (
          <Row style={styles.tiles}>
            {tiles.map(([label, value]) => (
              <View accessible key={label} style={styles.tile}>
                <Text variant="name" center>
                  {value}
                </Text>
                <Text variant="caption" ink="quiet" center>
                  {label}
                </Text>
              </View>
            ))}
          </Row>
        )}
        {actions}
      </Card>
      <Card>
        <Text variant="section">About</Text>
        <Text variant="reading" ink={person.bio ? 'text' : 'quiet'}>
          {person.bio || 'No bio yet.'}
        </Text>
        {factsOf(person).map(([label, value]) => (
          <View accessible key={label}>
            <Text variant="caption" ink="quiet">
              {label}
            </Text>
            <Text>{value}</Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const useStyles = paletteStyles((colors) => ({
  hero: { padding: 18, borderRadius: radius.hero },
  identity: { alignItems: 'center' },
  name: { marginTop: space.sm, alignSelf: 'stretch' },
  badges: { justifyContent: 'center' },
  tiles: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: space.md,
    paddingHorizontal: 2,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.inset,
  },
}));
