import { ApiError, type ClientFrame, type Message, type ServerFrame } from '@alumni/contract';
import { canSend, editDraft, EMPTY_DRAFT, type Outgoing, type TalkStore } from './talk-store';

interface Options {
  store: TalkStore;
  userId: string;
  timeoutMs: number;
  transmit: (frame: ClientFrame) => void;
  onTimeout: () => void;
}

interface Attempt {
  clientId: string;
  timer: ReturnType<typeof setTimeout>;
  transmitted: boolean;
}

/**
 * Sends each thread's messages one at a time, so that none overtakes another.
 * A message keeps its client id through every retry, and the server stores it once.
 */
export class Outbox {
  private readonly attempts = new Map<string, Attempt>();

  constructor(private readonly options: Options) {}

  add(message: Omit<Outgoing, 'failed'>): void {
    this.set([...this.waiting, { ...message, failed: false }]);
  }

  /** Tries a failed message again, after the failed ones that were written before it. */
  retry(clientId: string): void {
    const position = this.waiting.findIndex((item) => item.clientId === clientId);
    const threadId = this.waiting[position]?.threadId;
    this.set(
      this.waiting.map((item, index) =>
        index <= position && item.threadId === threadId ? { ...item, failed: false } : item,
      ),
    );
  }

  discard(clientId: string): void {
    this.set(this.waiting.filter((item) => item.clientId !== clientId));
  }

  /** Drops what the server turns out to have, whether a live frame or a page brought the news. */
  settle(messages: readonly Message[]): void {
    const own = messages.filter((message) => message.senderId === this.options.userId);
    const stored = new Set(own.map((message) => message.clientId));
    const left = this.waiting.filter((item) => !stored.has(item.clientId));
    if (left.length < this.waiting.length) this.set(left);
  }

  /** A refused message goes back to the composer, ahead of anything typed since. */
  refuse(frame: Extract<ServerFrame, { type: 'error' }>): void {
    const item = this.waiting.find(({ clientId }) => clientId === frame.clientId);
    if (!item) return;
    const draft = this.options.store.getState().drafts[item.threadId] ?? EMPTY_DRAFT;
    if (new ApiError(frame.code).retryable) return this.fail(item.threadId);
    editDraft(this.options.store, item.threadId, {
      text: [item.text, draft.text].filter(Boolean).join('\n'),
      attachment: draft.attachment ?? item.attachment,
      refusal: frame.message,
    });
    this.discard(item.clientId);
  }

  /** The socket changed, so what was transmitted may not have arrived. */
  interrupt(): void {
    for (const attempt of this.attempts.values()) attempt.transmitted = false;
  }

  /** Transmits the next message of each thread that is ready for it. */
  flush(): void {
    for (const [threadId, { clientId, timer }] of this.attempts) {
      if (this.waiting.some((item) => item.clientId === clientId && !item.failed)) continue;
      clearTimeout(timer);
      this.attempts.delete(threadId);
    }
    for (const { clientId, threadId, text, attachment } of this.waiting.filter((item) => !item.failed)) {
      const attempt = this.attempts.get(threadId) ?? this.begin(threadId, clientId);
      if (attempt.clientId !== clientId || attempt.transmitted) continue;
      if (!canSend(this.options.store.getState(), threadId)) continue;
      attempt.transmitted = true;
      this.options.transmit({ type: 'send', threadId, text, attachmentUrl: attachment?.url, clientId });
    }
  }

  stop(): void {
    for (const threadId of [...this.attempts.keys()]) this.fail(threadId);
  }

  private begin(threadId: string, clientId: string): Attempt {
    const timer = setTimeout(() => {
      this.fail(threadId);
      this.options.onTimeout();
    }, this.options.timeoutMs);
    const attempt = { clientId, timer, transmitted: false };
    this.attempts.set(threadId, attempt);
    return attempt;
  }

  private fail(threadId: string): void {
    this.set(this.waiting.map((item) => (item.threadId === threadId ? { ...item, failed: true } : item)));
  }

  private get waiting(): readonly Outgoing[] {
    return this.options.store.getState().outbox;
  }

  private set(outbox: readonly Outgoing[]): void {
    this.options.store.setState({ outbox });
    this.flush();
  }
}
