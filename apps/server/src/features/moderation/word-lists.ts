import { ApiError, tidy } from '@alumni/contract';
import { consoleRoutes } from '@alumni/contract/console';
import { type ListEntry, termKey } from '@alumni/text-check';
import { sql } from 'drizzle-orm';
import { type Api, DONE } from '../../http/api';
import { announceChange } from '../../platform/work';
import type { Services } from '../../services';
import { wordListChanges } from '../screening/tables';
import { logAction } from './log';
import type { Moderator } from './sessions';

const LONGEST_PHRASE = 200;

function keyOf(text: string, field: string): string {
  const key = text.length <= LONGEST_PHRASE && termKey(text);
  if (!key)
    throw ApiError.atField(
      'invalid_input',
      field,
      `“${text.slice(0, 30)}” needs a letter or digit, and at most ${LONGEST_PHRASE} characters.`,
    );
  return key;
}

export function wordListRoutes(api: Api, { wordList, transact }: Services): void {
  function change(moderator: Moderator, changes: Map<string, ListEntry | null>): Promise<typeof DONE> {
    return transact(async (work) => {
      await work.db
        .insert(wordListChanges)
        .values([...changes].map(([key, entry]) => ({ key, entry, changedAt: work.now })))
        .onConflictDoUpdate({
          target: wordListChanges.key,
          set: { entry: sql`excluded.entry`, changedAt: work.now },
        });
      await logAction(work, moderator, 'change_words', null);
      work.announce({ kind: 'word_list_changed' });
      announceChange(work, 'everyone', 'refuse_list');
      return DONE;
    });
  }

  api.handle(consoleRoutes.listWords, async () => ({ items: (await wordList.current()).entries }));

  api.handle(consoleRoutes.saveWords, async (_, { caller, body: { lines, list, rule } }) => {
    if (list !== 'allowed' && !rule)
      throw ApiError.atField('invalid_input', 'rule', 'Choose the rule that these words break.');
    const listed = new Map((await wordList.current()).entries.map((entry) => [termKey(entry.text), entry]));
    const changes = lines
      .split('\n')
      .map(tidy)
      .filter(Boolean)
      .map((text): [string, ListEntry] => {
        const key = keyOf(text, 'lines');
        // A changed word keeps its exceptions, or innocent words that contain it would be refused.
        const { except, context } = listed.get(key) ?? {};
        return [
          key,
          list === 'allowed'
            ? { text, list, rule: null }
            : { text, list, rule, except, context: list === 'watched' ? context : undefined },
        ];
      });
    return change(caller, new Map(changes));
  });

  api.handle(consoleRoutes.removeWord, (_, { caller, body }) =>
    change(caller, new Map([[keyOf(body.text, 'text'), null]])),
  );

  api.handle(consoleRoutes.tryText, async (_, { body: { text, surface } }) => ({
    text,
    ...(await wordList.current()).checker.check(text, surface),
  }));
}
