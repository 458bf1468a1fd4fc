import { Cron } from 'croner';
import type { Job } from './feature';
import { FEATURES } from './features';
import type { Services } from './services';

const PATTERNS: Record<Job['every'], string> = { minute: '* * * * *', night: '30 3 * * *' };

/** One job's failure is logged, and does not hold up the rest. */
export async function runJobs(services: Services, every: Job['every']): Promise<void> {
  for (const job of FEATURES.flatMap((feature) => feature.jobs ?? [])) {
    if (job.every !== every) continue;
    await services.database
      .runAlone(job.name, () => job.run(services))
      .catch((err: unknown) => services.log.error({ err, job: job.name }, 'A job failed'));
  }
}

/** Runs every job now, to catch up, and then on time. The returned function stops them and waits for the last. */
export function scheduleJobs(services: Services): () => Promise<void> {
  let latest = Promise.resolve();
  const crons = (['minute', 'night'] as const).map((every) => {
    const run = (): Promise<void> => (latest = latest.then(() => runJobs(services, every)));
    void run();
    return new Cron(PATTERNS[every], { timezone: services.config.timeZone, protect: true }, run);
  });
  return () => {
    for (const cron of crons) cron.stop();
    return latest;
  };
}
