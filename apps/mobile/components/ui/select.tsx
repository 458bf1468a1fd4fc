import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { Checkbox, RadioCard } from './checkbox';
import { Chip, ChipRow } from './chip';
import { Field, FieldNote, PickerOpener, type FieldProps, type Option } from './field';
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

  ...field
}: Props<T>): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerOpener
        {...field}
        icon="chevron-down"

        shown={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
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

/** Several of a long list, ticked in a sheet. */
export function MultiSelect<T>({
  options,
  value,
  onChange,
  max = Infinity,
  ...field
}: ManyProps<T>): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const chosen = options.filter((option) => value.includes(option.value));
  return (
    <>
      <PickerOpener
        {...field}
        icon="chevron-down"

        shown={chosen.map(({ label }) => label).join(', ') || undefined}
        onPress={() => setOpen(true)}
      />
      <Sheet title={field.label} open={open} onClose={close} footer={<Button label="Done" onPress={close} />}>
        <FieldNote hint={field.hint} />
        <View role="group" aria-label={field.label}>
          {options.map((option) => (
            <Checkbox
              key={option.label}
              label={option.label}
              value={chosen.includes(option)}
              disabled={value.length >= max && !chosen.includes(option)}
              onChange={(ticked) =>
                onChange(ticked ? [...value, option.value] : value.filter((other) => other !== option.value))
              }
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
