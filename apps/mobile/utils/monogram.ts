/** The letters in an avatar: "A.T." gives "AT". */
export function monogram(initials: string): string {
  return initials.replaceAll('.', '');
}
