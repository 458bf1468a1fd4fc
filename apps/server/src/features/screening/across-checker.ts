import { Worker } from 'node:worker_threads';
import type { ScreenedField } from '@alumni/contract';
import type { ListEntry } from '@alumni/text-check';
import { PATHS } from '../../paths';

export type Order = { entries: ListEntry[] } | { runs: string[][] };

export interface Split {
  /** Of the run that spells something. */
  index: number;
  finding: ScreenedField['finding'];
}

// Building the checker would grow this space to 48 MB, which reading has no use for.
const HEAP = { maxYoungGenerationSizeMb: 6 };

/** Reading across messages costs several times what checking one does, so it has a thread of its own. */
export class AcrossChecker {
  private thread: Worker | undefined;
  private readonly waiting: ((answer: Split[] | Error) => void)[] = [];

  /** Sets the word list for every later call of `check`. */
  async use(entries: ListEntry[]): Promise<void> {
    await this.ask({ entries });
  }

  /** Each run is one sender's consecutive messages, oldest first. */
  async check(runs: string[][]): Promise<Split[]> {
    return runs.length > 0 ? this.ask({ runs }) : [];
  }

  async close(): Promise<void> {
    await this.thread?.terminate();
  }

  private ask(order: Order): Promise<Split[]> {
    this.thread ??= new Worker(PATHS.acrossThread, { execArgv: [], resourceLimits: HEAP }).on(
      'message',
      (answer) => this.waiting.shift()?.(answer),
    );
    this.thread.postMessage(order);
    return new Promise((resolve, reject) =>
      this.waiting.push((answer) => (answer instanceof Error ? reject(answer) : resolve(answer))),
    );
  }
}
