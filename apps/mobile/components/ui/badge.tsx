import { radius, space, type Tone } from '@alumni/palette';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: Props): ReactElement {
  const { ink, fill } = usePalette().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="badge" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** A red number of things that wait. Nothing at zero. */
export function CountDot({ count }: { count: number }): ReactElement | null {
  const colors = usePalette();
  if (count <= 0) return null;
  return (
    <View style={[styles.dot, { backgroundColor: colors.danger }]}>
      <Text variant="tiny" color={colors.onDanger} maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.group,
  },
  label: { flexShrink: 1 },
  dot: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
