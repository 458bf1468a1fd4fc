import type { TargetType } from '@alumni/contract';
import type { Api } from './http/api';
import type { Progress } from './platform/progress';
import type { Reading, Work } from './platform/work';
import type { Services } from './services';

/** Timed work. It must be safe to repeat, and must catch up on whatever fell due while the server was down. */
export interface Job {
  name: string;
  every: 'minute' | 'night';
  run(services: Services, progress: Progress): Promise<void>;
}

/** How one kind of item is reported and taken down. */
export interface Reportable {
  /** The item's author and text, if this reporter could have seen it. */
  find(
    reading: Reading,
    id: string,
    reporterId: string,
  ): Promise<{ authorId: string; text: string } | undefined>;
  /** Does nothing if the item is gone. */
  setRemoved(work: Work, id: string, removed: boolean): Promise<void>;
}

export type Reportables = Partial<Record<TargetType, Reportable>>;

/** All that a folder under features/ adds to the server. */
export interface Feature {
  routes(api: Api, services: Services): void;
  jobs?: Job[];
  reportables?: Reportables;
  /** A line for the operator at each start, given the address that users reach. */
  greeting?(services: Services, origin: string): Promise<string | null>;
}
