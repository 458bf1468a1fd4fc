import type { Inbox, MessageKind, ServerFrame, VerifyStatus, Visit } from '@alumni/contract';

/** A notification. It may show on a locked screen, so it names no person or place and quotes nothing. */
export interface Alert {
  /** A later alert with the same id replaces the earlier. */
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

export interface Reminder extends Alert {
  at: number;
}

export interface Notifier {
  /** Asks for permission if it can. Resolves to this device's address, or null if it may not be notified. */
  register(): Promise<string | null>;
  /** Hears the path of each notification that the user opens, until the returned function is called. */
  onReceive(handler: (path: string) => void): () => void;
  show(alert: Alert): Promise<void>;
  /** Replaces every reminder. */
  remind(reminders: readonly Reminder[]): Promise<void>;
  /** Takes back everything shown or scheduled. */
  clear(): Promise<void>;
}

const REMINDER_LEAD_MS = 60 * 60_000;
/** iOS keeps only 64 scheduled notifications. */
const MOST_REMINDERS = 60;

const MESSAGE_TITLES: Record<Exclude<MessageKind, 'notice'>, string> = {
  text: 'New message',
  visit: 'Visit proposed',
  entry_sheet: 'Entry sheet to correct',
  correction: 'Entry sheet returned',
};

const NEW_REQUEST = {
  id: 'requests',
  title: 'New talk request',
  body: 'Someone would like to talk.',
  path: '/talks',
};
const NEW_MESSAGES = { id: 'messages', title: 'New message', body: 'Open Talks to read it.', path: '/talks' };
const NEW_OFFER = { id: 'offers', title: 'New offer', body: 'Open Offers to read it.', path: '/offers' };

function inThread(threadId: string, title: string): Alert {
  return { id: threadId, title, body: 'Tap to open the talk.', path: `/threads/${threadId}` };
}

export function alertForFrame(frame: ServerFrame, userId: string): Alert | null {
  if (frame.type === 'message') {
    const { threadId, senderId, kind, text, sentAt, changedAt } = frame.message;
    if (senderId === userId || sentAt !== changedAt) return null;
    // A notice is in the service's own words, such as "Visit accepted" or "Scout accepted".
    return inThread(threadId, kind === 'notice' ? text : MESSAGE_TITLES[kind]);
  }
  if (frame.type !== 'request_state') return null;
  if (frame.state === 'pending' && frame.toId === userId) return NEW_REQUEST;
  return frame.state === 'accepted' && frame.fromId === userId && frame.threadId
    ? inThread(frame.threadId, 'Your request was accepted')
    : null;
}

/** What polling found. An open socket has already told of requests and messages, but never tells of offers. */
export function alertsForInbox(before: Inbox, after: Inbox, socketIsLive: boolean): Alert[] {
  const rose = (count: keyof Inbox): boolean => after[count] > before[count];
  return [
    ...(rose('pendingRequests') && !socketIsLive ? [NEW_REQUEST] : []),
    ...(rose('unreadMessages') && !socketIsLive ? [NEW_MESSAGES] : []),
    ...(rose('openOffers') ? [NEW_OFFER] : []),
  ];
}

export function alertsForVerification(before: VerifyStatus, after: VerifyStatus): Alert[] {
  if (before === after || (after !== 'approved' && after !== 'rejected')) return [];
  const title = 'Your documents were reviewed';
  return [{ id: 'verification', title, body: 'Tap to see the result.', path: '/verification' }];
}

export function remindersFor(visits: readonly Visit[], now: number): Reminder[] {
  return visits
    .map((visit) => ({
      ...inThread(visit.threadId, 'Your visit starts in an hour'),
      id: `visit-${visit.id}`,
      at: Date.parse(visit.start) - REMINDER_LEAD_MS,
    }))
    .filter(({ at }) => at > now)
    .slice(0, MOST_REMINDERS);
}
