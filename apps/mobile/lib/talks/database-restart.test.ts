import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { postgresPrograms, startPostgresCluster } from '../../../server/test/postgres-cluster';
import { ServerProcess } from '../../../server/test/process';
import { temporaryFolder } from '../../../server/test/server';
import { expectPhonesToMatchServer, realPhone } from '../../test/talks/real-phone';

test.skipIf(!process.env.TEST_DATABASE_URL || !postgresPrograms())(
  'through cut sockets and restarts of PostgreSQL, phones on two servers end equal to a fresh fetch',
  { timeout: 300_000 },
  async () => {
    const cluster = await startPostgresCluster();
    onTestFinished(cluster.remove);
    const settings = { DATA_DIR: temporaryFolder(), DATABASE_URL: cluster.url };
    const servers = [new ServerProcess(settings), new ServerProcess(settings)];
    onTestFinished(async () => void (await Promise.all(servers.map((server) => server.stop('SIGKILL')))));
    await Promise.all(servers.map((server) => server.start()));
    const { student, worker, threadId } = await servers[0].talk();
    const phones = [student, worker].map((actor, side) =>
      realPhone(servers[side].url, { ...actor, call: servers[side].callAs(actor) }, threadId),
    );

    const outages: Record<number, 'fast' | 'immediate'> = { 20: 'immediate', 45: 'fast', 70: 'immediate' };
    let restarted = Promise.resolve();
    const steps = fc.sample(fc.tuple(fc.nat(1), fc.nat(7), fc.nat(8)), { seed: 11, numRuns: 90 });
    for (const [index, [side, luck, pauseMs]] of steps.entries()) {
      // Not waited for, so that it falls among the next messages.
      if (outages[index]) restarted = restarted.then(() => cluster.stop(outages[index])).then(cluster.start);
      await phones[side].write(`Question ${index}`);
      await sleep(pauseMs);
      phones[luck]?.cut();
    }
    await restarted;

    await expectPhonesToMatchServer(phones, threadId);
    for (const server of servers) expect(await server.stop()).toBe(0);
  },
);
