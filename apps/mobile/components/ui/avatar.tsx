import type { Tone } from '@alumni/palette';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { monogram } from '@/utils/monogram';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  /** Null for someone who has withdrawn. */
  initials: string | null;
  size?: number;
}

export function Avatar({ initials, size = 40 }: Props): ReactElement {
  const { ink, fill } = usePalette().tones.accent;
  const letters = monogram(initials ?? '');
  if (!letters) return <Emblem icon="person" tone="neutral" size={size} />;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      <Text
        variant="name"
        color={ink}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {letters}
      </Text>
    </View>
  );
}

interface EmblemProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon in a tinted circle. */
export function Emblem({ icon, tone = 'accent', size = 64 }: EmblemProps): ReactElement {
  const { ink, fill } = usePalette().tones[tone];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: '50%', alignItems: 'center', justifyContent: 'center' },
});
