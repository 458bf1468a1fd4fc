import { radius } from '@alumni/palette';
import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { paletteStyles } from '@/hooks/use-palette';
import { useSpring } from '@/hooks/use-spring';

/** Drawn by hand, because the web's Switch would put a second control inside the row. */
export function SwitchMark({ on }: { on: boolean }): ReactElement {
  const styles = useStyles();
  const translateX = useSpring(on ? 18 : 0);
  return (
    <View style={[styles.track, on && styles.on]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

const useStyles = paletteStyles((colors) => ({
  track: { width: 46, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  on: { backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.card },
}));
