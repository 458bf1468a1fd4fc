import { radius, size, space } from '@alumni/palette';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { paletteStyles } from '@/hooks/use-palette';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touch } from './touch';

interface Props {
  label: string;
  spokenLabel?: string;
  onPress: () => void;
  chosen?: boolean;
  /** One of many (`checkbox`), one of a kind (`radio`), or an action. */
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
}

export function Chip(props: Props): ReactElement {
  const {
    label,
    spokenLabel,
    onPress,
    chosen = false,
    role = 'button',
    icon,
    trailingIcon,
    disabled,
  } = props;
  const styles = useStyles();
  const ink = chosen ? 'accent' : 'text';
  return (
    <Touch
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={role === 'button' ? undefined : chosen}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, chosen && styles.chosen]}>
        {icon && <Icon name={icon} size={15} ink={ink} />}
        <Text variant="label" ink={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} ink={ink} />}
      </View>
    </Touch>
  );
}

/** Wraps chips. Their touch targets are taller than their pills, which already parts the rows. */
export function ChipRow(props: ViewProps): ReactElement {
  return <View {...props} style={useStyles().row} />;
}

const useStyles = paletteStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { minHeight: size.touch, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.card,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.softAccent },
  label: { flexShrink: 1 },
}));
