import { EventEmitter } from 'node:events';
import type { Topic } from '@alumni/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import type { WebSocket } from 'ws';
import { BROADCAST_GAP_MS, Sockets } from './sockets';

test('a burst of changes reaches everyone at once, and once more after the gap', () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const heard: Topic[] = [];
  const send = (text: Buffer) => heard.push(JSON.parse(text.toString()).topic);
  const socket = Object.assign(new EventEmitter(), { OPEN: 1, readyState: 1, send }) as unknown as WebSocket;
  const sockets = new Sockets(100);
  sockets.add({ socket, userId: 'user', sessionId: 'session', sessionEndsAt: new Date() });
  const change = (topic: Topic, to: string[] | 'everyone' = 'everyone') =>
    sockets.apply({ kind: 'frame', to, frame: { type: 'changed', topic } });

  for (let turn = 0; turn < 50; turn++) change('timeline');
  change('offers');
  expect(heard.splice(0)).toEqual(['timeline', 'offers']);
  change('timeline', ['user']);
  expect(heard.splice(0)).toEqual(['timeline']);

  vi.advanceTimersByTime(3 * BROADCAST_GAP_MS);
  expect(heard.splice(0)).toEqual(['timeline']);
  change('timeline');
  expect(heard).toEqual(['timeline']);
});
