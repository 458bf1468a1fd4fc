import { ApiError, type ApiClient, type Message, type Routes, type ServerFrame } from '@alumni/contract';
import {
  LiveSocket,
  retryDelay,
  TIMING,
  type SocketFactory,
  type SocketStatus,
  type SocketTiming,
} from './live-socket';
import { Outbox } from './outbox';
import { SavedTalks, type KeyValueStorage } from './saved-talks';
import { canSend, createTalkStore, editDraft, EMPTY_DRAFT, type Draft } from './talk-store';
import { threadIdOf } from './thread-log';
import { ThreadSync } from './thread-sync';

export interface TalkClientOptions {
  userId: string;
  api: ApiClient<Routes>;
  openSocket: SocketFactory;
  storage: KeyValueStorage;
  newClientId: () => string;
  timing?: Partial<SocketTiming>;
}

/** One signed-in user's chat: the socket, each thread's messages, drafts and the outbox. It needs no React. */
export class TalkClient {
  readonly store = createTalkStore();
  private readonly timing: SocketTiming;
  private readonly socket: LiveSocket;
  private readonly outbox: Outbox;
  private readonly saved: SavedTalks;
  private readonly restored: Promise<void>;
  private readonly threads = new Map<string, ThreadSync>();
  private readonly retries = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly listeners = new Set<(frame: ServerFrame) => void>();
  /** Holds a thread once for each screen that shows it. */
  private readonly watched: string[] = [];
  private running = false;

  constructor(private readonly options: TalkClientOptions) {
    this.timing = { ...TIMING, ...options.timing };
    this.socket = new LiveSocket(options.openSocket, this.timing, {
      onFrame: (frame) => this.hear(frame),
      onStatus: (status) => this.socketChanged(status),
    });
    this.outbox = new Outbox({
      store: this.store,
      userId: options.userId,
      timeoutMs: this.timing.answerMs,
      transmit: (frame) => this.socket.send(frame),
      onTimeout: () => this.socket.probe(),
    });
    this.saved = new SavedTalks(options.storage, this.store, options.userId);
    this.restored = this.saved.restore();
  }

  /** Connects: at the start, on returning to the front, and when the network comes back. */
  async resume(): Promise<void> {
    this.running = true;
    await this.restored;
    if (this.running) this.socket.resume();
  }

  pause(): void {
    this.running = false;
    this.socket.pause();
    this.saved.flush();
  }

  /** Ends this client for good. It writes nothing afterwards, so what is saved can be erased. */
  stop(): void {
    this.saved.close();
    this.pause();
    this.outbox.stop();
  }

  onFrame(listener: (frame: ServerFrame) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Loads a thread and keeps it current. Returns the function that ends this. */
  watch(threadId: string): () => void {
    this.watched.push(threadId);
    if (!canSend(this.store.getState(), threadId)) void this.catchUp(threadId);
    return () => {
      this.watched.splice(this.watched.indexOf(threadId), 1);
      if (!this.watched.includes(threadId)) void this.thread(threadId).trim();
    };
  }

  /** Fetches what a thread has missed. While it is watched, a passing failure is retried with backoff. */
  async catchUp(threadId: string, failures = 0): Promise<void> {
    await this.restored;
    await this.thread(threadId).catchUp();
    this.outbox.flush();
    clearTimeout(this.retries.get(threadId));
    const { socket, progress } = this.store.getState();
    const error = progress[threadId]?.error;
    if (
      socket === 'live' &&
      error instanceof ApiError &&
      error.retryable &&
      this.watched.includes(threadId)
    ) {
      const again = (): void => void this.catchUp(threadId, failures + 1);
      this.retries.set(threadId, setTimeout(again, retryDelay(failures, this.timing)));
    }
  }

  loadEarlier(threadId: string): Promise<void> {
    return this.thread(threadId).loadEarlier();
  }

  editDraft(threadId: string, change: Partial<Draft>): void {
    editDraft(this.store, threadId, change);
  }

  /** Moves the draft to the outbox. Until the thread has caught up it stays, and this returns false. */
  sendDraft(threadId: string): boolean {
    const state = this.store.getState();
    const { text, attachment } = state.drafts[threadId] ?? EMPTY_DRAFT;
    if (!canSend(state, threadId) || (!text && !attachment)) return false;
    this.editDraft(threadId, EMPTY_DRAFT);
    this.outbox.add({ clientId: this.options.newClientId(), threadId, text: text.trim(), attachment });
    return true;
  }

  retry(clientId: string): void {
    this.outbox.retry(clientId);
  }

  discard(clientId: string): void {
    this.outbox.discard(clientId);
  }

  private hear(frame: ServerFrame): void {
    if (frame.type === 'message' || frame.type === 'removed') {
      const threadId = threadIdOf(frame);
      if (this.threads.has(threadId) || threadId in this.store.getState().logs)
        this.thread(threadId).hear(frame);
    }
    if (frame.type === 'message') this.outbox.settle([frame.message]);
    if (frame.type === 'error') this.outbox.refuse(frame);
    // An erased account changes many messages at once, with no frame for each.
    if (frame.type === 'ready' || (frame.type === 'changed' && frame.topic === 'threads'))
      void this.catchUpAll();
    for (const listener of this.listeners) listener(frame);
  }

  /** Open threads first. Then the saved ones in turn, so that removed text leaves this device too. */
  private async catchUpAll(): Promise<void> {
    await Promise.all(this.watched.map((threadId) => this.catchUp(threadId)));
    const { logs, outbox } = this.store.getState();
    for (const threadId of new Set([...outbox.map((item) => item.threadId), ...Object.keys(logs)])) {
      if (this.store.getState().socket !== 'live') return;
      if (!this.watched.includes(threadId)) await this.catchUp(threadId);
    }
  }

  private socketChanged(socket: SocketStatus): void {
    for (const timer of this.retries.values()) clearTimeout(timer);
    for (const thread of this.threads.values()) thread.interrupt();
    this.outbox.interrupt();
    this.store.setState({ socket });
  }

  private thread(threadId: string): ThreadSync {
    const thread =
      this.threads.get(threadId) ??
      new ThreadSync({
        threadId,
        store: this.store,
        fetchPage: (query) => this.options.api('listMessages', { params: { id: threadId }, query }),
        onMessages: (messages: readonly Message[]) => this.outbox.settle(messages),
      });
    this.threads.set(threadId, thread);
    return thread;
  }
}
