import { radius, size, space } from '@alumni/palette';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { paletteStyles } from '@/hooks/use-palette';
import { CountDot } from './badge';
import type { Option } from './field';
import { Text } from './text';
import { Touch } from './touch';

interface Props<T> {
  label: string;
  options: readonly (Option<T> & { count?: number })[];
  value: T;
  onChange: (value: T) => void;
}

/** Switches between the views of one screen. */
export function Segments<T extends string>({ label, options, value, onChange }: Props<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touch
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text variant="label" ink={chosen ? 'accent' : 'quiet'} center style={styles.label}>
              {option.label}
            </Text>
            <CountDot count={option.count ?? 0} />
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = paletteStyles((colors) => ({
  track: {
    flexDirection: 'row',
    // Large text takes a second row, so the corners are those of one row.
    flexWrap: 'wrap',
    borderRadius: size.touch / 2 + 1,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.softAccent },
  label: { flexShrink: 1 },
}));
