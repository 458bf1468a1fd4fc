import type { Topic } from '@alumni/contract';
import type { Bus, BusEvent } from './bus';
import type { Clock } from './clock';
import type { Connections, Db } from './database/types';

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

/** Sends it now, where Drizzle would wait to be awaited. */
const send = (db: Db, command: 'begin' | 'commit' | 'rollback'): Promise<unknown> =>
  db.execute(command).execute();

export function createTransact(
  { withConnection }: Connections,
  bus: Bus,
  clock: Clock,
  onLateFailure: (error: unknown) => void,
): Transact {
  /** BEGIN travels with the first statement and COMMIT with the last, so neither costs a round trip. */
  async function runOnce<Result>(task: (work: Work) => Promise<Result>): Promise<Result> {
    const events: BusEvent[] = [];
    const followUps: (() => Promise<void>)[] = [];
    const running: Promise<unknown>[] = [];
    function beforeCommit(statement: Promise<unknown>): void {
      running.push(statement);
      // It is awaited below, but may fail before then.
      statement.catch(() => undefined);
    }

    const result = await withConnection(async ({ db, together }) => {
      try {
        const answer = await together(() => {
          beforeCommit(send(db, 'begin'));
          return task({
            db,
            now: clock.now(),
            announce: (event) => events.push(event),
            beforeCommit,
            afterCommit: (followUp) => followUps.push(followUp),
          });
        });
        await together(() => {
          beforeCommit(bus.tellOtherProcesses(db, events));
          // After a failed statement this rolls back, and the failure is thrown below.
          return send(db, 'commit');
        }).catch((error: unknown) => {
          // It may have gone through with its answer lost, and then these events are owed to someone.
          if (events.length > 0) bus.emit('events', [{ kind: 'gap' }]);
          throw error;
        });
        return answer;
      } catch (error) {
        await send(db, 'rollback');
        throw error;
      } finally {
        // Their failure comes first, as the cause of any that followed.
        await Promise.all(running);
      }
    });
    if (events.length > 0) bus.emit('events', events);
    for (const followUp of followUps) await followUp().catch(onLateFailure);
    return result;
  }

  return async (task) => {
    for (let attempt = 1; ; attempt++) {
      try {
        return await runOnce(task);
      } catch (error) {
        if (attempt === ATTEMPTS || !isDeadlock(error)) throw error;
      }
    }
  };
}

/** Tells these users' apps to fetch something again. */
export function announceChange(work: Work, to: readonly string[] | 'everyone', ...topics: Topic[]): void {
  for (const topic of topics) work.announce({ kind: 'frame', to, frame: { type: 'changed', topic } });
}
