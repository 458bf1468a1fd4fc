import { radius, space } from '@alumni/palette';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { paletteStyles } from '@/hooks/use-palette';
import { Touch } from './touch';

interface Props {
  children: ReactNode;
  /** Makes the whole card one button, so it must then hold no other. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: Props): ReactElement {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touch onPress={() => onPress()} style={[styles.card, style]}>
      {children}
    </Touch>
  );
}

const useStyles = paletteStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
