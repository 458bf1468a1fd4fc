const valuesFromRight = (digits: string): number[] => [...digits].reverse().map(Number);

/** The check digit of payment cards. */
export function passesLuhn(digits: string): boolean {
  const sum = valuesFromRight(digits).reduce(
    (total, value, place) => total + (place % 2 === 0 ? value : value * 2 - (value > 4 ? 9 : 0)),
    0,
  );
  return sum % 10 === 0;
}

/** The check digit of Japan's twelve-digit individual number. */
export function isMyNumber(digits: string): boolean {
  const [check, ...body] = valuesFromRight(digits);
  const remainder =
    body.reduce((total, value, place) => total + value * (place < 6 ? place + 2 : place - 4), 0) % 11;
  return digits.length === 12 && check === (remainder <= 1 ? 0 : 11 - remainder);
}
