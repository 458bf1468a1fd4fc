import { randomUUID } from 'node:crypto';
import type { Message } from '@alumni/contract';
import { type SQL, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { builtOnce, isAnyOfPlaceholder, prepared } from '../../platform/database/prepared';
import { isAnyOf, only, recordset } from '../../platform/database/queries';
import type { Db } from '../../platform/database/types';
import type { Work } from '../../platform/work';
import { inOrder, membersOf, threadBetween } from './membership';
import { type MessageRow, messages, type ThreadRow, threads } from './tables';
import { viewMessages } from './view';

type LockedThread = Pick<ThreadRow, 'id' | 'firstId' | 'secondId' | 'clock'>;

/** Threads by id, whose row locks this transaction holds. */
export type LockedThreads = Map<string, LockedThread>;

export type Draft = Pick<MessageRow, 'threadId' | 'senderId' | 'kind' | 'text'> &
  Partial<Pick<MessageRow, 'clientId' | 'attachmentId' | 'visitId' | 'entrySheetId'>>;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle's builder type can only be inferred.
const locking = (db: Db, which: SQL | undefined) =>
  db
    .select({ id: threads.id, firstId: threads.firstId, secondId: threads.secondId, clock: threads.clock })
    .from(threads)
    .where(which)
    .orderBy(threads.id)
    .for('no key update');

const lockingByIds = builtOnce((db) =>
  locking(db, isAnyOfPlaceholder(threads.id, 'ids')).prepare('lock_threads'),
);

/** Locks the threads that a condition chooses, or those with these ids. */
export async function lockThreads({ db }: Work, which: SQL | undefined | string[]): Promise<LockedThreads> {
  const rows = await (Array.isArray(which) ? lockingByIds(db).execute({ ids: which }) : locking(db, which));
  return new Map(rows.map((thread) => [thread.id, thread]));
}

function lockedThread(locked: LockedThreads, threadId: string): LockedThread {
  const thread = locked.get(threadId);
  if (!thread) throw new Error('A thread must be locked before it is written to.');
  return thread;
}

/** The thread's next stamp: now, unless that would not be later than the last. */
function tick(thread: LockedThread, now: Date): Date {
  thread.clock = new Date(Math.max(now.getTime(), thread.clock.getTime() + 1));
  return thread.clock;
}

async function announce(work: Work, locked: LockedThreads, rows: MessageRow[]): Promise<Message[]> {
  const viewed = await viewMessages(work.db, rows);
  for (const message of viewed) {
    const { id: messageId, threadId, changedAt } = message;
    const to = membersOf(lockedThread(locked, threadId));
    work.announce({
      kind: 'frame',
      to,
      frame: message.removed
        ? { type: 'removed', threadId, messageId, changedAt }
        : { type: 'message', message },
    });
  }
  return viewed;
}

const insertMessages = prepared<{ rows: string; threadIds: string[] }>(sql`
  with written as (
    insert into ${messages} (id, thread_id, sender_id, client_id, kind, text, attachment_id, visit_id, entry_sheet_id, sent_at, changed_at)
    select id, thread, sender, client, kind, text, attachment, visit, sheet, to_timestamp(ms / 1000), to_timestamp(ms / 1000)
    from json_to_recordset(${sql.placeholder('rows')}::text::json) as m(
      id uuid, thread uuid, sender uuid, client text, kind text, text text, attachment uuid, visit uuid, sheet uuid, ms float8)
    returning thread_id, sent_at
  )
  update ${threads} set clock = latest.at, last_message_at = latest.at
  from (select thread_id, max(sent_at) as at from written group by thread_id) latest
  where ${threads.id} = latest.thread_id and ${isAnyOfPlaceholder(threads.id, 'threadIds')}`);

/** The one way that messages are written. It applies no rule: what users send goes through `deliver`. */
export async function appendMessages(work: Work, locked: LockedThreads, drafts: Draft[]): Promise<Message[]> {
  if (drafts.length === 0) return [];
  const rows = drafts.map((draft): MessageRow => {
    const sentAt = tick(lockedThread(locked, draft.threadId), work.now);
    return {
      id: randomUUID(),
      threadId: draft.threadId,
      senderId: draft.senderId,
      clientId: draft.clientId ?? null,
      kind: draft.kind,
      text: draft.text,
      attachmentId: draft.attachmentId ?? null,
      visitId: draft.visitId ?? null,
      entrySheetId: draft.entrySheetId ?? null,
      removed: false,
      sentAt,
      changedAt: sentAt,
    };
  });
  // Nulls and dates would double what both sides spend on the JSON.
  const lean = rows.map((row) => ({
    id: row.id,
    thread: row.threadId,
    sender: row.senderId,
    client: row.clientId,
    kind: row.kind,
    text: row.text,
    attachment: row.attachmentId ?? undefined,
    visit: row.visitId ?? undefined,
    sheet: row.entrySheetId ?? undefined,
    ms: row.sentAt.getTime(),
  }));
  // The database writes them while the checker looks for split text.
  work.beforeCommit(insertMessages(work.db, { rows: JSON.stringify(lean), threadIds: [...locked.keys()] }));
  return announce(work, locked, rows);
}

/** Adds a line in the service's own words, such as "Visit accepted". */
export async function appendNotice(
  work: Work,
  threadId: string,
  causedBy: string | null,
  text: string,
): Promise<void> {
  const locked = await lockThreads(work, [threadId]);
  await appendMessages(work, locked, [{ threadId, senderId: causedBy, kind: 'notice', text }]);
}

/**
 * Changes messages and stamps each from its thread's clock, so that both members get it, live or on catching up.
 * With no change given, it resends cards whose visit or entry sheet has changed.
 */
export async function changeMessages(
  work: Work,
  which: SQL | undefined,
  change: PgUpdateSetSource<typeof messages> = {},
): Promise<void> {
  const { db, now } = work;
  const targets = await db
    .select({ id: messages.id, threadId: messages.threadId })
    .from(messages)
    .where(which)
    .orderBy(messages.sentAt);
  if (targets.length === 0) return;
  const locked = await lockThreads(work, [...new Set(targets.map(({ threadId }) => threadId))]);
  const stamps = targets.map(({ id, threadId }) => ({
    stamped: id,
    at: tick(lockedThread(locked, threadId), now),
  }));
  const rows = await db
    .update(messages)
    .set({ ...change, changedAt: sql`s.at` })
    .from(sql`${recordset(stamps)} as s(stamped uuid, at timestamptz)`)
    .where(sql`${messages.id} = s.stamped`)
    .returning();
  await db.execute(sql`update ${threads} set clock = c.clock
    from ${recordset([...locked.values()])} as c(id uuid, clock timestamptz)
    where ${threads.id} = c.id and ${isAnyOf(threads.id, [...locked.keys()])}`);
  await announce(work, locked, rows);
}

/** The pair's thread, locked, and made if they have none. Both users must be locked. */
export async function openThread(
  work: Work,
  one: string,
  other: string,
): Promise<{ threadId: string; locked: LockedThreads }> {
  const [firstId, secondId] = inOrder(one, other);
  const start = new Date(work.now.getTime() - 1);
  await work.db
    .insert(threads)
    .values({
      firstId,
      secondId,
      firstReadAt: start,
      secondReadAt: start,
      clock: start,
      lastMessageAt: start,
    })
    .onConflictDoNothing();
  const locked = await lockThreads(work, threadBetween(one, other));
  return { threadId: only([...locked.keys()]), locked };
}
