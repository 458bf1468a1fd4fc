import { refusalOf, screenFields, type ApiError } from '@alumni/contract';
import { createChecker, type Checker, type ListEntry } from '@alumni/text-check';
import { queryOptions } from '@tanstack/react-query';
import type { z } from 'zod';
import { queryClient, routeKey } from '@/lib/query-cache';
import { onSessionEnd } from '@/lib/session';
import { newClientId } from '@/utils/client-id';
import { api } from './api';

interface RefuseList {
  version: string;
  entries: ListEntry[];
}

const queryKey = routeKey('getRefuseList');
const cachedList = (): RefuseList | undefined => queryClient.getQueryData<RefuseList>(queryKey);

export const refuseListQuery = queryOptions({
  queryKey,
  staleTime: 5 * 60_000,
  queryFn: async ({ signal }): Promise<RefuseList> => {
    const held = cachedList();
    const { version, entries } = await api('getRefuseList', { query: { version: held?.version }, signal });
    return { version, entries: entries ?? held?.entries ?? [] };
  },
});

let compiled: { version: string | undefined; checker: Checker } | undefined;

function currentChecker(): Checker {
  const list = cachedList();
  if (!compiled || compiled.version !== list?.version) {
    compiled = { version: list?.version, checker: createChecker(list?.entries ?? []) };
  }
  return compiled.checker;
}

/** Why a send would be refused. Nothing has been tried yet, so the server is not told. */
export function foreseeRefusal(schema: z.ZodType, value: unknown): string | undefined {
  return refusalOf(screenFields(schema, value, currentChecker()))?.message;
}

// The server counts refusals of different texts, so the same text goes under the same id.
const refusalIds = new Map<string, string>();
onSessionEnd(() => refusalIds.clear());

/** Refuses at once what the server would refuse. The server is told the rule, and never the text. */
export function refuseText(schema: z.ZodType, value: unknown): ApiError | null {
  const screening = screenFields(schema, value, currentChecker());
  const [first] = screening.refused;
  if (!first) return null;
  const clientId = refusalIds.get(first.text) ?? newClientId();
  refusalIds.set(first.text, clientId);
  // The refusal stands whether or not the note arrives.
  api('noteRefusal', { body: { rule: first.finding.rule, clientId } }).catch(() => {});
  return refusalOf(screening);
}
