import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Batcher } from './batcher';

const turns = async (count: number) => {
  for (let turn = 0; turn < count; turn++) await new Promise(setImmediate);
};

test('each input gets its own answer, and those of one key run in order and never side by side', async () => {
  const pause = fc.nat(3);
  const arrival = fc.record({ key: fc.constantFrom('a', 'b', 'c', 'd'), pause, before: pause, after: pause });
  await fc.assert(
    fc.asyncProperty(fc.array(arrival, { size: 'medium', minLength: 1 }), async (arrivals) => {
      const inputs = arrivals.map((each, place) => ({ ...each, place }));
      const inHand = new Set<string>();
      const done: typeof inputs = [];
      let started = 0;
      const batcher = new Batcher<(typeof inputs)[number], number>({
        maxBatch: 3,
        lanes: 2,
        keyOf: ({ key }) => key,
        async run(take) {
          const { before, after } = inputs[started++];
          await turns(before);
          const batch = take();
          expect(batch.filter(({ key }) => inHand.has(key))).toEqual([]);
          for (const { key } of batch) inHand.add(key);
          await turns(after);
          for (const { key } of batch) inHand.delete(key);
          done.push(...take());
          return batch.map(({ place }) => place);
        },
      });
      const answers = [];
      for (const input of inputs) {
        answers.push(batcher.add(input));
        await turns(input.pause);
      }
      await batcher.settled();
      const byKey = (list: typeof inputs) => [...list].sort((a, b) => a.key.localeCompare(b.key));
      expect(byKey(done)).toEqual(byKey(inputs));
      expect(await Promise.all(answers)).toEqual(inputs.map(({ place }) => place));
    }),
    { seed: 5 },
  );
});

test('a batch that fails before it takes its inputs fails them, and the next one runs', async () => {
  let isDown = true;
  const batcher = new Batcher<string, string>({
    maxBatch: 3,
    lanes: 1,
    keyOf: (input) => input,
    run: async (take) => (isDown ? Promise.reject(new Error('down')) : take()),
  });
  await expect(batcher.add('first')).rejects.toThrow('down');
  isDown = false;
  expect(await batcher.add('second')).toBe('second');
});
