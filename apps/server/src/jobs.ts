import { Cron } from 'croner';
import { and, between, eq } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { Job } from './feature';
import { FEATURES } from './features';
import { sweepOrphans } from './features/attachments/storage';
import { EMBEDDED_UPKEEP } from './features/upkeep/jobs';
import { jobRuns } from './features/upkeep/tables';
import { MINUTE, shifted } from './platform/clock';
import type { Services } from './services';

const NIGHT = { hour: 3, minute: 30 };

// Night jobs are looked at each hour, so that one which failed or was slept through does not wait a day.
const PATTERNS: Record<Job['every'], string> = { minute: '* * * * *', night: `${NIGHT.minute} * * * *` };

// Another process's clock may run this far ahead. A run recorded beyond it came from a clock that was wrong.
const CLOCK_SKEW = 5 * MINUTE;

const unwatched = (): void => undefined;

export function jobsOf({ database }: Services, every: Job['every']): Job[] {
  return [
    ...FEATURES.flatMap((feature) => feature.jobs ?? []),
    ...(database.kind === 'embedded' ? EMBEDDED_UPKEEP : []),
  ].filter((job) => job.every === every);
}

/** The last time, up to now, at which these jobs fell due. */
export function lastDue(every: Job['every'], now: Date, zone: string): Date {
  const minute = DateTime.fromJSDate(now, { zone }).startOf('minute');
  if (every === 'minute') return minute.toJSDate();
  const day = minute.set(NIGHT) > minute ? minute.minus({ days: 1 }) : minute;
  return day.set(NIGHT).toJSDate();
}

/** A failure is logged, and does not hold up other jobs. */
function attempt({ database, log }: Services, name: string, task: () => Promise<void>): Promise<void> {
  return database.runAlone(name, task).catch((err: unknown) => log.error({ err, job: name }, 'A job failed'));
}

/** Runs these jobs whether or not they are due. */
export async function runJobs(services: Services, every: Job['every']): Promise<void> {
  for (const job of jobsOf(services, every))
    await attempt(services, job.name, () => job.run(services, unwatched));
}

/** Runs the job unless this or another process has finished it since it last fell due. */
export function runIfDue(services: Services, job: Job): Promise<void> {
  const { db, clock, config } = services;
  return attempt(services, job.name, async () => {
    const now = clock.now();
    const dueAt = lastDue(job.every, now, config.timeZone);
    const thisTurn = and(eq(jobRuns.name, job.name), between(jobRuns.dueAt, dueAt, shifted(now, CLOCK_SKEW)));
    if (await db.$count(jobRuns, thisTurn)) return;
    await job.run(services, unwatched);
    await db
      .insert(jobRuns)
      .values({ name: job.name, dueAt })
      .onConflictDoUpdate({ target: jobRuns.name, set: { dueAt } });
  });
}

/** Catches up now, and then keeps time. The returned function stops the jobs and waits for the one that is running. */
export function scheduleJobs(services: Services): () => Promise<void> {
  let stopped = false;
  // The last process may have died in the middle of an upload.
  let latest = attempt(services, 'sweep after a start', () => sweepOrphans(services));
  const crons = (['minute', 'night'] as const).map((every) => {
    async function runDue(): Promise<void> {
      for (const job of jobsOf(services, every)) if (!stopped) await runIfDue(services, job);
    }
    const run = (): Promise<void> => (latest = latest.then(runDue));
    void run();
    return new Cron(PATTERNS[every], { timezone: services.config.timeZone, protect: true }, run);
  });
  return () => {
    stopped = true;
    for (const cron of crons) cron.stop();
    return latest;
  };
}
