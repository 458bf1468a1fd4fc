import { spell, termKey } from '../../match/spelling';
import type { ListEntry, Rule } from '../../types';
import { exceptions, phrases } from '../phrases';
import type { WordGroups } from './group';
import { SEXUAL_EN, SEXUAL_JA } from './sexual';
import { SLANDER_EN } from './slander.en';
import { SLANDER_JA } from './slander.ja';
import { SOLICITATION_EN, SOLICITATION_JA } from './solicitation';

function entriesOf(rule: Rule, groups: WordGroups): ListEntry[] {
  return Object.entries(groups).flatMap(([context, list]) => {
    const innocent = exceptions(list).map((phrase) => ({ phrase, letters: spell(phrase).letters }));
    return phrases(list).map((text) => {
      const entry: ListEntry =
        context === 'banned' ? { text, list: 'banned', rule } : { text, list: 'watched', rule, context };
      const word = withoutDoubles(spell(text).letters);
      const except = innocent.filter(({ letters }) => withoutDoubles(letters).includes(word));
      return except.length > 0 ? { ...entry, except: except.map(({ phrase }) => phrase) } : entry;
    });
  });
}

const withoutDoubles = (letters: string): string => letters.replace(/(.)\1/g, '$1');

const entries = [
  ...[SLANDER_EN, SLANDER_JA].flatMap((groups) => entriesOf('slander', groups)),
  ...[SEXUAL_EN, SEXUAL_JA].flatMap((groups) => entriesOf('sexual', groups)),
  ...[SOLICITATION_EN, SOLICITATION_JA].flatMap((groups) => entriesOf('solicitation', groups)),
];

/** The word list that a new service starts with. Spellings that fold alike are listed once. */
export const DEFAULT_LIST: readonly ListEntry[] = [
  ...new Map(entries.map((entry) => [termKey(entry.text), entry])).values(),
];
