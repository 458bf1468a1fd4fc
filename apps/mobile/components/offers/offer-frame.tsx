import { countCharacters, OFFER_KIND_NAMES, type Offer, type Person, type Posting } from '@alumni/contract';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PersonLine } from '@/components/profile/person-line';
import { openReport } from '@/components/safety/report-sheet';
import { Badge, Button, Card, Column, IconButton, Row, Text, Touch } from '@/components/ui';

const FOLDED_LINES = 4;
/** Above this, a text is sure to fill the folded lines, even in narrow Latin letters. */
const FOLD_ABOVE_CHARACTERS = 240;

function Details({ text }: { text: string }): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const long = countCharacters(text) > FOLD_ABOVE_CHARACTERS || text.split('\n').length > FOLDED_LINES * 2;
  return (
    <>
      <Text numberOfLines={long && !unfolded ? FOLDED_LINES : undefined}>{text}</Text>
      {long && (
        <Button
          compact
          variant="plain"
          label={unfolded ? 'Show less' : 'Read all'}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </>
  );
}

interface Props {
  item: Offer | Posting;
  /** Who it is from or to. Left out of the user's own posting. */
  person?: Person;
  mine: boolean;
  status: ReactNode;
  when: string;
  /** Its buttons. */
  children: ReactNode;
}

/** What the card of an offer and of a posting have in common. */
export function OfferFrame({ item, person, mine, status, when, children }: Props): ReactElement {
  const { id, kind, title, body, removed } = item;
  return (
    <Card>
      {person && (
        <Row>
          <Touch
            accessibilityHint="Opens their profile"
            onPress={() => router.push(`/people/${person.id}`)}
            style={styles.person}
          >
            <PersonLine person={person} />
          </Touch>
          {!mine && !removed && (
            <IconButton
              variant="plain"
              icon="flag-outline"
              label={`Report this ${kind}`}
              onPress={() => openReport(kind === 'internship' ? 'posting' : 'offer', id)}
            />
          )}
        </Row>
      )}
      <Row wrap>
        <Badge label={OFFER_KIND_NAMES[kind]} tone="info" />
        {status}
        <Text variant="caption" ink="quiet">
          {when}
        </Text>
      </Row>
      {removed ? (
        <Text ink="quiet">Removed</Text>
      ) : (
        <Column gap="xs">
          <Text variant="name">{title}</Text>
          <Details text={body} />
        </Column>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ person: { flex: 1 } });
