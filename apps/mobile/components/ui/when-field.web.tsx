import { radius, size, space, webFont } from '@alumni/palette';
import type { ReactElement } from 'react';
import { usePalette, useScheme } from '@/hooks/use-palette';
import { Field } from './field';
import type { WhenFieldProps } from './when-field.types';

export function WhenField({
  mode,
  value,
  onChange,
  earliest,
  label,
  hint,
  error,
}: WhenFieldProps): ReactElement {
  const colors = usePalette();
  const colorScheme = useScheme();
  return (
    <Field label={label} hint={hint} error={error}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={!!error}
        value={value}
        min={earliest}
        onChange={(event) => onChange(event.target.value)}
        style={{
          colorScheme,
          boxSizing: 'border-box',
          width: '100%',
          minHeight: size.control,
          padding: `0 ${space.card}px`,
          font: `16px ${webFont}`,
          color: colors.text,
          backgroundColor: colors.card,
          border: `1px solid ${error ? colors.danger : colors.outline}`,
          borderRadius: radius.control,
          outlineColor: colors.accent,
        }}
      />
    </Field>
  );
}
