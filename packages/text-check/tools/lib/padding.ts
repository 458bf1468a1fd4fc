import { pick } from './random';

/** Clean lines in a row, at least `length` characters of them. */
export function cleanText(lines: readonly string[], length: number, random: () => number): string {
  let text = '';
  while (text.length < length) text += `${pick(lines, random)} `;
  return text;
}
