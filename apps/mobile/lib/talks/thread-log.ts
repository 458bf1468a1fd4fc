import type { Message, MessagePage, ServerFrame } from '@alumni/contract';

/**
 * The part of a thread that this device holds: its newest messages, oldest first.
 * Instants all have one ISO form, so they compare as text.
 */
export interface ThreadLog {
  messages: readonly Message[];
  hasEarlier: boolean;
  /** Everything up to here is known. Only the server's pages move it, since live frames can skip. */
  syncedTo: string;
}

export type ThreadFrame = Extract<ServerFrame, { type: 'message' | 'removed' }>;

export function threadIdOf(frame: ThreadFrame): string {
  return frame.type === 'message' ? frame.message.threadId : frame.threadId;
}

export function logOf({ items, hasMore, syncedTo }: MessagePage): ThreadLog {
  return { messages: items, hasEarlier: hasMore, syncedTo };
}

function upsert(messages: readonly Message[], incoming: readonly Message[]): readonly Message[] {
  const byId = new Map(messages.map((message) => [message.id, message]));
  const news = incoming.filter(({ id, changedAt }) => changedAt > (byId.get(id)?.changedAt ?? ''));
  if (news.length === 0) return messages;
  for (const message of news) byId.set(message.id, message);
  return [...byId.values()].sort((a, b) => (a.sentAt < b.sentAt ? -1 : 1));
}

/** A change to a message before the window is let go: showing it would hide the gap between them. */
function withMessages(log: ThreadLog, incoming: readonly Message[]): ThreadLog {
  const floor = (log.hasEarlier && log.messages[0]?.sentAt) || '';
  const inWindow = incoming.filter((message) => message.sentAt >= floor);
  const messages = upsert(log.messages, inWindow);
  return messages === log.messages ? log : { ...log, messages };
}

export function withChanges(log: ThreadLog, page: MessagePage): ThreadLog {
  const merged = withMessages(log, page.items);
  return page.syncedTo === log.syncedTo ? merged : { ...merged, syncedTo: page.syncedTo };
}

export function withEarlier(log: ThreadLog, page: MessagePage): ThreadLog {
  return { ...log, messages: upsert(log.messages, page.items), hasEarlier: page.hasMore };
}

const NO_CONTENT = { text: '', attachmentUrl: null, attachment: null, visit: null, entrySheet: null };

export function withFrame(log: ThreadLog, frame: ThreadFrame): ThreadLog {
  if (frame.type === 'message') return withMessages(log, [frame.message]);
  const known = log.messages.find((message) => message.id === frame.messageId);
  if (!known) return log;
  return withMessages(log, [{ ...known, ...NO_CONTENT, removed: true, changedAt: frame.changedAt }]);
}

export function newest(log: ThreadLog, count: number): ThreadLog {
  if (log.messages.length <= count) return log;
  return { ...log, messages: log.messages.slice(-count), hasEarlier: true };
}
