import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { RadioCard } from './checkbox';
import { Chip, ChipRow } from './chip';
import { Field, PickerOpener, type FieldProps, type Option } from './field';
import { Sheet } from './sheet';
import { Column } from './stack';

interface Props<T> extends FieldProps {
  options: readonly Option<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
}

/** One of a long list, chosen in a sheet. */
export function Select<T>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...field
}: Props<T> & { placeholder?: string }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerOpener
        {...field}
        icon="chevron-down"
        placeholder={placeholder}
        shown={options.find((option) => option.value === value)?.label}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      <Sheet title={field.label} open={open} onClose={() => setOpen(false)}>
        <Column role="radiogroup" aria-label={field.label} gap="sm">
          {options.map((option) => (
            <RadioCard
              key={option.label}
              label={option.label}
              chosen={option.value === value}
              onPress={() => {
                setOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}

/** One of a few, all in view. */
export function ChipChoice<T>({ options, value, onChange, ...field }: Props<T>): ReactElement {
  return (
    <Field {...field}>
      <ChipRow role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            chosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

interface ManyProps<T> extends FieldProps {
  options: readonly Option<T>[];
  value: readonly T[];
  onChange: (value: T[]) => void;
  max?: number;
}

/** Any number of a few. */
export function ChipChoices<T>({
  options,
  value,
  onChange,
  max = Infinity,
  ...field
}: ManyProps<T>): ReactElement {
  const toggle = (item: T): void =>
    onChange(value.includes(item) ? value.filter((other) => other !== item) : [...value, item]);
  return (
    <Field {...field}>
      <ChipRow role="group" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="checkbox"
            label={option.label}
            chosen={value.includes(option.value)}
            disabled={value.length >= max && !value.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
