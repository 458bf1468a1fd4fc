import { Eye, EyeOff } from 'lucide-react';
import {
  type ComponentProps,
  type KeyboardEvent,
  type ReactElement,
  type ReactNode,
  useId,
  useState,
} from 'react';
import { type FieldValues, FormProvider, useController, useFormState } from 'react-hook-form';
import type { ServerForm } from '../hooks/use-server-form';
import { Button, type ButtonProps } from './button';
import { Failure } from './states';

interface FormProps<Typed extends FieldValues, Valid> {
  form: ServerForm<Typed, Valid>;
  children: ReactNode;
}

export function Form<Typed extends FieldValues, Valid>({
  form,
  children,
}: FormProps<Typed, Valid>): ReactElement {
  return (
    <FormProvider {...form.fields}>
      <form
        className="stack"
        noValidate
        onSubmit={(event) => {
          event.preventDefault();
          form.submit();
        }}
      >
        {children}
      </form>
    </FormProvider>
  );
}

/** The form's main button, under any failure that belongs to no field.  */
export function Submit(button: ButtonProps): ReactElement {
  const { errors, isSubmitting } = useFormState();
  return (
    <>
      <Failure message={errors.root?.message} />
      <div className="actions">
        <Button type="submit" look="filled" busy={isSubmitting} {...button} />
      </div>
    </>
  );
}

interface FieldProps {
  name: string;
  label: string;
  hint?: string;
}

type Wiring = ReturnType<typeof useController>['field'] & { id: string };

function Field({
  name,
  label,
  hint,
  control,
}: FieldProps & { control(wiring: Wiring): ReactNode }): ReactElement {
  const { field, fieldState } = useController({ name });
  const id = useId();
  const described = { 'aria-invalid': fieldState.invalid, 'aria-describedby': `${id}-error ${id}-hint` };
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {control({ ...field, ...described, id })}
      <Failure id={`${id}-error`} message={fieldState.error?.message} />
      {hint && (
        <p id={`${id}-hint`} className="caption">
          {hint}
        </p>
      )}
    </div>
  );
}

export function TextField({
  name,
  label,
  hint,
  ...input
}: FieldProps & ComponentProps<'input'>): ReactElement {
  return (
    <Field
      {...{ name, label, hint }}
      control={(wiring) => <input autoComplete="off" {...input} {...wiring} />}
    />
  );
}

export function TextArea({ rows, ...field }: FieldProps & { rows: number }): ReactElement {
  return <Field {...field} control={(wiring) => <textarea rows={rows} {...wiring} />} />;
}

function submitOnEnter(event: KeyboardEvent<HTMLTextAreaElement>): void {
  // The Enter that confirms a Japanese conversion must not submit. Safari marks it only by this key code.
  const isConverting = event.nativeEvent.isComposing || event.keyCode === 229;
  if (event.key !== 'Enter' || event.shiftKey || isConverting) return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.form?.requestSubmit();
}

/** Wraps, so that a whole sentence can be read, but submits on Enter as a single line does. */
export function SentenceField(field: FieldProps): ReactElement {
  return (
    <Field {...field} control={(wiring) => <textarea rows={2} onKeyDown={submitOnEnter} {...wiring} />} />
  );
}

export function PasswordField({ isNew, ...field }: FieldProps & { isNew?: boolean }): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <Field
      {...field}
      control={(wiring) => (
        <div className="with-icon-button">
          <input
            type={shown ? 'text' : 'password'}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            {...wiring}
          />
          <Button
            look="plain"
            aria-label="Show what is typed"
            aria-pressed={shown}
            onClick={() => setShown(!shown)}
          >
            {shown ? <EyeOff size={18} /> : <Eye size={18} />}
          </Button>
        </div>
      )}
    />
  );
}

export function SelectField({
  options,
  ...field
}: FieldProps & { options: Record<string, string> }): ReactElement {
  return (
    <Field
      {...field}
      control={({ value, onChange, ...wiring }) => (
        <select value={value ?? ''} onChange={({ target }) => onChange(target.value || null)} {...wiring}>
          {Object.entries(options).map(([option, text]) => (
            <option key={option} value={option}>
              {text}
            </option>
          ))}
        </select>
      )}
    />
  );
}
