import { RULES, SURFACES, WORD_LISTS } from '@alumni/text-check';
import { z } from 'zod';
import { pageSize, yesOrNo } from '../core/fields';
import { LIMITS } from '../core/limits';
import type { RouteTable } from '../core/route';
import { exemptText } from '../core/text';
import { listEntrySchema } from '../routes/safety';
import { BY_A_MODERATOR, change, markedTextSchema, read } from './parts';

export const LONGEST_LISTED_PHRASE = 200;

const listed = exemptText(BY_A_MODERATOR, { label: 'the word', max: LONGEST_LISTED_PHRASE });

export const wordListRoutes = {
  listWords: {
    ...read,
    path: '/api/console/words',
    summary: 'The words in force, last changed first: all of them, unless a limit is given',
    query: z.object({
      list: z.enum(WORD_LISTS).optional(),
      text: exemptText('never stored', {
        label: 'the filter',
        max: LONGEST_LISTED_PHRASE,
        optional: true,
      }).default(''),
      /** False leaves out the default words that no moderator has changed. */
      builtIn: yesOrNo.default(true),
      cursor: exemptText('a cursor', { label: 'the cursor', max: 100, optional: true }).optional(),
      limit: pageSize.optional(),
    }),
    response: z.object({
      items: z.array(listEntrySchema),
      next: z.string().nullable(),
      /** How many of each list match the text. */
      counts: z.record(z.enum(WORD_LISTS), z.int()),
    }),
  },
  saveWords: {
    ...change,
    path: '/api/console/words',
    summary: 'Add plain words or phrases, one on each line. One already listed is changed',
    body: z
      .object({
        lines: exemptText(BY_A_MODERATOR, { label: 'the words', max: 30_000 }),
        list: z.enum(WORD_LISTS),
        rule: z.enum(RULES).nullable(),
        /** A listed word that these take the place of. */
        replaces: listed.optional(),
      })
      .refine(({ list, rule }) => list === 'allowed' || rule, {
        path: ['rule'],
        error: 'Choose the rule that these words break.',
      }),
  },
  removeWord: {
    ...change,
    path: '/api/console/words/removal',
    summary: 'Take a word off its list',
    body: z.object({ text: listed }),
  },
  tryText: {
    ...change,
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
