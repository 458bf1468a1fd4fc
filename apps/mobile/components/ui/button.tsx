import { radius, size, space, type Colors, type Tint } from '@alumni/palette';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touch } from './touch';

type Variant = 'filled' | 'outlined' | 'tinted' | 'plain';

export interface ButtonProps {
  label: string;
  /** For a screen reader, where the label alone does not say what it acts on. */
  spokenLabel?: string;
  onPress: () => void;
  variant?: Variant;
  danger?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  pill?: boolean;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

function tintOf(variant: Variant, danger: boolean, colors: Colors): Tint {
  const tone = danger ? colors.tones.danger : colors.tones.accent;
  switch (variant) {
    case 'filled':
      return danger
        ? { ink: colors.onDanger, fill: colors.danger }
        : { ink: colors.onAccent, fill: colors.accent };
    case 'outlined':
      return { ink: danger ? tone.ink : colors.text, fill: colors.card };
    case 'tinted':
      return tone;
    case 'plain':
      return { ink: tone.ink, fill: 'transparent' };
  }
}

export function Button(props: ButtonProps): ReactElement {
  const { label, spokenLabel, onPress, variant = 'filled', danger = false, icon, busy, disabled } = props;
  const colors = usePalette();
  const { ink, fill } = tintOf(variant, danger, colors);
  return (
    <Touch
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: variant === 'outlined' ? colors.outline : 'transparent' },
        props.compact && styles.compact,
        props.pill && styles.pill,
        props.grow && styles.grow,
        props.style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text variant={props.compact ? 'label' : 'strong'} color={ink} center style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md, gap: 6 },
  pill: { borderRadius: radius.pill },
  grow: { flex: 1, alignSelf: 'stretch' },
  label: { flexShrink: 1 },
});
