/**
 * The lexicon's notation. Commas and new lines part phrases. `(a|b)` stands for either, and `(|a)` for nothing or
 * `a`. A phrase that starts with `-` is an exception: an innocent word or phrase with one of the others inside it.
 * A cue that ends in punctuation is found only before that punctuation, and one after a `^` only in katakana.
 */
const items = (list: string): string[] =>
  list
    .split(/[,\n]/)
    .map((item) => item.trim())
    .filter((item) => item !== '');

function expand(phrase: string): string[] {
  const choice = /\(([^()]*)\)/.exec(phrase);
  if (!choice) return [phrase.replace(/ +/g, ' ').trim()];
  const before = phrase.slice(0, choice.index);
  const after = phrase.slice(choice.index + choice[0].length);
  return (choice[1] ?? '').split('|').flatMap((option) => expand(before + option + after));
}

const expandAll = (list: string[]): string[] => [...new Set(list.flatMap(expand))];

export const phrases = (list: string): string[] =>
  expandAll(items(list).filter((item) => !item.startsWith('-')));

export const exceptions = (list: string): string[] =>
  expandAll(items(list).flatMap((item) => (item.startsWith('-') ? [item.slice(1)] : [])));
