import { use, useEffect, type ReactElement } from 'react';
import { useController, useWatch, type FieldValues, type Path, type PathValue } from 'react-hook-form';
import {
  Button,
  Column,
  FailureLine,
  FaultsContext,
  TextField,
  type ButtonProps,
  type TextFieldProps,
} from '@/components/ui';
import type { CheckedForm } from '@/hooks/use-checked-form';
import { useOfflineRefusal } from '@/hooks/use-offline-refusal';
import { useOnline } from '@/lib/connection';

interface Named<Typed extends FieldValues, Valid extends FieldValues, Name extends Path<Typed>> {
  form: CheckedForm<Typed, Valid>;
  name: Name;
}

interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** Binds any input to a field: `{(field) => <Select {...field} label="…" />}`. */
export function FormField<Typed extends FieldValues, Valid extends FieldValues, Name extends Path<Typed>>({
  form: { control, shownFields },
  name,
  children,
}: Named<Typed, Valid, Name> & {
  children: (field: Binding<PathValue<Typed, Name>>, focusRef: (input: unknown) => void) => ReactElement;
}): ReactElement {
  const { field, fieldState } = useController({ control, name });
  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [name, shownFields]);
  return children(
    { value: field.value, onChange: field.onChange, error: fieldState.error?.message },
    field.ref,
  );
}

/** A text input bound to a field. It takes the focus when it is the first one at fault. */
export function FormText<Typed extends FieldValues, Valid extends FieldValues>({
  form,
  name,
  ...input
}: Named<Typed, Valid, Path<Typed>> & Omit<TextFieldProps, 'value' | 'onChange' | 'error'>): ReactElement {
  return (
    <FormField form={form} name={name}>
      {({ value, onChange, error }, focusRef) => (
        <TextField
          {...input}
          ref={focusRef}
          value={String(value ?? '')}
          onChange={onChange as (text: string) => void}
          error={error}
        />
      )}
    </FormField>
  );
}

/** The failure that no field shows, with its retry, or a refusal foreseen while offline. */
export function FormFailure<Typed extends FieldValues, Valid extends FieldValues>({
  form: { schema, control, failure, submit },
}: {
  form: CheckedForm<Typed, Valid>;
}): ReactElement {
  const online = useOnline();
  const foreseen = useOfflineRefusal(schema, useWatch({ control }));
  return (
    <FailureLine
      message={foreseen ?? failure?.message}
      onRetry={failure?.retryable && online ? submit : undefined}
    />
  );
}

/** The form's failure, and its main button, which is off while offline. */
export function FormSubmit<Typed extends FieldValues, Valid extends FieldValues>({
  form,
  disabled,
  ...button
}: { form: CheckedForm<Typed, Valid> } & Omit<ButtonProps, 'onPress' | 'busy'>): ReactElement {
  const online = useOnline();
  const { submit, busy } = form;
  const { submitCount } = form.formState;
  const faults = use(FaultsContext);
  // In a long form, the field at fault may be out of sight.
  useEffect(() => {
    if (submitCount > 0) faults?.reveal();
  }, [submitCount, faults]);
  return (
    <Column gap="sm">
      <FormFailure form={form} />
      <Button {...button} busy={busy} disabled={disabled || !online} onPress={submit} />
    </Column>
  );
}
