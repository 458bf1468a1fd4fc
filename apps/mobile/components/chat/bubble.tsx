import type { Attachment } from '@alumni/contract';
import { radius, space } from '@alumni/palette';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Row, Text } from '@/components/ui';
import { paletteStyles } from '@/hooks/use-palette';
import { AttachmentView } from './attachment-view';

interface Props {
  mine: boolean;
  /** For a screen reader, since only position and colour show whose it is. */
  sender: string;
  text: string;
  attachment: Attachment | null;
  /** The time, or how the sending stands. */
  note: string;
  aside?: ReactNode;
}

export function Bubble({ mine, sender, text, attachment, note, aside }: Props): ReactElement {
  const styles = useStyles();
  const ink = mine ? 'onAccent' : 'text';
  return (
    <View role="group" aria-label={sender} style={[styles.line, mine && styles.right]}>
      <View style={[styles.bubble, mine ? styles.mine : styles.theirs, attachment && styles.framed]}>
        {attachment && <AttachmentView attachment={attachment} />}
        {text !== '' && (
          <Text selectable ink={ink} accessibilityHint={sender} style={attachment && styles.inFrame}>
            {text}
          </Text>
        )}
        {note !== '' && (
          <Text variant="tiny" ink={mine ? ink : 'quiet'} style={[styles.note, attachment && styles.inFrame]}>
            {note}
          </Text>
        )}
      </View>
      {aside}
    </View>
  );
}

/** Stands where a removed message, or one of a withdrawn user, was. */
export function AbsentBubble({ mine, label }: { mine: boolean; label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.line, mine && styles.right]}>
      <Row gap="xs" style={[styles.bubble, styles.absent]}>
        <Icon name="remove-circle-outline" size={16} />
        <Text variant="small" ink="quiet">
          {label}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = paletteStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  right: { justifyContent: 'flex-end' },
  bubble: {
    maxWidth: '78%',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    // Stacked accents would otherwise spill over the messages around.
    overflow: 'hidden',
  },
  mine: { backgroundColor: colors.accent, borderBottomRightRadius: 6 },
  theirs: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
    borderBottomLeftRadius: 6,
  },
  framed: { paddingHorizontal: 6, paddingTop: 6 },
  inFrame: { paddingHorizontal: 6 },
  absent: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  note: { alignSelf: 'flex-end', fontWeight: '500' },
}));
