import { type ListEntry, refusingEntries, type ServerChecker, termKey } from '@alumni/text-check';
import { createServerChecker, DEFAULT_LIST } from '@alumni/text-check/server';
import type { Db } from '../../platform/database/types';
import { digest } from '../../platform/secrets';
import { wordListChanges } from './tables';

export interface WordList {
  entries: ListEntry[];
  checker: ServerChecker;
  /** What phones are given. */
  refuseList: { version: string; entries: ListEntry[] };
}

async function loadWordList(db: Db): Promise<WordList> {
  const changes = await db
    .select()
    .from(wordListChanges)
    .orderBy(wordListChanges.changedAt, wordListChanges.key);
  const changed = new Set(changes.map(({ key }) => key));
  const entries = [
    ...DEFAULT_LIST.filter(({ text }) => !changed.has(termKey(text))),
    ...changes.flatMap(({ entry }) => entry ?? []),
  ];
  const refusing = refusingEntries(entries);
  return {
    entries,
    checker: createServerChecker(entries),
    refuseList: { version: digest(JSON.stringify(refusing)), entries: refusing },
  };
}

/** The list in force, built once and again after each `word_list_changed` event. */
export class WordListCache {
  private loading: Promise<WordList> | undefined;

  constructor(private readonly db: Db) {}

  /** Call it outside any transaction. */
  current(): Promise<WordList> {
    this.loading ??= loadWordList(this.db).catch((error: unknown) => {
      this.forget();
      throw error;
    });
    return this.loading;
  }

  forget(): void {
    this.loading = undefined;
  }
}
