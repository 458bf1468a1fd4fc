import fc from 'fast-check';
import { expect, test } from 'vitest';
import { NONE, ROOT, Trie } from '../src/match/trie';

// Enough kana for a node to be searched by halving, and digits, which sort before the letters.
const letter = fc.constantFrom(...'abz09○死殺あいうえおかきくけこさしすせそたちつてと');
const key = fc.string({ unit: letter, minLength: 1, maxLength: 3 });

function valuesUnder(trie: Trie<{ key: string }>, sought: string) {
  let node = ROOT;
  for (const character of sought) if ((node = trie.child(node, character.charCodeAt(0))) === NONE) return [];
  return trie.valuesAt(node);
}

test('a trie holds each value under its own key and no other', () => {
  fc.assert(
    fc.property(fc.array(key, { maxLength: 600, size: 'max' }), fc.array(key), (keys, others) => {
      const values = keys.map((text, index) => ({ key: text, index }));
      const trie = new Trie(values, () => 0);
      for (const sought of [...keys, ...others])
        expect(valuesUnder(trie, sought)).toEqual(values.filter((value) => value.key === sought));
    }),
    { seed: 3, numRuns: 30 },
  );
});
