import { RULES, SURFACES, WORD_LISTS } from '@alumni/text-check';
import { z } from 'zod';
import { done } from '../core/fields';
import { LIMITS } from '../core/limits';
import type { RouteTable } from '../core/route';
import { exemptText } from '../core/text';
import { listEntrySchema } from '../routes/safety';
import { markedTextSchema } from './cases';
import { BY_A_MODERATOR, moderatorOnly } from './verification';

const post = { ...moderatorOnly, method: 'POST' } as const;

export const wordListRoutes = {
  listWords: {
    ...moderatorOnly,
    method: 'GET',
    path: '/api/console/words',
    summary: 'The word lists in force',
    response: z.object({ items: z.array(listEntrySchema) }),
  },
  saveWords: {
    ...post,
    path: '/api/console/words',
    summary: 'Add plain words or phrases, one on each line. One already listed is changed',
    body: z.object({
      lines: exemptText(BY_A_MODERATOR, { label: 'the words', max: 30_000 }),
      list: z.enum(WORD_LISTS),
      rule: z.enum(RULES).nullable(),
    }),
    response: done,
  },
  removeWord: {
    ...post,
    path: '/api/console/words/removal',
    summary: 'Take a word off its list',
    body: z.object({ text: exemptText(BY_A_MODERATOR, { label: 'the word', max: 200 }) }),
    response: done,
  },
  tryText: {
    ...post,
    path: '/api/console/words/trial',
    summary: 'What a text would get, and why',
    body: z.object({
      text: exemptText('never stored', { label: 'some text', max: LIMITS.message }),
      surface: z.enum(SURFACES).default('message'),
    }),
    response: markedTextSchema.extend({
      verdict: z.enum(['pass', 'flag', 'refuse']),
      rule: z.enum(RULES).nullable(),
    }),
  },
} as const satisfies RouteTable;
