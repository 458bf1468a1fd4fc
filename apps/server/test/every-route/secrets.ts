import { unique } from '../world';

export const MODERATORS = 'moderators';

const MARK = 'zqv';
const ANY_SECRET = new RegExp(`${MARK}[a-z]{10}`, 'gi');
const readersOf = new Map<string, string[]>();

/** A word to plant in something private. Only these users, by id, may ever be sent it. */
export function secretOf(...readers: string[]) {
  const word = MARK + unique();
  readersOf.set(word, readers);
  return word;
}

/** What this text holds that its reader must not have: another's secret, or anybody's password hash. */
export function leaksIn(text: string, reader: string | null) {
  const secrets = (text.match(ANY_SECRET) ?? []).filter(
    (word) => !reader || !readersOf.get(word.toLowerCase())?.includes(reader),
  );
  return [...secrets, ...(text.match(/\$argon2/g) ?? [])];
}
