import { z } from 'zod';
import { byId, clientId, done, instant, instantInput, pageOf, pageQuery, pageSize } from '../core/fields';
import { LIMITS } from '../core/limits';
import type { RouteTable } from '../core/route';
import { exempt, isBlank, userText } from '../core/text';
import { personSchema } from './profiles';
import { visitSchema } from './visits';

export const attachmentUrl = exempt(
  'an id',
  z
    .string('Attach a file.')
    .regex(
      /^\/api\/files\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/,
      'Upload the file first, then attach it.',
    ),
);

export const attachmentName = z.object({
  file: userText('file_name', { label: 'the file’s name', max: LIMITS.fileName, singleLine: true })
    // Whoever opens the file saves it under this name.
    .overwrite((name) => name.replace(/[/\\]/g, '_')),
});

export const attachmentSchema = z.object({
  /** Fetch it with the bearer header. */
  url: z.string(),
  name: z.string(),
  mediaType: z.string(),
  bytes: z.int(),
  width: z.int().nullable(),
  height: z.int().nullable(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const ENTRY_SHEET_STATES = ['requested', 'returned'] as const;

/**
 * `visit` and `entry_sheet` are live cards; `correction` is a returned entry sheet;
 * `notice` is a line that the service wrote, such as "Visit accepted".
 */
export const MESSAGE_KINDS = ['text', 'visit', 'entry_sheet', 'correction', 'notice'] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

export const messageSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  senderId: z.string().nullable(),
  clientId: z.string().nullable(),
  kind: z.enum(MESSAGE_KINDS),
  text: z.string(),
  attachmentUrl: z.string().nullable(),
  attachment: attachmentSchema.nullable(),
  visit: visitSchema.nullable(),
  entrySheet: z.object({ id: z.string(), state: z.enum(ENTRY_SHEET_STATES) }).nullable(),
  /** Strictly increases within a thread. */
  sentAt: instant,
  /** From the same clock as `sentAt`. Of two copies of a message, the later one holds. */
  changedAt: instant,
  /** Taken down by a moderator: it has no content and reads "Removed". */
  removed: z.boolean(),
  /** Its sender deleted their account: it has no content and reads "Withdrawn user". */
  withdrawn: z.boolean(),
});
export type Message = z.infer<typeof messageSchema>;

/** A message or a correction needs text, a file or both. */
export function hasContent(draft: { text: string; attachmentUrl?: string | null }): boolean {
  return !isBlank(draft.text) || Boolean(draft.attachmentUrl);
}

export const messageInput = z
  .object({
    text: userText('message', { label: 'your message', max: LIMITS.message, optional: true }).default(''),
    attachmentUrl: attachmentUrl.nullish(),
    clientId,
  })
  .refine(hasContent, { path: ['text'], error: 'Write a message or attach a file.' });
export type MessageInput = z.output<typeof messageInput>;

export const threadSchema = z.object({
  id: z.string(),
  channelName: z.string(),
  memberIds: z.array(z.string()),
  /** Null once they have deleted their account. */
  other: personSchema.nullable(),
  /** Only an open thread takes messages. Someone who was blocked sees `unavailable`, as for any other cause. */
  state: z.enum(['open', 'blocked_by_you', 'not_verified', 'unavailable', 'withdrawn']),
  lastMessage: messageSchema.nullable(),
  lastMessageAt: instant,
  /** Counts up to 100. */
  unread: z.int(),
});
export type Thread = z.infer<typeof threadSchema>;

export const messagePageSchema = z.object({
  items: z.array(messageSchema),
  hasMore: z.boolean(),
  /** The `after` for the next catch-up. Ignore it on a page fetched with `before`. */
  syncedTo: instant,
});
export type MessagePage = z.infer<typeof messagePageSchema>;

export const messageQuery = z
  .object({
    before: instantInput.optional(),
    after: instantInput.optional(),
    limit: pageSize.default(LIMITS.messagePageSize),
  })
  .refine((query) => !(query.before && query.after), 'Give "before" or "after", not both.');

export const inboxSchema = z.object({
  unreadMessages: z.int(),
  pendingRequests: z.int(),
  openOffers: z.int(),
});
export type Inbox = z.infer<typeof inboxSchema>;

export const threadRoutes = {
  getInbox: {
    method: 'GET',
    path: '/api/inbox',
    summary: 'Counts of what awaits the user',
    response: inboxSchema,
  },
  listThreads: {
    method: 'GET',
    path: '/api/threads',
    summary: 'Threads, latest message first',
    query: pageQuery,
    response: pageOf(threadSchema),
  },
  getThread: {
    method: 'GET',
    path: '/api/threads/:id',
    summary: 'One thread',
    params: byId,
    response: threadSchema,
  },
  listMessages: {
    method: 'GET',
    path: '/api/threads/:id/messages',
    summary:
      'The latest messages, those sent before a time, or those sent or changed after one; oldest first',
    params: byId,
    query: messageQuery,
    response: messagePageSchema,
  },
  sendMessage: {
    method: 'POST',
    path: '/api/threads/:id/messages',
    access: 'participant',
    summary: 'Send a message without the socket',
    params: byId,
    body: messageInput,
    response: messageSchema,
  },
  markRead: {
    method: 'POST',
    path: '/api/threads/:id/read',
    summary: 'Mark messages read up to a sentAt',
    params: byId,
    body: z.object({ upTo: instantInput }),
    response: done,
  },
  uploadAttachment: {
    method: 'POST',
    path: '/api/threads/:id/attachments',
    access: 'participant',
    summary: 'Upload an image or PDF, to attach by its url within a day',
    params: byId,
    multipart: { files: ['file'] },
    response: attachmentSchema,
  },
  getFile: {
    method: 'GET',
    path: '/api/files/:id',
    summary: 'An attachment, for the members of its thread',
    params: byId,
    response: 'file',
  },
} as const satisfies RouteTable;
