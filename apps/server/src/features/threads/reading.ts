import type { MessagePage, messageQuery, Thread } from '@alumni/contract';
import { and, asc, desc, eq, gt, lt, lte, type SQL, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Reading, Work } from '../../platform/work';
import { profiles } from '../profiles/tables';
import { personOf } from '../profiles/view';
import { findThread, hasMember, membersOf, standingColumns, stateFor } from './membership';
import { messages, threads } from './tables';
import { viewMessages } from './view';

const MOST_UNREAD = 100;

function readAtOf(userId: string): SQL {
  return sql`case when ${threads.firstId} = ${userId} then ${threads.firstReadAt} else ${threads.secondReadAt} end`;
}

export function unreadCount(userId: string): SQL<number> {
  const unread = sql`select from ${messages} m
    where m.thread_id = ${threads.id} and m.sent_at > ${readAtOf(userId)} and m.sender_id is distinct from ${userId} limit ${MOST_UNREAD}`;
  return sql<number>`case when ${sql`${threads.lastMessageAt} > ${readAtOf(userId)}`} then (select count(*)::int from (${unread}) unread) else 0 end`;
}

export interface ThreadChoice {
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
}

export async function loadThreads(
  { db, now }: Reading,
  userId: string,
  choice: ThreadChoice,
): Promise<Thread[]> {
  // Chosen first, so that only a page of threads is joined and counted.
  const chosen = db
    .select({ id: threads.id })
    .from(threads)
    .where(and(hasMember(userId), choice.where))
    .orderBy(...choice.orderBy)
    .limit(choice.limit);
  const rows = await db
    .select({
      thread: threads,
      other: profiles,
      last: messages,
      unread: unreadCount(userId),
      ...standingColumns(now),
    })
    .from(threads)
    .leftJoin(
      profiles,
      eq(
        profiles.userId,
        sql`case when ${threads.firstId} = ${userId} then ${threads.secondId} else ${threads.firstId} end`,
      ),
    )
    .leftJoin(messages, and(eq(messages.threadId, threads.id), eq(messages.sentAt, threads.lastMessageAt)))
    .where(sql`${threads.id} = any(array${chosen})`)
    .orderBy(...choice.orderBy);
  const lastMessages = await viewMessages(
    db,
    rows.flatMap(({ last }) => last ?? []),
  );

  return rows.map(({ thread, other, unread, ...standing }) => ({
    id: thread.id,
    channelName: `thread:${thread.id}`,
    memberIds: membersOf(thread),
    other: other && personOf(other),
    state: stateFor(thread, standing, userId),
    lastMessage: lastMessages.find(({ threadId }) => threadId === thread.id) ?? null,
    lastMessageAt: thread.lastMessageAt.toISOString(),
    unread,
  }));
}

export async function loadMessages(
  reading: Reading,
  threadId: string,
  userId: string,
  query: z.output<typeof messageQuery>,
): Promise<MessagePage> {
  const { before, after, limit } = query;
  // Read first: whatever is stamped later is left for the next catch-up, so none can fall between.
  const { clock } = await findThread(reading, threadId, userId);
  const window = after
    ? and(gt(messages.changedAt, new Date(after)), lte(messages.changedAt, clock))
    : before
      ? lt(messages.sentAt, new Date(before))
      : undefined;
  const rows = await reading.db
    .select()
    .from(messages)
    .where(and(eq(messages.threadId, threadId), window))
    .orderBy(after ? asc(messages.changedAt) : desc(messages.sentAt))
    .limit(limit + 1);

  const page = rows.slice(0, limit);
  const hasMore = rows.length > limit;
  const syncedTo = (after && hasMore ? page.at(-1)?.changedAt : undefined) ?? clock;
  page.sort((a, b) => a.sentAt.getTime() - b.sentAt.getTime());
  return { items: await viewMessages(reading.db, page), hasMore, syncedTo: syncedTo.toISOString() };
}

export async function markRead(work: Work, threadId: string, userId: string, upTo: Date): Promise<void> {
  const thread = await findThread(work, threadId, userId);
  const side = thread.firstId === userId ? 'firstReadAt' : 'secondReadAt';
  const readAt = upTo < thread.clock ? upTo : thread.clock;
  await work.db
    .update(threads)
    .set({ [side]: readAt })
    .where(and(eq(threads.id, threadId), lt(threads[side], readAt)));
}
