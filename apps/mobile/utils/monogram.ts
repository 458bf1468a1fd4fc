/** Up to two letters for an avatar: "Aiko Tanaka" and "A.T." give "AT", and 山田 太郎 gives 山. */
export function monogram(name: string): string {
  const words = name.normalize('NFKC').match(/[\p{L}\p{N}]+/gu) ?? [];
  const letters = words.map(([first = '']) => first.toUpperCase());
  const [first = ''] = letters;
  return letters.length > 1 && /\p{Lu}/u.test(first) ? first + letters[letters.length - 1] : first;
}
