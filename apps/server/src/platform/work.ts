import type { Topic } from '@alumni/contract';
import type { Bus, BusEvent } from './bus';
import type { Clock } from './clock';
import type { Db } from './database/types';

/** What a query needs. A `Work` is one too. */
export interface Reading {
  db: Db;
  now: Date;
}

/** One transaction, and what is to happen once it commits. */
export interface Work extends Reading {
  announce(event: BusEvent): void;
  /** For a statement already sent whose answer is not needed. Later ones run after it, and the commit waits for it. */
  beforeCommit(statement: Promise<unknown>): void;
  afterCommit(task: () => Promise<void>): void;
}

/** The task is run again after a deadlock, so anything outside the database belongs in `afterCommit`. */
export type Transact = <Result>(task: (work: Work) => Promise<Result>) => Promise<Result>;

const ATTEMPTS = 3;

function isDeadlock(error: unknown): boolean {
  return error instanceof Error && (('code' in error && error.code === '40P01') || isDeadlock(error.cause));
}

export function createTransact(
  db: Db,
  bus: Bus,
  clock: Clock,
  onLateFailure: (error: unknown) => void,
): Transact {
  return async (task) => {
    for (let attempt = 1; ; attempt++) {
      const events: BusEvent[] = [];
      const followUps: (() => Promise<void>)[] = [];
      let isCommitting = false;
      try {
        const result = await db.transaction(async (transaction) => {
          const running: Promise<unknown>[] = [];
          const outcome = await task({
            db: transaction,
            now: clock.now(),
            announce: (event) => events.push(event),
            beforeCommit(statement) {
              running.push(statement);
              // It is awaited below, but may fail before then.
              statement.catch(() => undefined);
            },
            afterCommit: (followUp) => followUps.push(followUp),
          })
            .then((answer) => bus.tellOtherProcesses(transaction, events).then(() => answer))
            // Its failure comes first, as the cause of any that followed.
            .finally(() => Promise.all(running));
          isCommitting = true;
          return outcome;
        });
        isCommitting = false;
        if (events.length > 0) bus.emit('events', events);
        for (const followUp of followUps) await followUp().catch(onLateFailure);
        return result;
      } catch (error) {
        // The commit may have gone through with its answer lost, and then these events are owed to someone.
        if (isCommitting && events.length > 0) bus.emit('events', [{ kind: 'gap' }]);
        if (attempt === ATTEMPTS || !isDeadlock(error)) throw error;
      }
    }
  };
}

/** Tells these users' apps to fetch something again. */
export function announceChange(work: Work, to: readonly string[] | 'everyone', ...topics: Topic[]): void {
  for (const topic of topics) work.announce({ kind: 'frame', to, frame: { type: 'changed', topic } });
}
