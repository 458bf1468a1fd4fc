import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { sharedServer } from '../../../server/test/server';
import { talkWorld } from '../../../server/test/talk-scenes';
import { memoryStorage } from '../../test/talks/model-thread';
import { webSocketTo } from './live-socket';
import { TalkClient } from './talk-client';
import { canSend } from './talk-store';

const PATIENCE = { timeout: 30_000, interval: 5 };

test('with sockets cut at random, both phones end with each message once and in order', async () => {
  const world = talkWorld((await sharedServer()).world);
  const { student, worker, threadId } = await world.talk();
  const phones = [student, worker].map(({ id, token, api }) => {
    const line = { socket: undefined as WebSocket | undefined };
    class CutSocket extends WebSocket {
      constructor(url: string) {
        super(url);
        line.socket = this;
      }
    }
    const client = new TalkClient({
      userId: id,
      api,
      openSocket: webSocketTo(
        () => `${world.origin.replace('http', 'ws')}/ws?token=${token}`,
        CutSocket as never,
      ),
      storage: memoryStorage(),
      newClientId: randomUUID,
      timing: { firstRetryMs: 5, longestRetryMs: 20 },
    });
    void client.resume();
    client.watch(threadId);
    return { id, client, line, written: [] as string[] };
  });

  try {
    const steps = fc.sample(fc.tuple(fc.nat(1), fc.nat(3), fc.nat(8)), { seed: 7, numRuns: 60 });
    for (const [index, [side, luck, pauseMs]] of steps.entries()) {
      const { client, written } = phones[side];
      await vi.waitUntil(() => canSend(client.store.getState(), threadId), PATIENCE);
      client.editDraft(threadId, { text: `Question ${index}` });
      expect(client.sendDraft(threadId)).toBe(true);
      written.push(`Question ${index}`);
      await new Promise((resolve) => setTimeout(resolve, pauseMs));
      phones[luck]?.line.socket?.terminate();
    }

    await vi.waitUntil(
      () => phones.every(({ client }) => client.store.getState().outbox.length === 0),
      PATIENCE,
    );
    const { items } = await student.api('listMessages', { params: { id: threadId }, query: { limit: 100 } });
    for (const { id, client, written } of phones) {
      expect(
        items
          .slice(1)
          .filter(({ senderId }) => senderId === id)
          .map(({ text }) => text),
      ).toEqual(written);
      await vi.waitFor(
        () => expect(client.store.getState().logs[threadId]?.messages).toEqual(items),
        PATIENCE,
      );
    }
  } finally {
    phones.forEach(({ client }) => client.stop());
  }
});
