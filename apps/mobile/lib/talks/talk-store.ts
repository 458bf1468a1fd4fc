import type { Attachment } from '@alumni/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SocketStatus } from './live-socket';
import type { ThreadLog } from './thread-log';

export interface Draft {
  text: string;
  /** Already uploaded, and waiting to be sent with the text. */
  attachment: Attachment | null;
  /** Why the last attempt to send it was refused. */
  refusal: string | null;
}

export const EMPTY_DRAFT: Draft = { text: '', attachment: null, refusal: null };

/** A message that the server has not acknowledged. */
export interface Outgoing {
  clientId: string;
  threadId: string;
  text: string;
  attachment: Attachment | null;
  failed: boolean;
}

export interface ThreadProgress {
  /** Nothing was missed since the socket opened, so sending is allowed. */
  caughtUp?: boolean;
  error?: Error | null;
  earlier?: 'loading' | 'failed' | null;
}

type ByThread<T> = Readonly<Record<string, T>>;

export interface TalkState {
  socket: SocketStatus;
  logs: ByThread<ThreadLog>;
  progress: ByThread<ThreadProgress>;
  drafts: ByThread<Draft>;
  /** In the order written. */
  outbox: readonly Outgoing[];
}

export type TalkStore = StoreApi<TalkState>;

export function createTalkStore(): TalkStore {
  return createStore<TalkState>(() => ({ socket: 'paused', logs: {}, progress: {}, drafts: {}, outbox: [] }));
}

export function without<T>(record: ByThread<T>, threadId: string): ByThread<T> {
  return Object.fromEntries(Object.entries(record).filter(([id]) => id !== threadId));
}

export function canSend(state: TalkState, threadId: string): boolean {
  return state.socket === 'live' && state.progress[threadId]?.caughtUp === true;
}

export function editDraft(store: TalkStore, threadId: string, change: Partial<Draft>): void {
  const { drafts } = store.getState();
  const draft = { ...EMPTY_DRAFT, ...drafts[threadId], ...change };
  const isEmpty = !draft.text && !draft.attachment && !draft.refusal;
  store.setState({ drafts: isEmpty ? without(drafts, threadId) : { ...drafts, [threadId]: draft } });
}
