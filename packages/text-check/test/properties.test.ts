import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createChecker, SURFACES, type ListEntry } from '../src';
import { DEFAULT_LIST } from '../src/server';
import { readCareerTalk } from '../tools/lib/rows';
import { client, server } from './checkers';

const SETTINGS = { seed: 3, numRuns: 3000 };

const shift = (text: string, pattern: RegExp, by: number) =>
  text.replace(pattern, (letter) => String.fromCharCode(letter.charCodeAt(0) + by));
const swap = (text: string, from: string, to: string) =>
  [...text].map((letter) => to[from.indexOf(letter)] ?? letter).join('');
const lettersOf = (text: string) => [...text.replace(/[ ']/g, '')];
const halfWidth = new Map(
  Array.from({ length: 56 }, (_, index) => String.fromCharCode(0xff66 + index)).map((kana) => [
    kana.normalize('NFKC'),
    kana,
  ]),
)
  .set('\u3099', 'ﾞ')
  .set('\u309a', 'ﾟ');

const DISGUISES: Record<string, (text: string) => string> = {
  none: (text) => text,
  capitals: (text) => text.toUpperCase(),
  'full width': (text) => shift(text, /[!-~]/g, 0xfee0),
  'half width': (text) =>
    text.replace(/[ァ-ー]/g, (kana) =>
      [...kana.normalize('NFD')].map((part) => halfWidth.get(part) ?? part).join(''),
    ),
  hiragana: (text) => shift(text, /[ァ-ヶ]/g, -0x60),
  katakana: (text) => shift(text, /[ぁ-ゖ]/g, 0x60),
  accents: (text) => swap(text, 'aeiou', 'áèîöū'),
  'look-alikes': (text) => swap(text, 'aceopx', 'асеорх'),
  digits: (text) => swap(text, 'eio', '310'),
  stretching: (text) => text.replace(/[aeiouぁ-ヶ]/, (letter) => letter.repeat(5)),
  spaces: (text) => lettersOf(text).join(' '),
  dots: (text) => lettersOf(text).join('.'),
  'Japanese stops': (text) => (/[a-z]/i.test(text) ? text : lettersOf(text).join('。')),
  symbols: (text) => lettersOf(text).join('_'),
  masking: (text) => text.replace(/(?<=^[a-z])[a-z](?=[a-z])/, '*').replace(/(?<=^[^ -~])[^ -~]/, '○'),
  invisibles: (text) => [...text].join('\u200d'),
};

const asBanned = createChecker(DEFAULT_LIST.map((entry): ListEntry => ({ ...entry, list: 'banned' })));

test.each(Object.entries(DISGUISES))(
  'every listed term matches itself under the disguise: %s',
  (_, disguise) => {
    const missed = DEFAULT_LIST.map(({ text }) => disguise(text)).filter(
      (text) => asBanned.check(text, 'message').verdict !== 'refuse',
    );
    expect(missed).toEqual([]);
  },
);

const fragment = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 6 }),
  fc.constantFrom(...DEFAULT_LIST.map((entry) => entry.text)),
  fc.constantFrom(...readCareerTalk('train').map((row) => row.text)),
  fc.constantFrom(
    ...'*○@.-ー 0189ﾞ\u200b\ud800\0\n「"'.split(''),
    'you are ',
    'he said ',
    'お前は',
    '090',
    ' at ',
    '.com',
  ),
);
const anyText = fc.array(fragment, { maxLength: 8 }).map((parts) => parts.join(''));
const anySurface = fc.constantFrom(...SURFACES);

test('no string throws, and spans lie within the text, in order and apart', () => {
  fc.assert(
    fc.property(anyText, anySurface, (text, surface) => {
      const { verdict, spans } = server.check(text, surface);
      expect(spans.length > 0).toBe(verdict !== 'pass');
      const edges = [-1, ...spans.flat(), text.length + 1];
      expect(edges.every((edge, index) => index === 0 || edge > (edges[index - 1] ?? 0))).toBe(true);
    }),
    SETTINGS,
  );
});

test('spans across messages lie within the last', () => {
  fc.assert(
    fc.property(fc.array(fragment, { minLength: 1, maxLength: 5 }), (texts) =>
      server
        .checkAcross(texts)
        .spans.every(([start, end]) => start >= 0 && start < end && end <= (texts.at(-1)?.length ?? 0)),
    ),
    SETTINGS,
  );
});

test('client and server agree on refusals', () => {
  fc.assert(
    fc.property(anyText, anySurface, (text, surface) => {
      const [ofClient, ofServer] = [client.check(text, surface), server.check(text, surface)];
      if (ofClient.verdict === 'refuse' || ofServer.verdict === 'refuse') expect(ofClient).toEqual(ofServer);
    }),
    SETTINGS,
  );
});

test('a finding does not depend on the text checked before it', () => {
  fc.assert(
    fc.property(anyText, anyText, (text, other) => {
      const first = server.check(text, 'message');
      server.check(other, 'message');
      expect(server.check(text, 'message')).toEqual(first);
    }),
    { ...SETTINGS, numRuns: 500 },
  );
});
