import { ApiError } from '@alumni/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { useSession } from '../lib/server';

/** What was typed into forms that have left the screen unsent. */
const drafts = new Map<string, FieldValues>();
useSession.subscribe(() => drafts.clear());

/** Thrown by `send` to leave the form as it is, with no error shown. */
export class Abandoned extends Error {}

interface Options<Typed extends FieldValues, Valid> {
  schema: z.ZodType<Valid, Typed>;
  initial: Typed;
  /** Keeps what was typed under this name, for when the moderator comes back. */
  draft?: string;
  /** By default a form starts afresh after a success. */
  keepsValues?: boolean;
  /** Sending the same values again after a failure gives the same `clientId`. */
  send(values: Valid, clientId: string): Promise<unknown>;
}

export interface ServerForm<Typed extends FieldValues, Valid> {
  fields: UseFormReturn<Typed, unknown, Valid>;
  submit(): void;
}

// `crypto.randomUUID` is missing when the console is served without TLS.
const newClientId = (): string => crypto.getRandomValues(new Uint32Array(4)).join('-');

/** A form checked by the route's own schema, which shows the server's errors beside their fields. */
export function useServerForm<Typed extends FieldValues, Valid>({
  schema,
  initial,
  draft,
  keepsValues,
  send,
}: Options<Typed, Valid>): ServerForm<Typed, Valid> {
  const fields = useForm<Typed, unknown, Valid>({
    resolver: zodResolver(schema),
    defaultValues: ((draft && drafts.get(draft)) || initial) as DefaultValues<Typed>,
  });
  const attempt = useRef({ values: '', clientId: '', running: false });

  useEffect(
    () =>
      fields.subscribe({
        formState: { values: true },
        callback: ({ values }) => draft && drafts.set(draft, values),
      }),
    [fields, draft],
  );

  function showFailure(error: Error): void {
    if (error instanceof Abandoned) return;
    const atFields = Object.entries((error instanceof ApiError && error.body.fields) || {}).filter(
      ([name]) => name in initial,
    );
    for (const [name, message] of atFields)
      fields.setError(name as Path<Typed>, { message }, { shouldFocus: true });
    if (atFields.length === 0) fields.setError('root', { message: error.message });
  }

  async function sendOnce(valid: Valid): Promise<void> {
    const values = JSON.stringify(valid);
    if (attempt.current.values !== values)
      Object.assign(attempt.current, { values, clientId: newClientId() });
    await send(valid, attempt.current.clientId);
    attempt.current.values = '';
    if (!keepsValues) fields.reset(initial);
    if (draft) drafts.delete(draft);
  }

  function submit(): void {
    if (attempt.current.running) return;
    attempt.current.running = true;
    void fields
      .handleSubmit((valid) => sendOnce(valid).catch(showFailure))()
      .finally(() => (attempt.current.running = false));
  }

  return { fields, submit };
}
