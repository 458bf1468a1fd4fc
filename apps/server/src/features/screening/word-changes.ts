import { eq, sql } from 'drizzle-orm';
import { announceChange, type Work } from '../../platform/work';
import { wordListChanges } from './tables';
import { DEFAULT_WORDS, type ListedWord } from './word-list';

// A statement takes at most 65,535 parameters, and the embedded database half as many.
const ROWS_AT_ONCE = 2000;

export interface WordChange {
  /** Each key at most once. */
  save?: Omit<ListedWord, 'changedAt'>[];
  /** The key of a word to take off first. */
  remove?: string;
}

function announceNewList(work: Work): void {
  work.announce({ kind: 'word_list_changed' });
  announceChange(work, 'everyone', 'refuse_list');
}

export async function changeWords(work: Work, { save = [], remove }: WordChange): Promise<void> {
  const { db, now: changedAt } = work;
  if (remove) {
    await db.delete(wordListChanges).where(eq(wordListChanges.key, remove));
    if (DEFAULT_WORDS.has(remove))
      await db.insert(wordListChanges).values({ key: remove, entry: null, changedAt }).onConflictDoNothing();
  }
  for (let from = 0; from < save.length; from += ROWS_AT_ONCE) {
    await db
      .insert(wordListChanges)
      .values(save.slice(from, from + ROWS_AT_ONCE).map((word) => ({ ...word, changedAt })))
      .onConflictDoUpdate({ target: wordListChanges.key, set: { entry: sql`excluded.entry`, changedAt } });
  }
  announceNewList(work);
}

/** Takes the phrases quoted from a departing user out of every server's memory and every phone's cache. */
export async function forgetPhrasesQuotedFrom(work: Work, userId: string): Promise<void> {
  const forgotten = await work.db
    .delete(wordListChanges)
    .where(eq(wordListChanges.quotedUserId, userId))
    .returning({ key: wordListChanges.key });
  if (forgotten.length > 0) announceNewList(work);
}
