import { z } from 'zod';
import { byId, done, pageQuery, pageSize } from '../core/fields';
import { LIMITS } from '../core/limits';
import { exemptText } from '../core/text';

export const BY_A_MODERATOR = 'written by a moderator';

export const read = { access: 'moderator', method: 'GET' } as const;
export const change = { access: 'moderator', method: 'POST', response: done } as const;
export const decision = { ...change, params: byId } as const;

/** Gives the largest page unless asked for less. */
export const longPageQuery = pageQuery.extend({ limit: pageSize.default(LIMITS.maxPageSize) });

export function reasonText(optional = false): z.ZodString {
  return exemptText(BY_A_MODERATOR, { label: 'a reason', max: LIMITS.reportReason, optional });
}

export const markedTextSchema = z.object({
  text: z.string(),
  spans: z.array(z.tuple([z.int(), z.int()])),
  reasons: z.array(z.string()),
});
export type MarkedText = z.infer<typeof markedTextSchema>;
