import { ApiError, matchKey, type Parsed, tidy } from '@alumni/contract';
import { type ConsoleRoutes, consoleRoutes, LONGEST_LISTED_PHRASE } from '@alumni/contract/console';
import { type ListEntry, termKey } from '@alumni/text-check';
import { z } from 'zod';
import { type Api, DONE } from '../../http/api';
import { readCursor, toPage } from '../../platform/paging';
import { digest } from '../../platform/secrets';
import type { Services } from '../../services';
import { changeWords, type WordChange } from '../screening/word-changes';
import type { ListedWord, WordList } from '../screening/word-list';
import { logAction } from './log';
import type { Moderator } from './sessions';

function keyOf(text: string, field: string): string {
  const key = text.length <= LONGEST_LISTED_PHRASE && termKey(text);
  if (key) return key;
  throw ApiError.atField(
    'invalid_input',
    field,
    `“${[...text].slice(0, 30).join('')}” needs a letter or digit, and at most ${LONGEST_LISTED_PHRASE} characters.`,
  );
}

function changeOf(
  { words }: WordList,
  { lines, list, rule, replaces }: Parsed<ConsoleRoutes['saveWords'], 'body'>,
): WordChange {
  const replaced = replaces === undefined ? undefined : words.get(termKey(replaces));
  const typed = lines
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);
  const save = [...new Map(typed.map((text) => [keyOf(text, 'lines'), tidy(text)]))].map(([key, text]) => {
    // A changed word keeps its exceptions, or innocent words that contain it would be refused.
    const before = words.get(key) ?? replaced;
    const { except, context } = before?.entry ?? {};
    const entry: ListEntry =
      list === 'allowed'
        ? { text, list, rule: null }
        : { text, list, rule, except, context: list === 'watched' ? context : undefined };
    return { key, entry, quotedUserId: before?.quotedUserId ?? null };
  });
  return { save, remove: replaced?.key };
}

/** A cursor holds a digest of the word's key, since it travels in an address that may be logged. */
const markOf = ({ key }: ListedWord): string => digest(key).replaceAll('_', '-');
const wordPosition = z.tuple([
  z
    .string()
    .regex(/^\d{1,13}$/)
    .transform(Number),
  z.string(),
]);

/** The words after a cursor's. If that word has gone, those saved with it come again rather than be missed. */
function pastCursor(sorted: ListedWord[], cursor: string | undefined): ListedWord[] {
  const position = readCursor(wordPosition, cursor);
  if (!position) return sorted;
  const [changedAt, mark] = position;
  const rest = sorted.filter((word) => word.changedAt <= changedAt);
  return rest.slice(rest.findIndex((word) => markOf(word) === mark) + 1);
}

export function wordListRoutes(api: Api, { wordList, transact }: Services): void {
  function apply(moderator: Moderator, change: WordChange): Promise<typeof DONE> {
    return transact(async (work) => {
      await changeWords(work, change);
      await logAction(work, moderator, 'change_words');
      return DONE;
    });
  }

  api.handle(
    consoleRoutes.listWords,
    async (_, { query: { list, text, builtIn, cursor, limit = Infinity } }) => {
      const sought = matchKey(text);
      const matching = [...(await wordList.current()).words.values()]
        .filter(({ entry }) => !sought || matchKey(entry.text).includes(sought))
        .sort((a, b) => b.changedAt - a.changedAt);
      const counts = { banned: 0, watched: 0, allowed: 0 };
      for (const { entry } of matching) counts[entry.list]++;
      const wanted = matching.filter(
        ({ entry, changedAt }) => (!list || entry.list === list) && (builtIn || changedAt > 0),
      );
      const page = toPage(
        pastCursor(wanted, cursor),
        limit,
        (word) => [word.changedAt, markOf(word)],
        ({ entry }) => entry,
      );
      return { ...page, counts };
    },
  );

  api.handle(consoleRoutes.saveWords, async (_, { caller, body }) =>
    apply(caller, changeOf(await wordList.current(), body)),
  );

  api.handle(consoleRoutes.removeWord, (_, { caller, body }) =>
    apply(caller, { remove: keyOf(body.text, 'text') }),
  );

  api.handle(consoleRoutes.tryText, async (_, { body: { text, surface } }) => ({
    text,
    ...(await wordList.current()).checker.check(text, surface),
  }));
}
