import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';

/** The platform's switch as a picture: the row around it takes the touch. */
export function SwitchMark({ on }: { on: boolean }): ReactElement {
  const colors = usePalette();
  return (
    <View aria-hidden style={styles.picture}>
      <Switch value={on} trackColor={{ false: colors.outline, true: colors.accent }} />
    </View>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
