import { ApiError, LIMITS, type Message, type MessagePage } from '@alumni/contract';
import { without, type TalkStore, type ThreadProgress } from './talk-store';
import {
  logOf,
  newest,
  withChanges,
  withEarlier,
  withFrame,
  type ThreadFrame,
  type ThreadLog,
} from './thread-log';

export interface PageRequest {
  before?: string;
  after?: string;
  limit?: number;
}

interface Options {
  threadId: string;
  store: TalkStore;
  fetchPage: (query: PageRequest) => Promise<MessagePage>;
  onMessages: (messages: readonly Message[]) => void;
}

/** After a longer absence it is cheaper to start again from the latest page. */
const MOST_CATCH_UP_PAGES = 3;

/** Keeps one thread's log equal to the server's, from pages and live frames that arrive in any order. */
export class ThreadSync {
  /** Fetches run one at a time, so that no page lands on a window that moved under it. */
  private queue: Promise<void> = Promise.resolve();
  private waitingCatchUp: Promise<void> | null = null;
  /** Frames heard while a page is on its way, which may be newer than the page. */
  private heardMeanwhile: ThreadFrame[] | null = null;
  private interruptions = 0;

  constructor(private readonly options: Options) {}

  hear(frame: ThreadFrame): void {
    this.heardMeanwhile?.push(frame);
    if (this.log) this.setLog(withFrame(this.log, frame));
  }

  /** The socket opened or closed, so a catch-up that began earlier proves nothing. */
  interrupt(): void {
    this.interruptions++;
    if (this.progress.caughtUp) this.report({ caughtUp: false });
  }

  catchUp(): Promise<void> {
    this.waitingCatchUp ??= this.enqueue(async () => {
      this.waitingCatchUp = null;
      const { interruptions } = this;
      const wasLive = this.options.store.getState().socket === 'live';
      try {
        await this.fetchChanges();
        this.report({ caughtUp: wasLive && interruptions === this.interruptions, error: null });
      } catch (error) {
        if (error instanceof ApiError && error.code === 'not_found') this.forget();
        this.report({ error: error as Error });
      }
    });
    return this.waitingCatchUp;
  }

  loadEarlier(): Promise<void> {
    if (!this.log?.hasEarlier || this.progress.earlier === 'loading') return this.queue;
    this.report({ earlier: 'loading' });
    return this.enqueue(async () => {
      try {
        const before = this.log?.hasEarlier && this.log.messages[0]?.sentAt;
        if (before) await this.apply({ before }, withEarlier);
        this.report({ earlier: null });
      } catch {
        this.report({ earlier: 'failed' });
      }
    });
  }

  /** Lets go of paged-in history, so that the thread opens as fast the next time. */
  trim(): Promise<void> {
    return this.enqueue(async () => {
      if (this.log) this.setLog(newest(this.log, LIMITS.messagePageSize));
    });
  }

  private async fetchChanges(): Promise<void> {
    for (let pages = 0; this.log && pages < MOST_CATCH_UP_PAGES; pages++) {
      const page = await this.apply({ after: this.log.syncedTo, limit: LIMITS.maxPageSize }, withChanges);
      if (!page.hasMore) return;
    }
    await this.apply({});
  }

  /** Fetches a page and merges it into the log. With no `merge`, the page replaces the log. */
  private async apply(query: PageRequest, merge?: typeof withChanges): Promise<MessagePage> {
    const heard: ThreadFrame[] = (this.heardMeanwhile = []);
    try {
      const page = await this.options.fetchPage(query);
      this.setLog(heard.reduce(withFrame, merge && this.log ? merge(this.log, page) : logOf(page)));
      this.options.onMessages(page.items);
      return page;
    } finally {
      this.heardMeanwhile = null;
    }
  }

  private enqueue(task: () => Promise<void>): Promise<void> {
    this.queue = this.queue.then(task);
    return this.queue;
  }

  private get log(): ThreadLog | undefined {
    return this.options.store.getState().logs[this.options.threadId];
  }

  private get progress(): ThreadProgress {
    return this.options.store.getState().progress[this.options.threadId] ?? {};
  }

  private setLog(log: ThreadLog): void {
    const { store, threadId } = this.options;
    if (log !== this.log) store.setState(({ logs }) => ({ logs: { ...logs, [threadId]: log } }));
  }

  private forget(): void {
    const { store, threadId } = this.options;
    store.setState(({ logs }) => ({ logs: without(logs, threadId) }));
  }

  private report(change: ThreadProgress): void {
    const { store, threadId } = this.options;
    const merged = { ...this.progress, ...change };
    store.setState(({ progress }) => ({ progress: { ...progress, [threadId]: merged } }));
  }
}
