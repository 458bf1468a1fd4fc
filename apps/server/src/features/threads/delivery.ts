import { ApiError, type Message } from '@alumni/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { isAnyOfPlaceholder, plannedOnceGrown, prepared } from '../../platform/database/prepared';
import { isAnyOf, only } from '../../platform/database/queries';
import type { Work } from '../../platform/work';
import { type FileRow, files } from '../attachments/tables';
import { fileFlags } from '../safety/cases';
import { type Standing, standingColumns, writingBar } from './membership';
import { messages, threads } from './tables';
import { viewMessagesById } from './view';
import { appendMessages, type Draft, lockThreads } from './writing';

export type UserDraft = Draft & { senderId: string };

export interface Delivery {
  message: Message;
  /** The thread's clock before this delivery. Null if the client id had been sent before, and this is that message. */
  follows: Date | null;
}

type SendKey = Pick<Draft, 'threadId' | 'senderId' | 'clientId'>;

const keyOf = ({ threadId, senderId, clientId }: SendKey): string => `${threadId} ${senderId} ${clientId}`;

const sentByKeys = plannedOnceGrown('sent_by_keys', (db, name) => {
  // The limit makes it one probe of the index for each key, whatever the planner guesses of their number.
  const sent = db
    .select({ id: messages.id })
    .from(messages)
    .where(
      sql`(${messages.senderId}, ${messages.threadId}, ${messages.clientId}) = (k.sender, k.thread, k.client)`,
    )
    .limit(1)
    .as('sent');
  return db
    .select({ id: sent.id })
    .from(
      sql`json_to_recordset(${sql.placeholder('keys')}::text::json) as k(thread uuid, sender uuid, client text)`,
    )
    .crossJoinLateral(sent)
    .prepare(name);
});

/** The messages that these client ids have already made. */
export async function findSent({ db }: Work, drafts: SendKey[]): Promise<Message[]> {
  const keys = drafts
    .filter(({ clientId }) => clientId)
    .map(({ threadId, senderId, clientId }) => ({ thread: threadId, sender: senderId, client: clientId }));
  if (keys.length === 0) return [];
  const ids = (await sentByKeys(db).execute({ keys: JSON.stringify(keys) })).map(({ id }) => id);
  return ids.length > 0 ? viewMessagesById(db, ids) : [];
}

/** The uploads that these drafts name, of those that no message carries yet. */
async function findUnsentUploads({ db }: Work, drafts: Draft[]): Promise<FileRow[]> {
  const ids = drafts.flatMap(({ attachmentId }) => attachmentId ?? []);
  if (ids.length === 0) return [];
  const rows = await db
    .select({ file: files })
    .from(files)
    .leftJoin(messages, eq(messages.attachmentId, files.id))
    .where(and(isAnyOf(files.id, ids), isNull(messages.id)));
  return rows.map(({ file }) => file);
}

const standingOfThreads = prepared<{ ids: string[]; now: Date }, Standing & { id: string }>(sql`
  select id, ${sql.join(
    Object.entries(standingColumns(sql.placeholder('now'))).map(
      ([name, column]) => sql`${column} as ${sql.identifier(name)}`,
    ),
    sql`, `,
  )}
  from ${threads} where ${isAnyOfPlaceholder(threads.id, 'ids')}`);

/** Applies every rule of sending, and writes the drafts that keep them. Answers each draft, in order. */
export async function deliver(work: Work, drafts: UserDraft[]): Promise<(Delivery | ApiError)[]> {
  const ids = [...new Set(drafts.map(({ threadId }) => threadId))];
  // Sent together and run in this order, so that the reads see whatever committed while the lock waited.
  const [locked, standings, sent, uploads] = await Promise.all([
    lockThreads(work, ids),
    standingOfThreads(work.db, { ids, now: work.now }),
    findSent(work, drafts),
    findUnsentUploads(work, drafts),
  ]);
  const standingOf = new Map(standings.map((standing) => [standing.id, standing]));
  const sentBefore = new Map(sent.map((message) => [keyOf(message), message]));

  const accepted: UserDraft[] = [];
  const placeOf = new Map<string, number>();
  const placeOfUpload = new Map<FileRow, number>();
  const plans = drafts.map((draft): Delivery | ApiError | { place: number; follows: Date | null } => {
    const { threadId, senderId, attachmentId } = draft;
    const key = keyOf(draft);
    const earlier = sentBefore.get(key);
    if (earlier) return { message: earlier, follows: null };
    const twin = placeOf.get(key);
    if (twin !== undefined) return { place: twin, follows: null };

    const [thread, standing] = [locked.get(threadId), standingOf.get(threadId)];
    if (!thread || !standing) return new ApiError('not_found');
    const bar = writingBar(thread, standing, senderId);
    if (bar) return bar;
    if (attachmentId) {
      const upload = uploads.find(({ id }) => id === attachmentId);
      if (upload?.ownerId !== senderId || upload.threadId !== threadId || placeOfUpload.has(upload))
        return ApiError.atField(
          'invalid_input',
          'attachmentUrl',
          'This file can no longer be sent. Attach it again.',
        );
      placeOfUpload.set(upload, accepted.length);
    }
    if (draft.clientId) placeOf.set(key, accepted.length);
    return { place: accepted.push(draft) - 1, follows: thread.clock };
  });

  const written = await appendMessages(work, locked, accepted);
  for (const [{ ownerId, nameFlags }, place] of placeOfUpload)
    await fileFlags(work, { type: 'message', id: (written[place] as Message).id }, ownerId, nameFlags);
  return plans.map((plan) =>
    'place' in plan ? { message: written[plan.place] as Message, follows: plan.follows } : plan,
  );
}

export async function deliverOne(work: Work, draft: UserDraft): Promise<Message> {
  const outcome = only(await deliver(work, [draft]));
  if (outcome instanceof ApiError) throw outcome;
  return outcome.message;
}
