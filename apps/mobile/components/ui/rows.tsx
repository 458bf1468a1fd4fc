import { radius, space } from '@alumni/palette';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { paletteStyles } from '@/hooks/use-palette';
import { Icon, type IconName } from './icon';
import { SwitchMark } from './switch-mark';
import { Text } from './text';
import { Touch } from './touch';

/** A titled card of rows with a line between each two. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title && (
        <Text role="heading" variant="label" ink="quiet" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.group}>
        {Children.toArray(children).map((child, index) => (
          <View key={(child as ReactElement).key} style={index > 0 && styles.divided}>
            {child}
          </View>
        ))}
      </View>
    </View>
  );
}

interface RowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  danger?: boolean;
  disabled?: boolean;
}

function RowBody({ label, detail, icon, danger }: RowProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {icon && <Icon name={icon} ink={danger ? 'danger' : 'accent'} />}
      <View style={styles.words}>
        <Text variant="strong" ink={danger ? 'danger' : 'text'}>
          {label}
        </Text>
        {detail && (
          <Text variant="caption" ink="quiet">
            {detail}
          </Text>
        )}
      </View>
    </>
  );
}

export function FactRow({ trailing, ...row }: RowProps & { trailing: ReactNode }): ReactElement {
  return (
    <View accessible style={useStyles().row}>
      <RowBody {...row} />
      <View>{trailing}</View>
    </View>
  );
}

interface LinkRowProps extends RowProps {
  onPress: () => void;
  /** Stands at the row's end in place of the arrow; null for nothing. */
  trailing?: ReactNode;
}

export function LinkRow({ onPress, trailing, ...row }: LinkRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touch disabled={row.disabled} onPress={() => onPress()} style={styles.row}>
      <RowBody {...row} />
      {trailing === undefined ? <Icon name="chevron-forward" size={18} /> : <View>{trailing}</View>}
    </Touch>
  );
}

interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch, so it is easy to hit. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touch
      role="switch"
      aria-label={row.label}
      accessibilityHint={row.detail}
      aria-checked={value}
      disabled={row.disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowBody {...row} />
      <SwitchMark on={value} />
    </Touch>
  );
}

const useStyles = paletteStyles((colors) => ({
  section: { gap: space.sm },
  title: { paddingHorizontal: space.xs },
  group: {
    borderRadius: radius.group,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.card,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 2 },
}));
