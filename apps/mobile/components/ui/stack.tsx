import { space } from '@alumni/palette';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave, and lets long text wrap there. */
  grow?: boolean;
}

export function Column({ gap = 'md', grow, style, ...rest }: Props): ReactElement {
  return <View style={[{ gap: space[gap] }, grow && styles.grow, style]} {...rest} />;
}

export function Row({ gap = 'sm', wrap, style, ...rest }: Props & { wrap?: boolean }): ReactElement {
  return <Column gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
