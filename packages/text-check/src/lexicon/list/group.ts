import type { Context } from '../../contexts';

/** One rule's words in one language: the banned ones, and the watched ones by the context that decides them. */
export type WordGroups = Partial<Record<Context | 'banned', string>>;
