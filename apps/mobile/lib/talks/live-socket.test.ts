import { CLOSE_CODES } from '@alumni/contract';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ScriptedSocket } from '../../test/talks/scripted-socket';
import { LiveSocket, retryDelay, TIMING, type SocketStatus } from './live-socket';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function connected(wire = new ScriptedSocket()) {
  const statuses: SocketStatus[] = [];
  const socket = new LiveSocket(wire.open, TIMING, {
    onFrame: () => {},
    onStatus: (next) => statuses.push(next),
  });
  socket.resume();
  await vi.advanceTimersByTimeAsync(0);
  return { wire, socket, status: () => statuses.at(-1) };
}

test('delays double up to a ceiling, and differ between clients', () => {
  for (const [failures, ceiling] of [
    [0, 500],
    [3, 4000],
    [2000, 30_000],
  ] as const) {
    const delays = Array.from({ length: 50 }, () => retryDelay(failures, TIMING));
    expect(Math.min(...delays)).toBeGreaterThanOrEqual(ceiling / 2);
    expect(Math.max(...delays)).toBeLessThanOrEqual(ceiling);
    expect(new Set(delays).size).toBeGreaterThan(1);
  }
});

test('backs off from a server that greets and drops, and returns at once on resume', async () => {
  const { wire, socket, status } = await connected(
    new ScriptedSocket({ greeting: [{ type: 'ready' }, { type: 'close', code: 1006 }] }),
  );
  await vi.advanceTimersByTimeAsync(60_000);
  expect(wire.opened).toBeGreaterThanOrEqual(7);
  expect(wire.opened).toBeLessThanOrEqual(9);

  wire.script = { greeting: [{ type: 'ready' }] };
  socket.resume();
  await vi.advanceTimersByTimeAsync(0);
  expect(status()).toBe('live');
});

test('keeps a socket that answers pings, and replaces one that died silently', async () => {
  const { wire, status } = await connected();
  wire.script.answer = () => [{ type: 'pong' }];
  await vi.advanceTimersByTimeAsync(TIMING.quietMs * 4);
  expect([wire.opened, wire.sent.length]).toEqual([1, 4]);

  wire.script.answer = undefined;
  await vi.advanceTimersByTimeAsync(TIMING.quietMs + TIMING.answerMs + TIMING.firstRetryMs);
  expect([wire.opened, status()]).toEqual([2, 'live']);
});

test('gives up on a socket that never greets', async () => {
  const { wire } = await connected(new ScriptedSocket({}));
  await vi.advanceTimersByTimeAsync(TIMING.answerMs + TIMING.firstRetryMs);
  expect(wire.opened).toBe(2);
});

test.each([
  [CLOSE_CODES.signedOut, 'refused', 1],
  [CLOSE_CODES.suspended, 'refused', 1],
  [CLOSE_CODES.replaced, 'replaced', 1],
  [CLOSE_CODES.restarting, 'live', 2],
])('after close code %i it is %s', async (code, expected, opened) => {
  const { wire, status } = await connected();
  wire.play({ type: 'close', code });
  await vi.advanceTimersByTimeAsync(10_000);
  expect([status(), wire.opened]).toEqual([expected, opened]);
});

test('a paused socket is closed and leaves no timer', async () => {
  const { wire, socket } = await connected();
  socket.pause();
  expect([wire.isOpen, vi.getTimerCount()]).toEqual([false, 0]);
});
