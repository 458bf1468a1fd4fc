import { radius, size, space } from '@alumni/palette';
import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View, type Text as NativeText } from 'react-native';
import { paletteStyles } from '@/hooks/use-palette';
import { FaultsContext } from './faults';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touch } from './touch';

export interface Option<T> {
  value: T;
  label: string;
}

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

function Fault({ error }: { error: string }): ReactElement {
  const notes = use(FaultsContext)?.notes;
  const ref = useRef<NativeText>(null);
  useEffect(() => {
    const note = ref.current;
    if (!note) return;
    notes?.add(note);
    return () => void notes?.delete(note);
  }, [notes]);
  return (
    <Text ref={ref} role="alert" aria-live="polite" variant="small" ink="danger">
      {error}
    </Text>
  );
}

/** What stands under an input: its error, or else its hint. */
export function FieldNote({ hint, error }: Omit<FieldProps, 'label'>): ReactElement | null {
  if (error) return <Fault key={error} error={error} />;
  if (!hint) return null;
  return (
    <Text variant="caption" ink="quiet">
      {hint}
    </Text>
  );
}

/** A label above any input, and a hint or error below it. */
export function Field({
  label,
  hint,
  error,
  aside,
  children,
}: FieldProps & { aside?: ReactNode; children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      <View style={styles.top}>
        <Text variant="label" style={styles.grow}>
          {label}
        </Text>
        {aside}
      </View>
      {children}
      <FieldNote hint={hint} error={error} />
    </View>
  );
}

interface OpenerProps extends FieldProps {
  shown: string | undefined;
  icon: IconName;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerOpener({ shown, icon, onPress, ...field }: OpenerProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <Field {...field}>
      <Touch
        aria-label={`${field.label}: ${shown ?? 'Choose'}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.box, styles.opener, !!field.error && styles.invalid]}
      >
        <Text ink={shown ? 'text' : 'quiet'} style={[styles.grow, styles.value]}>
          {shown ?? 'Choose'}
        </Text>
        <Icon name={icon} size={18} />
      </Touch>
    </Field>
  );
}

export const useFieldStyles = paletteStyles((colors) => ({
  field: { gap: 6 },
  top: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  grow: { flex: 1 },
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  opener: { gap: space.sm, paddingHorizontal: space.card, paddingVertical: space.sm },
  value: { fontSize: 16 },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: space.card,
    paddingVertical: space.md,
    // Safari zooms the page on an input with smaller text.
    fontSize: 16,
    color: colors.text,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: { minHeight: 120, textAlignVertical: 'top' },
}));
