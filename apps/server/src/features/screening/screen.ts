import { refusalOf, type ScreenedField, screenFields } from '@alumni/contract';
import type { z } from 'zod';
import type { Services } from '../../services';
import { countRefusal } from './refusals';

/** Throws if any of the user text is refused, and returns what was flagged. Call it outside any transaction. */
export async function screen(
  { wordList, transact }: Services,
  authorId: string,
  schema: z.ZodType,
  value: unknown,
): Promise<ScreenedField[]> {
  const screening = screenFields(schema, value, (await wordList.current()).checker);
  const [first] = screening.refused;
  if (!first) return screening.flagged;
  await transact((work) => countRefusal(work, authorId, first.finding.rule, first.text));
  throw refusalOf(screening);
}
