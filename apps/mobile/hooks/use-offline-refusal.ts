import { useMemo } from 'react';
import type { z } from 'zod';
import { useOnline } from '@/lib/connection';
import { foreseeRefusal } from '@/services/screening';
import { useSettled } from './use-settled';

/** Long enough that the first half of an innocent word is not judged. */
const PAUSE_MS = 800;

/** Offline there is no Send to press, so text is checked against the stored list whenever the typing pauses. */
export function useOfflineRefusal(schema: z.ZodType, values: object): string | undefined {
  const typed = useSettled(useOnline() ? '' : JSON.stringify(values), PAUSE_MS);
  return useMemo(() => (typed ? foreseeRefusal(schema, JSON.parse(typed)) : undefined), [schema, typed]);
}
