import { ApiError, type Message } from '@alumni/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { isAnyOf, only, recordset } from '../../platform/database/queries';
import type { Work } from '../../platform/work';
import { type FileRow, files } from '../attachments/tables';
import { fileFlags } from '../safety/cases';
import { standingColumns, writingBar } from './membership';
import { messages, threads } from './tables';
import { viewMessages } from './view';
import { appendMessages, type Draft, lockThreads } from './writing';

export type UserDraft = Draft & { senderId: string };

export interface Delivery {
  message: Message;
  /** False if its client id had been sent before, and this is that first message. */
  isNew: boolean;
}

type SendKey = Pick<Draft, 'threadId' | 'senderId' | 'clientId'>;

const keyOf = ({ threadId, senderId, clientId }: SendKey): string => `${threadId} ${senderId} ${clientId}`;

/** The messages that these client ids have already made. */
export async function findSent({ db }: Work, drafts: SendKey[]): Promise<Message[]> {
  const keys = drafts
    .filter(({ clientId }) => clientId)
    .map(({ threadId, senderId, clientId }) => ({ thread: threadId, sender: senderId, client: clientId }));
  if (keys.length === 0) return [];
  const rows = await db
    .select({ message: messages })
    .from(messages)
    .innerJoin(
      sql`${recordset(keys)} as k(thread uuid, sender uuid, client text)`,
      sql`(${messages.senderId}, ${messages.threadId}, ${messages.clientId}) = (k.sender, k.thread, k.client)`,
    );
  return viewMessages(
    db,
    rows.map(({ message }) => message),
  );
}

/** Uploads that no message carries yet, by "file owner thread". */
async function findUnsentUploads({ db }: Work, drafts: Draft[]): Promise<Map<string, FileRow>> {
  const ids = drafts.flatMap(({ attachmentId }) => attachmentId ?? []);
  if (ids.length === 0) return new Map();
  const rows = await db
    .select({ file: files })
    .from(files)
    .leftJoin(messages, eq(messages.attachmentId, files.id))
    .where(and(isAnyOf(files.id, ids), isNull(messages.id)));
  return new Map(rows.map(({ file }) => [`${file.id} ${file.ownerId} ${file.threadId}`, file]));
}

/** Applies every rule of sending, and writes the drafts that keep them. Answers each draft, in order. */
export async function deliver(work: Work, drafts: UserDraft[]): Promise<(Delivery | ApiError)[]> {
  const inBatch = isAnyOf(threads.id, [...new Set(drafts.map(({ threadId }) => threadId))]);
  const locked = await lockThreads(work, inBatch);
  // Read after the lock, in a statement of its own, to see a block that committed while we waited.
  const standings = await work.db
    .select({ id: threads.id, ...standingColumns(work.now) })
    .from(threads)
    .where(inBatch);
  const standingOf = new Map(standings.map((standing) => [standing.id, standing]));
  const sentBefore = new Map((await findSent(work, drafts)).map((message) => [keyOf(message), message]));
  const uploads = await findUnsentUploads(work, drafts);

  const fileOf = new Map([...uploads.values()].map((file) => [file.id, file]));

  const accepted: UserDraft[] = [];
  const placeOf = new Map<string, number>();
  const plans = drafts.map((draft): Delivery | ApiError | { place: number; isNew: boolean } => {
    const earlier = sentBefore.get(keyOf(draft));
    if (earlier) return { message: earlier, isNew: false };
    const twin = placeOf.get(keyOf(draft));
    if (twin !== undefined) return { place: twin, isNew: false };

    const [thread, standing] = [locked.get(draft.threadId), standingOf.get(draft.threadId)];
    const bar = thread && standing ? writingBar(thread, standing, draft.senderId) : new ApiError('not_found');
    if (bar) return bar;
    if (draft.attachmentId && !uploads.delete(`${draft.attachmentId} ${draft.senderId} ${draft.threadId}`)) {
      return ApiError.atField(
        'invalid_input',
        'attachmentUrl',
        'This file can no longer be sent. Attach it again.',
      );
    }
    if (draft.clientId) placeOf.set(keyOf(draft), accepted.length);
    return { place: accepted.push(draft) - 1, isNew: true };
  });

  const written = await appendMessages(work, locked, accepted);
  for (const [place, { attachmentId, senderId }] of accepted.entries()) {
    const flags = attachmentId ? fileOf.get(attachmentId)?.nameFlags : undefined;
    if (flags)
      await fileFlags(work, { type: 'message', id: (written[place] as Message).id }, senderId, flags);
  }
  return plans.map((plan) =>
    'place' in plan ? { message: written[plan.place] as Message, isNew: plan.isNew } : plan,
  );
}

export async function deliverOne(work: Work, draft: UserDraft): Promise<Message> {
  const outcome = only(await deliver(work, [draft]));
  if (outcome instanceof ApiError) throw outcome;
  return outcome.message;
}
