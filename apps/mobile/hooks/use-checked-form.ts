import { ApiError } from '@alumni/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { useConnection } from '@/lib/connection';
import { refuseText } from '@/services/screening';
import { asApiError } from '@/utils/failure';
import { useLeaveGuard } from './use-leave-guard';

interface Options<Typed extends FieldValues, Valid extends FieldValues, Result> {
  /** The contract's schema, which also says which fields to screen. */
  schema: z.ZodType<Valid, Typed>;
  defaults: DefaultValues<Typed>;
  /** May throw an `ApiError`, whose field errors land beside their fields. */
  send: (values: Valid) => Promise<Result>;
  /** A last question before sending. Resolving to false leaves the form as it is. */
  proceed?: (values: Valid) => Promise<boolean>;
  /** May navigate away without being asked about unsaved text. */
  onDone?: (result: Result, values: Valid) => unknown;
  /** Empties the form after a send, for a composer that stays on screen. */
  clearOnDone?: boolean;
  /** Whether leaving would lose something. By default, whether any field has changed. */
  unsaved?: (dirty: boolean) => boolean;
}

export interface CheckedForm<
  Typed extends FieldValues,
  Valid extends FieldValues = FieldValues,
> extends UseFormReturn<Typed, unknown, Valid> {
  schema: z.ZodType;
  submit: () => void;
  busy: boolean;
  /** The last failure that no field on screen shows. */
  failure: ApiError | null;
  /** Runs the action, after asking if typed text would be lost. For closing a sheet. */
  leave: (action: () => void) => void;
  /** The fields on screen, kept by `FormField`. */
  shownFields: Set<string>;
}

/** A form that validates, screens and sends. Whatever fails, what was typed stays. */
export function useCheckedForm<Typed extends FieldValues, Valid extends FieldValues, Result>(
  options: Options<Typed, Valid, Result>,
): CheckedForm<Typed, Valid> {
  const { schema, defaults, send, proceed, onDone, clearOnDone, unsaved } = options;
  const form = useForm<Typed, unknown, Valid>({ resolver: zodResolver(schema), defaultValues: defaults });
  const { isDirty, isSubmitting } = form.formState;
  const { leave, leaveSaved } = useLeaveGuard(unsaved?.(isDirty) ?? isDirty);
  const [failure, setFailure] = useState<ApiError | null>(null);
  const [shownFields] = useState(() => new Set<string>());
  const underWay = useRef(false);

  function show(error: ApiError): void {
    const placed = Object.entries(error.body.fields ?? {}).filter(([field]) => shownFields.has(field));
    placed.forEach(([field, message], index) =>
      form.setError(field as Path<Typed>, { message }, { shouldFocus: index === 0 }),
    );
    if (placed.length === 0) setFailure(error);
  }

  async function sendValid(values: Valid): Promise<void> {
    try {
      const fault = refuseText(schema, values);
      if (fault) return show(fault);
      if (proceed && !(await proceed(values))) return;
      const result = await send(values);
      form.reset(clearOnDone ? defaults : form.getValues());
      await leaveSaved(() => onDone?.(result, values));
    } catch (error) {
      show(asApiError(error));
    }
  }

  function showUnplaced(errors: object): void {
    if ([...shownFields].some((field) => get(errors, field))) return;
    setFailure(ApiError.fromIssues(schema.safeParse(form.getValues()).error?.issues ?? []));
  }

  async function submit(): Promise<void> {
    if (underWay.current || !useConnection.getState().online) return;
    underWay.current = true;
    setFailure(null);
    await form.handleSubmit(sendValid, showUnplaced)();
    underWay.current = false;
  }

  return { ...form, schema, submit: () => void submit(), busy: isSubmitting, failure, leave, shownFields };
}
