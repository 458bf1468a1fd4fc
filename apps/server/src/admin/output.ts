import type { Progress } from '../platform/progress';

/** Where a command's progress goes, and the bytes of a backup. */
export interface Output {
  progress: Progress;
  /** Resolves when there is room for more. */
  write(bytes: Buffer): Promise<void>;
}

const PROGRESS_EVERY_MS = 1000;

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Prints a line a second at most, and leaves standard output to the result. */
export function printedProgress(): Progress {
  let printedAt = 0;
  return (text) => {
    if (Date.now() - printedAt < PROGRESS_EVERY_MS) return;
    printedAt = Date.now();
    console.error(`${text}…`);
  };
}
