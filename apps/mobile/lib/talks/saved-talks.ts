import { LIMITS } from '@alumni/contract';
import type { TalkState, TalkStore } from './talk-store';
import { newest, type ThreadLog } from './thread-log';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

const LOGS_KEY = 'talks.logs.v1';
const UNSENT_KEY = 'talks.unsent.v1';
const LOG_DELAY_MS = 400;

// At three bytes a character this stays under the 2 MB that Android can read back from one entry.
const MOST_THREADS = 12;
const MOST_CHARACTERS_A_THREAD = 50_000;

function recentPart(log: ThreadLog): ThreadLog {
  let room = MOST_CHARACTERS_A_THREAD;
  const latestFirst = log.messages.slice(-LIMITS.messagePageSize).reverse();
  const fitting = latestFirst.filter((message) => (room -= JSON.stringify(message).length) >= 0);
  return newest(log, Math.max(1, fitting.length));
}

function recentLogs(logs: TalkState['logs']): TalkState['logs'] {
  const lastSent = (log: ThreadLog): string => log.messages.at(-1)?.sentAt ?? '';
  const latestFirst = Object.entries(logs).sort(([, a], [, b]) => (lastSent(a) < lastSent(b) ? 1 : -1));
  return Object.fromEntries(latestFirst.slice(0, MOST_THREADS).map(([id, log]) => [id, recentPart(log)]));
}

/** Keeps one user's recent messages, drafts and unsent messages on the device. */
export class SavedTalks {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribe: (() => void) | undefined;
  private closed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly store: TalkStore,
    private readonly userId: string,
  ) {}

  /** Fills the store from the device, and saves its changes from then on. */
  async restore(): Promise<void> {
    const [saved, unsent] = await Promise.all([this.read(LOGS_KEY), this.read(UNSENT_KEY)]);
    if (this.closed) return;
    this.store.setState(({ drafts }) => ({
      logs: saved.logs ?? {},
      drafts: { ...unsent.drafts, ...drafts },
      // Whether these arrived is unknown until the thread has caught up.
      outbox: (unsent.outbox ?? []).map((item) => ({ ...item, failed: true })),
    }));
    this.unsubscribe = this.store.subscribe(({ logs, drafts, outbox }, before) => {
      if (drafts !== before.drafts || outbox !== before.outbox) this.write(UNSENT_KEY, { drafts, outbox });
      if (logs !== before.logs) this.timer ??= setTimeout(() => this.flush(), LOG_DELAY_MS);
    });
  }

  flush(): void {
    if (this.timer === undefined) return;
    clearTimeout(this.timer);
    this.timer = undefined;
    this.write(LOGS_KEY, { logs: recentLogs(this.store.getState().logs) });
  }

  close(): void {
    this.closed = true;
    clearTimeout(this.timer);
    this.timer = undefined;
    this.unsubscribe?.();
  }

  private async read(key: string): Promise<Partial<TalkState>> {
    try {
      const entry = JSON.parse((await this.storage.getItem(key)) ?? '{}');
      return entry.userId === this.userId ? entry.state : {};
    } catch {
      return {};
    }
  }

  private write(key: string, state: Partial<TalkState>): void {
    // A full disk costs the offline copy, and must not stop the chat.
    this.storage.setItem(key, JSON.stringify({ userId: this.userId, state })).catch(() => undefined);
  }
}
