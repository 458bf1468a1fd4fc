import { expect, test } from 'vitest';
import { FoldedText } from '../src/text/folded-text';

test('no capital lies past the end of a text', () => {
  const text = new FoldedText();
  expect(text.read('Plan A').isCapital(5)).toBe(true);
  expect(text.isCapital(6)).toBe(false);
});
