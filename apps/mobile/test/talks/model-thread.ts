import { LIMITS, type Message, type MessagePage, type ServerFrame } from '@alumni/contract';
import type { KeyValueStorage } from '../../lib/talks/saved-talks';
import type { PageRequest } from '../../lib/talks/thread-sync';

export const ME = 'me';
export const THEM = 'them';
export const THREAD = 'thread';

export function memoryStorage(): KeyValueStorage & { entries: Map<string, string> } {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
  };
}

/** One thread as the contract describes it, for tests that decide when each page and frame arrives. */
export class ModelThread {
  readonly messages: Message[] = [];
  private clock = Date.UTC(2027, 0, 1);

  private stamp() {
    return new Date(++this.clock).toISOString();
  }

  post(text: string, senderId = THEM, clientId: string | null = null): ServerFrame {
    const earlier = clientId && this.messages.find((message) => message.clientId === clientId);
    if (earlier) return { type: 'message', message: earlier };
    const sentAt = this.stamp();
    const message: Message = {
      ...{ id: `m${this.messages.length}`, threadId: THREAD, senderId, clientId, kind: 'text', text },
      ...{ attachmentUrl: null, attachment: null, visit: null, entrySheet: null },
      ...{ sentAt, changedAt: sentAt, removed: false, withdrawn: false },
    };
    this.messages.push(message);
    return { type: 'message', message };
  }

  fill(count: number): ServerFrame[] {
    return Array.from({ length: count }, () => this.post(`line ${this.messages.length}`));
  }

  /** Removes a message, or puts a removed one back. */
  toggle(index: number): ServerFrame {
    const old = this.messages[index] as Message;
    const changedAt = this.stamp();
    const message = { ...old, changedAt, removed: !old.removed, text: old.removed ? 'restored' : '' };
    this.messages[index] = message;
    return message.removed
      ? { type: 'removed', threadId: THREAD, messageId: old.id, changedAt }
      : { type: 'message', message };
  }

  page({ before, after, limit = LIMITS.messagePageSize }: PageRequest): MessagePage {
    const now = new Date(this.clock).toISOString();
    if (!after) {
      const older = this.messages.filter((message) => !before || message.sentAt < before);
      return { items: older.slice(-limit), hasMore: older.length > limit, syncedTo: now };
    }
    const changed = this.messages
      .filter((message) => message.changedAt > after)
      .sort((a, b) => (a.changedAt < b.changedAt ? -1 : 1));
    const items = changed.slice(0, limit);
    return { items, hasMore: changed.length > limit, syncedTo: items.at(-1)?.changedAt ?? after };
  }
}
