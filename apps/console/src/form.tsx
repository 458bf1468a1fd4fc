import { ApiError } from '@alumni/contract';
import { useMutation } from '@tanstack/react-query';
import {
  createContext,
  type InputHTMLAttributes,
  type ReactElement,
  type ReactNode,
  use,
  useId,
} from 'react';

const FieldErrors = createContext<Record<string, string>>({});

export function Failure({ error }: { error: Error | null }): ReactElement | null {
  return error && <p role="alert">{error.message}</p>;
}

export function Field({
  label,
  name,
  ...input
}: { label: string; name: string } & InputHTMLAttributes<HTMLInputElement>): ReactElement {
  const error = use(FieldErrors)[name];
  const errorId = useId();
  return (
    <div>
      <label>
        {label}
        <input name={name} aria-invalid={Boolean(error)} aria-describedby={error && errorId} {...input} />
      </label>
      {error && (
        <p id={errorId} role="alert">
          {error}
        </p>
      )}
    </div>
  );
}

interface FormProps {
  action: string;
  tone?: 'filled' | 'danger' | 'plain';
  /** `typed` gives the text of a field by its name. */
  submit(typed: (name: string) => string): Promise<unknown>;
  /** Empties the fields after a success, so that a second press cannot repeat it. */
  clears?: boolean;
  children?: ReactNode;
}

/** Shows the server's errors beside their fields, and keeps what was typed. */
export function Form({ action, tone = 'filled', submit, clears, children }: FormProps): ReactElement {
  const { mutate, error, isPending } = useMutation({
    mutationFn: (data: FormData) => submit((name) => String(data.get(name) ?? '')),
  });
  const fields = error instanceof ApiError ? error.body.fields : undefined;
  return (
    <form
      className="stack"
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        const form = event.currentTarget;
        mutate(new FormData(form), { onSuccess: () => clears && form.reset() });
      }}
    >
      <FieldErrors value={fields ?? {}}>{children}</FieldErrors>
      <Failure error={fields ? null : error} />
      <button className={tone} disabled={isPending}>
        {action}
      </button>
    </form>
  );
}

export function Choice({
  label,
  name,
  options,
}: {
  label: string;
  name: string;
  options: Record<string, string>;
}): ReactElement {
  const id = useId();
  return (
    <div>
      <label htmlFor={id}>{label}</label>
      <select id={id} name={name}>
        {Object.entries(options).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </div>
  );
}
