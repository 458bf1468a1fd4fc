import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { PATIENCE, wholeThread } from '../../../server/test/process';
import type { Actor } from '../../../server/test/world';
import { webSocketTo } from '../../lib/talks/live-socket';
import { TalkClient } from '../../lib/talks/talk-client';
import { canSend } from '../../lib/talks/talk-store';
import { memoryStorage } from './model-thread';

/** The app's own chat client on a real socket, with one thread open. It stops with the test. */
export function realPhone(origin: string, { id, token, call: api }: Actor, threadId: string) {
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
    openSocket: webSocketTo(() => `${origin.replace('http', 'ws')}/ws?token=${token}`, CutSocket as never),
    storage: memoryStorage(),
    newClientId: randomUUID,
    timing: { firstRetryMs: 5, longestRetryMs: 20 },
  });
  onTestFinished(() => client.stop());
  void client.resume();
  client.watch(threadId);
  const written: string[] = [];
  const retried: string[] = [];

  /** What a user does on seeing a send marked as failed. */
  function tapRetry() {
    const failed = client.store.getState().outbox.findLast((item) => item.failed);
    if (!failed) return;
    retried.push(failed.text);
    client.retry(failed.clientId);
  }

  return {
    id,
    api,
    client,
    written,
    retried,
    tapRetry,
    cut: () => line.socket?.terminate(),
    async write(text: string) {
      await vi.waitUntil(() => canSend(client.store.getState(), threadId), PATIENCE);
      tapRetry();
      client.editDraft(threadId, { text });
      expect(client.sendDraft(threadId)).toBe(true);
      written.push(text);
    },
  };
}

/** Once their outboxes are empty, the server has what each wrote, once and in order, and each holds what it has. */
export async function expectPhonesToMatchServer(phones: ReturnType<typeof realPhone>[], threadId: string) {
  await vi.waitFor(() => {
    for (const { tapRetry } of phones) tapRetry();
    expect(phones.flatMap(({ client }) => client.store.getState().outbox)).toEqual([]);
  }, PATIENCE);
  const fresh = await wholeThread(phones[0].api, threadId);
  for (const { id, client, written } of phones) {
    const own = fresh.slice(1).filter(({ senderId }) => senderId === id);
    expect(own.map(({ text }) => text)).toEqual(written);
    await vi.waitFor(() => expect(client.store.getState().logs[threadId]?.messages).toEqual(fresh), PATIENCE);
  }
}
