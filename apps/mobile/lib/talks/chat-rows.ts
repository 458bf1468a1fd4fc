import { WITHDRAWN_USER, type Message, type MessageKind } from '@alumni/contract';
import type { Outgoing } from './talk-store';

export type ChatRow = { key: string } & (
  | { type: 'day'; instant: string }
  | { type: 'message'; message: Message }
  | { type: 'outgoing'; outgoing: Outgoing }
);

const dayOf = (instant: string): string => new Date(instant).toDateString();

/** A thread's rows, newest first. A sent message keeps the key that it had in the outbox. */
export function chatRows(
  messages: readonly Message[],
  outbox: readonly Outgoing[],
  userId: string,
): ChatRow[] {
  const rows = new Map<string, ChatRow>();
  for (const message of messages) {
    const day = dayOf(message.sentAt);
    const key = (message.senderId === userId && message.clientId) || message.id;
    if (!rows.has(day)) rows.set(day, { key: day, type: 'day', instant: message.sentAt });
    rows.set(key, { key, type: 'message', message });
  }
  for (const outgoing of outbox) {
    const key = outgoing.clientId;
    if (!rows.has(key)) rows.set(key, { key, type: 'outgoing', outgoing });
  }
  return [...rows.values()].reverse();
}

/** What stands in place of a message whose content is gone, or null if it is still there. */
export function absenceOf(message: Message): string | null {
  return message.withdrawn ? WITHDRAWN_USER : message.removed ? 'Removed' : null;
}

const CARD_PREVIEWS: Partial<Record<MessageKind, string>> = {
  visit: 'Visit proposal',
  entry_sheet: 'Entry sheet for correction',
  correction: 'Corrected entry sheet',
};

/** One line for the list of talks. */
export function previewOf(message: Message, userId: string): string {
  const absence = absenceOf(message);
  if (absence) return absence;
  const text = message.text.slice(0, 200).replace(/\s+/g, ' ').trim();
  const content = CARD_PREVIEWS[message.kind] ?? (text || (message.attachment?.name ?? ''));
  return message.senderId === userId && message.kind !== 'notice' ? `You: ${content}` : content;
}
