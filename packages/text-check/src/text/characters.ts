/** What a folded character is. Every kind from `DIGIT` on can be part of a word. */
export const INVISIBLE = 1;
export const VOICING = 2;
export const SPACE = 3;
export const STOP = 4;
export const PAUSE = 5;
export const SYMBOL = 6;
export const PICTURE = 7;
export const MASK = 8;
export const DIGIT = 9;
/** A letter of a script that puts spaces between words. */
export const ALPHABET = 10;
export const HIRAGANA = 11;
export const KATAKANA = 12;
export const KANJI = 13;

export const isLetter = (kind: number): boolean => kind >= DIGIT;
export const isSpacedLetter = (kind: number): boolean => kind === DIGIT || kind === ALPHABET;
export const isKana = (kind: number): boolean => kind === HIRAGANA || kind === KATAKANA;
export const codeOf = (character: string): number => character.charCodeAt(0);

/** Characters that Unicode keeps apart from the plain one that they look like. */
const LOOK_ALIKES: Record<string, string> = {
  a: 'аАαΑɑᴀ',
  b: 'ВЬьвΒβʙƅ',
  c: 'сСϲςᴄ¢',
  d: 'ԁđĐðᴅ',
  e: 'еЕεΕєᴇɛ',
  f: 'ƒꜰ',
  g: 'ɡɢ',
  h: 'нНһΗʜħ',
  i: 'іІιΙıɪɩ¡',
  j: 'јЈᴊ',
  k: 'кКκΚᴋ',
  l: 'łŁʟӏ',
  m: 'мМΜᴍ',
  n: 'ηΝɴпո',
  o: 'оОοΟσøØᴏօ',
  p: 'рРρΡᴘ',
  q: 'ԛ',
  r: 'гʀ',
  s: 'ѕЅꜱ',
  t: 'тТτΤᴛ',
  u: 'υμᴜս',
  v: 'νᴠѵ',
  w: 'ωԝᴡ',
  x: 'хХχΧ',
  y: 'уУγΥʏ',
  z: 'Ζᴢ',
  "'": '‘’ʼ`´',
  '"': '“”„',
  '-': '‐‑‒–—―−─',
  '~': '〜',
  '*': '∗✱',
  '○': '〇◯●◎⚪⚫⭕■□×✕',
};
const PLAIN = new Map(
  Object.entries(LOOK_ALIKES).flatMap(([plain, alikes]) =>
    [...alikes].map((alike) => [alike, plain] as const),
  ),
);

/** The first code points of the boxed, circled and flag alphabets, which have no decomposition. */
const PICTURE_ALPHABETS = [0x1f150, 0x1f170, 0x1f1e6];

/** Characters past U+FFFF borrow a private-use code, so that every cell is one UTF-16 unit. */
const BORROWED = { pictures: 0xe000, letters: 0xec00, size: 0xc00 };

const KINDS: [RegExp, number][] = [
  [/[\u3099\u309a]/, VOICING],
  [/[\n\r\u2028\u2029。]/, STOP],
  [/[\p{Cf}\p{M}\u115f\u1160\u{1f3fb}-\u{1f3ff}]/u, INVISIBLE],
  [/[\s\u2800]/, SPACE],
  [/\p{Cc}/u, INVISIBLE],
  [/[,、;]/, PAUSE],
  [/[*○]/, MASK],
  [/[0-9]/, DIGIT],
  [/[ぁ-ゖ]/, HIRAGANA],
  [/[ァ-ヺ]/, KATAKANA],
  [/ー/, SYMBOL],
  [/[々\u0e00-\u0e7f\u3400-\u9fff\u{20000}-\u{3ffff}]/u, KANJI],
  [/[\p{L}\p{N}]/u, ALPHABET],
  [/[\u2600-\u27bf\u{1f000}-\u{1faff}]/u, PICTURE],
];

function decompose(point: number): string {
  const alphabet = PICTURE_ALPHABETS.find((first) => point >= first && point < first + 26);
  if (alphabet) return String.fromCharCode(codeOf('a') + point - alphabet);
  const typed = String.fromCodePoint(point);
  // The spacing voicing marks would otherwise decompose into a space and a mark.
  if (typed === '゛' || typed === '゜') return String.fromCharCode(point - 2);
  const parts = [...(PLAIN.get(typed) ?? typed.normalize('NFKD'))];
  return parts
    .map((part) => PLAIN.get(part) ?? part.toLowerCase())
    .join('')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
}

function toCell(character: string): number {
  const kind = KINDS.find(([pattern]) => pattern.test(character))?.[1] ?? SYMBOL;
  const point = character.codePointAt(0) ?? 0;
  let code = point;
  if (kind === SPACE) code = codeOf(' ');
  else if (kind === KATAKANA && point <= codeOf('ヶ')) code = point - 0x60;
  else if (point > 0xffff)
    code = (isLetter(kind) ? BORROWED.letters : BORROWED.pictures) + (point % BORROWED.size);
  return (kind << 16) | code;
}

/**
 * Folds one code point into cells, each `kind << 16 | code`: lower case, plain width, no accents, and hiragana for
 * katakana. The kind remembers which kana was typed.
 */
export function foldCharacter(point: number): number[] {
  return [...decompose(point)].map(toCell);
}
