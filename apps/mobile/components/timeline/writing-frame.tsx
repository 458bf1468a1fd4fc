import type { Post, PostComment } from '@alumni/contract';
import { radius, size, space } from '@alumni/palette';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { affiliationOf } from '@/components/profile/person-line';
import { VerifiedMark } from '@/components/profile/person-marks';
import { Avatar, Column, IconButton, Row, Text, Touch } from '@/components/ui';
import { paletteStyles } from '@/hooks/use-palette';
import { formatRecent } from '@/utils/dates';
import { nounOf, type OpenMenu } from './writing-menu';

interface Props {
  writing: Post | PostComment;
  onMenu: OpenMenu;
  /** What follows the byline. */
  children: ReactNode;
}

function Byline({ writing }: Pick<Props, 'writing'>): ReactElement {
  const styles = useStyles();
  const { author, initials, mine } = writing;
  const name = author?.name ?? initials;
  const unnamed = mine ? 'You, under initials' : 'Under initials';
  const parts = (
    <>
      <View style={styles.ring}>
        <Avatar initials={initials} size={38} />
      </View>
      <Column grow style={styles.words}>
        <Row gap="xs">
          <Text variant="strong" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {author?.verified && <VerifiedMark />}
          <Text variant="caption" ink="quiet" style={styles.time}>
            · {formatRecent(writing.createdAt)}
          </Text>
        </Row>
        <Text variant="caption" ink="quiet" numberOfLines={1}>
          {author ? affiliationOf(author) : unnamed}
        </Text>
      </Column>
    </>
  );
  if (!author) return <View style={styles.byline}>{parts}</View>;
  return (
    <Touch role="link" onPress={() => router.push(`/people/${author.id}`)} style={styles.byline}>
      {parts}
    </Touch>
  );
}

export function WritingText({ writing }: Pick<Props, 'writing'>): ReactElement {
  return (
    <Text variant="reading" ink={writing.removed ? 'quiet' : 'text'}>
      {writing.removed ? 'Removed' : writing.text.trim().replace(/\n\s*\n/g, '\n\n')}
    </Text>
  );
}

/** Who wrote a post or comment and when, with its menu. */
export function WritingFrame({ writing, onMenu, children }: Props): ReactElement {
  const styles = useStyles();
  const { author, initials, mine, removed } = writing;
  return (
    <View role="article" style={styles.frame}>
      <Row>
        <Byline writing={writing} />
        {(mine || !removed) && (
          <IconButton
            variant="plain"
            icon="ellipsis-horizontal"
            label={`Options for the ${nounOf(writing)} by ${author?.name ?? initials}`}
            onPress={() => onMenu(writing)}
          />
        )}
      </Row>
      {children}
    </View>
  );
}

const useStyles = paletteStyles((colors) => ({
  frame: { gap: space.xs, paddingBottom: space.sm, borderBottomWidth: 1, borderBottomColor: colors.line },
  byline: { flex: 1, minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: 10 },
  ring: { borderRadius: radius.pill, borderWidth: 1, borderColor: colors.line },
  words: { gap: 0 },
  name: { flexShrink: 1 },
  time: { flexShrink: 0 },
}));
