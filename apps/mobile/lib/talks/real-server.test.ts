import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sharedServer } from '../../../server/test/server';
import { expectPhonesToMatchServer, realPhone } from '../../test/talks/real-phone';

test('with sockets cut at random, both phones end with each message once and in order', async () => {
  const { world } = await sharedServer();
  const { student, worker, threadId } = await world.talk();
  const phones = [student, worker].map((actor) => realPhone(world.url, actor, threadId));

  const steps = fc.sample(fc.tuple(fc.nat(1), fc.nat(3), fc.nat(8)), { seed: 7, numRuns: 60 });
  for (const [index, [side, luck, pauseMs]] of steps.entries()) {
    await phones[side].write(`Question ${index}`);
    await sleep(pauseMs);
    phones[luck]?.cut();
  }

  await expectPhonesToMatchServer(phones, threadId);
  // A cut socket is mended without the user's help.
  expect(phones.flatMap(({ retried }) => retried)).toEqual([]);
});
