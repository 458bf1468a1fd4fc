import { ApiError } from '@alumni/contract';
import type { CaseSummary } from '@alumni/contract/console';
import { type ListEntry, termKey } from '@alumni/text-check';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/types';
import { snapshots } from '../safety/tables';
import type { WordChange } from '../screening/word-changes';
import type { WordList } from '../screening/word-list';

const sentences = new Intl.Segmenter('ja', { granularity: 'sentence' });

function faultOf(phrase: string, texts: string[], { words, checker }: WordList): string | undefined {
  const key = termKey(phrase);
  if (!key || !texts.some((text) => termKey(text).includes(key)))
    return 'Use words that stand together in the flagged text.';
  if (texts.some((text) => [...sentences.segment(text)].some(({ segment }) => termKey(segment) === key)))
    return 'Allow a few words, not the author’s whole sentence.';
  if (words.has(key)) return 'This is on a word list already. Add the words beside it that make it innocent.';
  if (checker.check(phrase, 'message').verdict === 'refuse')
    return 'This would be refused in a chat, so it cannot be allowed from a case.';
  return undefined;
}

/** The change that allows a few words of a case's text, for as long as their author keeps their account. */
export async function phraseToAllow(
  db: Db,
  inForce: WordList,
  { id, authorId }: CaseSummary,
  phrase: string,
): Promise<WordChange> {
  const kept = await db.select({ text: snapshots.text }).from(snapshots).where(eq(snapshots.caseId, id));
  const fault = faultOf(
    phrase,
    kept.map(({ text }) => text),
    inForce,
  );
  if (fault) throw ApiError.atField('invalid_input', 'allow', fault);
  const entry: ListEntry = { text: phrase, list: 'allowed', rule: null };
  return { save: [{ key: termKey(phrase), entry, quotedUserId: authorId }] };
}
