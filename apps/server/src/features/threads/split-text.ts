import type { Message } from '@alumni/contract';
import type { ServerChecker } from '@alumni/text-check';
import { sql } from 'drizzle-orm';
import { MINUTE, shifted } from '../../platform/clock';
import { recordset } from '../../platform/database/queries';
import type { Work } from '../../platform/work';
import { fileFlags } from '../safety/cases';
import { messages } from './tables';

// Enough for a phone number sent a digit at a time.
const LOOK_BACK = { messages: 11, time: 30 * MINUTE, characters: 60 };

/** Flags a phone number or banned word that a sender spread over consecutive messages. */
export async function flagSplitTexts(work: Work, checker: ServerChecker, fresh: Message[]): Promise<void> {
  if (fresh.length === 0) return;
  const latest = fresh.map(({ id, threadId, senderId, sentAt }) => ({
    id,
    thread: threadId,
    sender: senderId,
    at: sentAt,
  }));
  const { rows } = await work.db.execute<{ id: string; earlier: string[] }>(sql`
    select n.id, array(
      select right(m.text, ${LOOK_BACK.characters}::int)
      from (
        select text, sender_id, kind, sent_at from ${messages}
        where thread_id = n.thread and sent_at < n.at and sent_at > ${shifted(work.now, -LOOK_BACK.time)}
        order by sent_at desc limit ${LOOK_BACK.messages}
      ) m
      where m.sender_id = n.sender and m.kind = 'text' order by m.sent_at
    ) as earlier
    from ${recordset(latest)} as n(id uuid, thread uuid, sender uuid, at timestamptz)`);
  const earlierOf = new Map(rows.map(({ id, earlier }) => [id, earlier]));

  for (const { id, senderId, text } of fresh) {
    const earlier = earlierOf.get(id) ?? [];
    if (earlier.length === 0 || !senderId) continue;
    const finding = checker.checkAcross([...earlier, text]);
    if (finding.rule)
      await fileFlags(work, { type: 'message', id }, senderId, [
        { field: 'text', text, surface: 'message', finding: { ...finding, rule: finding.rule } },
      ]);
  }
}
