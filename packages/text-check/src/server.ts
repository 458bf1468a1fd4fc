import type { Weights } from './model/model';
import trained from './model/weights.json';
import { checkerWith } from './server-checker';
import type { ListEntry, ServerChecker } from './types';

export { DEFAULT_LIST } from './lexicon/list';

const WEIGHTS: Weights = { ...trained, table: new Int8Array(Buffer.from(trained.table, 'base64')) };

/** The client's checks, and on top of them the patterns and the model, which only ever flag. */
export function createServerChecker(entries: readonly ListEntry[]): ServerChecker {
  return checkerWith(entries, WEIGHTS);
}
