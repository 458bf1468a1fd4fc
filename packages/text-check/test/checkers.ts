import { createChecker, refusingEntries, type Finding, type ListEntry, type Surface } from '../src';
import { createServerChecker, DEFAULT_LIST } from '../src/server';

export const server = createServerChecker(DEFAULT_LIST);
/** Built as a phone builds it, from the list as it arrives over the wire. */
export const client = createChecker(JSON.parse(JSON.stringify(refusingEntries(DEFAULT_LIST))));

export const serverWith = (...added: ListEntry[]) => createServerChecker([...DEFAULT_LIST, ...added]);
export const banned = (text: string): ListEntry => ({ text, list: 'banned', rule: 'slander' });
export const allowed = (text: string): ListEntry => ({ text, list: 'allowed', rule: null });

export const marked = (text: string, { spans }: Finding) => spans.map((span) => text.slice(...span));

export function outcome(text: string, surface: Surface = 'message') {
  const { verdict, rule } = server.check(text, surface);
  return rule ? `${verdict} ${rule}` : verdict;
}
