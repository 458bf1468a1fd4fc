export const RULES = ['slander', 'sexual', 'solicitation', 'personal_info', 'unsafe_meeting'] as const;
export type Rule = (typeof RULES)[number];

export const SURFACES = [
  'message',
  'post',
  'comment',
  'profile',
  'review',
  'offer',
  'visit',
  'entry_sheet',
  'file_name',
] as const;
export type Surface = (typeof SURFACES)[number];

export const WORD_LISTS = ['banned', 'watched', 'allowed'] as const;
export type WordList = (typeof WORD_LISTS)[number];

export type Verdict = 'pass' | 'flag' | 'refuse';

/** UTF-16 offsets into the text as typed; the end is exclusive. */
export type Span = [start: number, end: number];

export interface ListEntry {
  text: string;
  list: WordList;
  /** Null for an allowed phrase. */
  rule: Rule | null;
  /** Longer innocent words or phrases that contain this one. */
  except?: string[];
  /** Names the context that decides a watched word. Without one, the word is flagged. */
  context?: string;
}

export interface Finding {
  verdict: Verdict;
  /** Null on a pass. */
  rule: Rule | null;
  spans: Span[];
  /** Sentences for a moderator that say why. They never quote the text. */
  reasons: string[];
}

export interface Checker {
  check(text: string, surface: Surface): Finding;
}

export interface ServerChecker extends Checker {
  /** Flags what one sender's consecutive messages, oldest first, spell only when joined. Spans lie in the last. */
  checkAcross(texts: readonly string[]): Finding;
}
