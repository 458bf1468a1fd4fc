import { type Checker, type ListEntry, refusingEntries, termKey } from '@alumni/text-check';
import { createServerChecker, DEFAULT_LIST } from '@alumni/text-check/server';
import type { Db } from '../../platform/database/types';
import { digest } from '../../platform/secrets';
import { AcrossChecker } from './across-checker';
import { wordListChanges } from './tables';

export interface ListedWord {
  /** Its `termKey`. */
  key: string;
  entry: ListEntry;
  /** In milliseconds, or 0 for a default word. */
  changedAt: number;
  quotedUserId: string | null;
}

export interface WordList {
  words: Map<string, ListedWord>;
  entries: ListEntry[];
  checker: Checker;
  across: AcrossChecker;
  /** What phones are given. */
  refuseList: { version: string; entries: ListEntry[] };
}

export const DEFAULT_WORDS: ReadonlyMap<string, ListedWord> = new Map(
  DEFAULT_LIST.map((entry) => {
    const key = termKey(entry.text);
    return [key, { key, entry, changedAt: 0, quotedUserId: null }];
  }),
);

async function loadWordList(db: Db, across: AcrossChecker): Promise<WordList> {
  const changes = await db
    .select()
    .from(wordListChanges)
    .orderBy(wordListChanges.changedAt, wordListChanges.key);
  const words = new Map(DEFAULT_WORDS);
  for (const { key, entry, changedAt, quotedUserId } of changes) {
    if (entry) words.set(key, { key, entry, changedAt: changedAt.getTime(), quotedUserId });
    else words.delete(key);
  }
  const entries = [...words.values()].map(({ entry }) => entry);
  const refusing = refusingEntries(entries);
  // Both threads build their checkers at once.
  const [, checker] = await Promise.all([across.use(entries), createServerChecker(entries)]);
  return {
    words,
    entries,
    checker,
    across,
    refuseList: { version: digest(JSON.stringify(refusing)), entries: refusing },
  };
}

/** The list in force, built once and again after each `word_list_changed` event. */
export class WordListCache {
  private readonly across = new AcrossChecker();
  private loading: Promise<WordList> | undefined;

  constructor(private readonly db: Db) {}

  /** Call it outside any transaction. */
  current(): Promise<WordList> {
    this.loading ??= loadWordList(this.db, this.across).catch((error: unknown) => {
      this.forget();
      throw error;
    });
    return this.loading;
  }

  forget(): void {
    this.loading = undefined;
  }

  close(): Promise<void> {
    return this.across.close();
  }
}
