import type { Message } from '@alumni/contract';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../platform/clock';
import { only, recordset } from '../../platform/database/queries';
import type { Work } from '../../platform/work';
import { fileFlags } from '../safety/cases';
import type { AcrossChecker } from '../screening/across-checker';
import { messages } from './tables';

// Enough for a phone number sent a digit at a time.
const LOOK_BACK = { messages: 11, time: 30 * MINUTE, characters: 60 };
const THREADS_REMEMBERED = 5000;

export interface Fresh {
  message: Message;
  /** The thread's clock before the batch that holds this message. */
  follows: Date;
}

/** The end of a recent message. Only a plain one has an author here. */
interface Ending {
  author: string | null;
  text: string;
  at: number;
}

/** A thread's latest messages, oldest first, as they stood at this reading of its clock. */
interface Tail {
  clock: number;
  endings: Ending[];
}

/** A copy, since a slice would keep the whole of a long message in memory. */
function endOf(text: string): string {
  const { characters } = LOOK_BACK;
  return text.length <= characters ? text : [...text.slice(-2 * characters)].slice(-characters).join('');
}

async function loadTails({ db }: Work, wanted: Fresh[]): Promise<[string, Tail][]> {
  if (wanted.length === 0) return [];
  const keys = wanted.map(({ message, follows }) => ({ thread: message.threadId, follows }));
  const { rows } = await db.execute<{ thread: string; follows: string; endings: Ending[] }>(sql`
    select k.thread, k.follows, (
      select coalesce(json_agg(latest order by at), '[]') from (
        select case when kind = 'text' then sender_id end as author, right(text, ${LOOK_BACK.characters}::int) as text,
          extract(epoch from sent_at) * 1000 as at
        from ${messages} where thread_id = k.thread and sent_at <= k.follows::timestamptz
        order by sent_at desc limit ${LOOK_BACK.messages}
      ) latest
    ) as endings
    from ${recordset(keys)} as k(thread uuid, follows text)`);
  return rows.map(({ thread, follows, endings }) => [thread, { clock: Date.parse(follows), endings }]);
}

/** Flags a phone number or banned word that a sender spread over consecutive messages. */
export class SplitTexts {
  /** Any change to a thread, by any process, moves its clock, so a tail that is out of date is never used. */
  private readonly remembered = new LRUCache<string, Tail>({ max: THREADS_REMEMBERED });

  async flag(work: Work, across: AcrossChecker, fresh: Fresh[]): Promise<void> {
    const since = work.now.getTime() - LOOK_BACK.time;
    const tails = new Map<string, Tail>();
    const unknown: Fresh[] = [];
    for (const each of fresh) {
      const tail = this.remembered.get(each.message.threadId);
      if (tail?.clock === each.follows.getTime()) tails.set(each.message.threadId, tail);
      else if (each.follows.getTime() > since) unknown.push(each);
    }
    for (const [threadId, tail] of await loadTails(work, unknown)) tails.set(threadId, tail);

    const runs: { id: string; senderId: string; text: string; earlier: string[] }[] = [];
    for (const { message } of fresh) {
      const { id, threadId, senderId, text } = message;
      const endings = tails.get(threadId)?.endings ?? [];
      const at = Date.parse(message.sentAt);
      const ending = { author: senderId, text: endOf(text), at };
      tails.set(threadId, { clock: at, endings: [...endings.slice(1 - LOOK_BACK.messages), ending] });

      const earlier = endings.filter((each) => each.author === senderId && each.at > since);
      if (senderId && earlier.length > 0)
        runs.push({ id, senderId, text, earlier: earlier.map((each) => each.text) });
    }
    for (const { index, finding } of await across.check(
      runs.map(({ earlier, text }) => [...earlier, text]),
    )) {
      const { id, senderId, text } = only(runs.slice(index));
      await fileFlags(work, { type: 'message', id }, senderId, [
        { field: 'text', text, surface: 'message', finding },
      ]);
    }
    work.afterCommit(async () => tails.forEach((tail, threadId) => this.remembered.set(threadId, tail)));
  }
}
