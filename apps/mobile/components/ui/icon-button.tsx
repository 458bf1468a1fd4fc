import { radius, size } from '@alumni/palette';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { paletteStyles } from '@/hooks/use-palette';
import { CountDot } from './badge';
import { Icon, type IconName } from './icon';
import { Touch } from './touch';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  variant?: 'outlined' | 'filled' | 'plain';
  count?: number;
  disabled?: boolean;
}

const INKS = { outlined: 'text', filled: 'onAccent', plain: 'quiet' } as const;

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'outlined',
  count = 0,
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touch
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.round, styles[variant]]}
    >
      <Icon name={icon} ink={INKS[variant]} />
      <View style={styles.count}>
        <CountDot count={count} />
      </View>
    </Touch>
  );
}

const useStyles = paletteStyles((colors) => ({
  round: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  filled: { backgroundColor: colors.accent },
  plain: {},
  count: { position: 'absolute', top: -4, right: -4 },
}));
