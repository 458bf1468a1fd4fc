interface Waiting<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

/** Runs whatever arrived while the last batch was running as the next batch, in order of arrival. */
export class Batcher<Input, Output> {
  private readonly waiting: Waiting<Input, Output>[] = [];
  private running: Promise<void> | null = null;

  /** `run` answers each input, in order, with its output or its own error. */
  constructor(
    private readonly maxBatch: number,
    private readonly run: (inputs: Input[]) => Promise<(Output | Error)[]>,
  ) {}

  add(input: Input): Promise<Output> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ input, resolve, reject });
      this.running ??= this.drain();
    });
  }

  async settled(): Promise<void> {
    await this.running;
  }

  private async drain(): Promise<void> {
    while (this.waiting.length > 0) {
      // Lets whatever else has already arrived join the batch.
      await new Promise(setImmediate);
      const batch = this.waiting.splice(0, this.maxBatch);
      const outcomes = await this.run(batch.map(({ input }) => input)).catch((error: Error) =>
        batch.map(() => error),
      );
      outcomes.forEach((outcome, index) =>
        outcome instanceof Error ? batch[index]?.reject(outcome) : batch[index]?.resolve(outcome),
      );
    }
    this.running = null;
  }
}
