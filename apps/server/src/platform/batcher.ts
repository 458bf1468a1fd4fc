interface Waiting<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

export interface Batching<Input, Output> {
  maxBatch: number;
  /** How many batches may run at once. */
  lanes: number;
  /** Inputs with one key keep their order, since no two running batches share it. */
  keyOf(input: Input): string;
  /**
   * Answers each input, in order, with its output or its own error.
   * The batch takes in new arrivals until the first call of `inputs`, so call that as late as possible.
   */
  run(inputs: () => Input[]): Promise<(Output | Error)[]>;
}

/** Runs whatever arrived while earlier batches were running as the next batch. */
export class Batcher<Input, Output> {
  private waiting: Waiting<Input, Output>[] = [];
  private readonly running = new Set<Promise<void>>();
  private readonly busyKeys = new Set<string>();
  /** A batch has started and not yet taken its inputs. */
  private isOpen = false;

  constructor(private readonly batching: Batching<Input, Output>) {}

  add(input: Input): Promise<Output> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ input, resolve, reject });
      if (this.isFree(input)) this.open();
    });
  }

  async settled(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running);
  }

  private isFree(input: Input): boolean {
    return !this.busyKeys.has(this.batching.keyOf(input));
  }

  private open(): void {
    if (this.isOpen || this.running.size >= this.batching.lanes) return;
    this.isOpen = true;
    const run = this.runBatch().then(() => {
      this.running.delete(run);
      this.openForWaiting();
    });
    this.running.add(run);
  }

  private openForWaiting(): void {
    if (this.waiting.some(({ input }) => this.isFree(input))) this.open();
  }

  private take(): Waiting<Input, Output>[] {
    const batch: Waiting<Input, Output>[] = [];
    const left: Waiting<Input, Output>[] = [];
    for (const each of this.waiting)
      (batch.length < this.batching.maxBatch && this.isFree(each.input) ? batch : left).push(each);
    for (const { input } of batch) this.busyKeys.add(this.batching.keyOf(input));
    this.waiting = left;
    this.isOpen = false;
    this.openForWaiting();
    return batch;
  }

  private async runBatch(): Promise<void> {
    // Lets whatever else has already arrived join the batch.
    await new Promise(setImmediate);
    let taken: Waiting<Input, Output>[] | undefined;
    const batch = (): Waiting<Input, Output>[] => (taken ??= this.take());
    const outcomes = await this.batching
      .run(() => batch().map(({ input }) => input))
      .catch((error: Error) => batch().map(() => error));
    batch().forEach(({ input, resolve, reject }, index) => {
      this.busyKeys.delete(this.batching.keyOf(input));
      const outcome = outcomes[index] as Output | Error;
      if (outcome instanceof Error) reject(outcome);
      else resolve(outcome);
    });
  }
}
