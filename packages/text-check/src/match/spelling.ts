import { ALPHABET, isKana, isLetter, isSpacedLetter, KATAKANA, PICTURE } from '../text/characters';
import { FoldedText } from '../text/folded-text';

/** A word or phrase as the matcher seeks it. */
export interface Spelling {
  /** Its folded letters, without spaces or punctuation. */
  letters: string;
  /** The letters before which it was written with a space or punctuation. */
  breaks: readonly number[];
  /** Whether it starts and ends in a script that puts spaces between words. */
  startsSpaced: boolean;
  endsSpaced: boolean;
  endsInAlphabet: boolean;
  startsInKana: boolean;
  startsInKatakana: boolean;
  /** Written after a `^`: slang that only its katakana tells from an everyday word. */
  needsKatakana: boolean;
  isAllKana: boolean;
  /** People leave out the apostrophe of "let's", but not the space of "a round". */
  isContraction: boolean;
  /** The code of the punctuation that it was written to end in, or 0. */
  closer: number;
}

const UNBROKEN: readonly number[] = [];
const scratch = new FoldedText();

export function spell(phrase: string): Spelling {
  const text = scratch.read(phrase);
  const hasLetters = text.hasLetters(0, text.length);
  const kinds: number[] = [];
  const breaks: number[] = [];
  let letters = '';
  for (let at = 0; at < text.length; at++) {
    const kind = text.kind(at);
    if (hasLetters ? !isLetter(kind) : kind !== PICTURE) continue;
    if (hasLetters && letters !== '' && !isLetter(text.kind(at - 1))) breaks.push(letters.length);
    letters += String.fromCharCode(text.code(at));
    kinds.push(kind);
  }
  const first = kinds[0] ?? 0;
  const last = kinds[kinds.length - 1] ?? 0;
  return {
    letters,
    breaks: breaks.length > 0 ? breaks : UNBROKEN,
    startsSpaced: isSpacedLetter(first),
    endsSpaced: isSpacedLetter(last),
    endsInAlphabet: last === ALPHABET,
    startsInKana: isKana(first),
    startsInKatakana: first === KATAKANA,
    needsKatakana: phrase.startsWith('^'),
    isAllKana: kinds.every(isKana),
    isContraction: phrase.includes("'"),
    closer: hasLetters && !isLetter(text.kind(text.length - 1)) ? text.code(text.length - 1) : 0,
  };
}

/** The same for two list entries that match the same text, and empty for one that can match nothing. */
export function termKey(text: string): string {
  const { letters, breaks } = spell(text);
  return [0, ...breaks].map((from, word) => letters.slice(from, breaks[word])).join(' ');
}
