import { radius, size, space } from '@alumni/palette';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { paletteStyles } from '@/hooks/use-palette';
import { FieldNote, type FieldProps } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { Touch } from './touch';

interface Props extends FieldProps {
  value: boolean | undefined;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, hint, error, value = false, onChange, disabled }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Touch
        role="checkbox"
        aria-label={label}
        accessibilityHint={hint}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size={MARK}
          ink={value ? 'accent' : error ? 'danger' : 'quiet'}
        />
        <View style={styles.label}>
          <Text>{label}</Text>
          <FieldNote hint={hint} />
        </View>
      </Touch>
      <View style={styles.note}>
        <FieldNote error={error} />
      </View>
    </View>
  );
}

interface RadioProps {
  label: string;
  detail?: string;
  chosen: boolean;
  onPress: () => void;
}

/** One choice of several, as a full-width card. Put them in a view with the role `radiogroup`. */
export function RadioCard({ label, detail, chosen, onPress }: RadioProps): ReactElement {
  const styles = useStyles();
  return (
    <Touch
      role="radio"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={chosen}
      onPress={() => onPress()}
      style={[styles.row, styles.card, chosen && styles.chosen]}
    >
      <Icon
        name={chosen ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        ink={chosen ? 'accent' : 'quiet'}
      />
      <View style={styles.label}>
        <Text variant={detail ? 'strong' : 'body'}>{label}</Text>
        {detail && (
          <Text variant="small" ink={chosen ? 'text' : 'quiet'}>
            {detail}
          </Text>
        )}
      </View>
    </Touch>
  );
}

const MARK = 24;

const useStyles = paletteStyles((colors) => ({
  row: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
  note: { paddingLeft: MARK + space.md },
  card: {
    padding: space.md,
    borderRadius: radius.group,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.softAccent },
}));
