import { ApiError, type ClientFrame } from '@alumni/contract';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { ME, memoryStorage, ModelThread, THREAD } from '../../test/talks/model-thread';
import { ScriptedSocket, type SocketEvent } from '../../test/talks/scripted-socket';
import { TIMING } from './live-socket';
import { TalkClient, type TalkClientOptions } from './talk-client';
import { canSend } from './talk-store';
import type { PageRequest } from './thread-sync';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const wait = (ms = 0) => vi.advanceTimersByTimeAsync(ms);
const DROP: SocketEvent = { type: 'close', code: 1006 };

/** A phone whose pages arrive at once, or, while `holding`, when the test lets each through. */
class Phone {
  readonly thread = new ModelThread();
  readonly wire = new ScriptedSocket();
  readonly storage = memoryStorage();
  readonly requests: PageRequest[] = [];
  held: { arrive: () => void; fail: () => void }[] = [];
  holding = false;
  client!: TalkClient;
  leave!: () => void;
  private ids = 0;

  async start(userId = ME) {
    this.client?.pause();
    this.client?.stop();
    const api = (_name: string, { query }: { query: PageRequest }) =>
      new Promise((resolve, reject) => {
        this.requests.push(query);
        const page = this.thread.page(query);
        if (this.holding)
          this.held.push({ arrive: () => resolve(page), fail: () => reject(new ApiError('timeout')) });
        else resolve(page);
      });
    this.client = new TalkClient({
      userId,
      api: api as unknown as TalkClientOptions['api'],
      openSocket: this.wire.open,
      storage: this.storage,
      newClientId: () => `c${this.ids++}`,
    });
    void this.client.resume();
    this.leave = this.client.watch(THREAD);
    await wait();
    return this;
  }

  async release() {
    this.holding = false;
    this.held.splice(0).forEach((page) => page.arrive());
    await wait();
  }

  /** The server stores a send. Its acknowledgement is for the test to deliver or lose. */
  store = (frame: ClientFrame): SocketEvent[] =>
    frame.type === 'send' ? [this.thread.post(frame.text ?? '', ME, frame.clientId)] : [{ type: 'pong' }];

  write(text: string) {
    this.client.editDraft(THREAD, { text });
    return this.client.sendDraft(THREAD);
  }

  get state() {
    return this.client.store.getState();
  }
  get messages() {
    return this.state.logs[THREAD]?.messages ?? [];
  }
  get unsent() {
    return this.state.outbox.map(({ text, failed }) => (failed ? `${text} failed` : text));
  }
}

async function phoneWith(history: number) {
  const phone = new Phone();
  phone.thread.fill(history);
  return phone.start();
}

describe('catching up', () => {
  test('a live message that overtakes the catch-up leaves no gap, and sending waits', async () => {
    const phone = await phoneWith(1);
    phone.wire.play(DROP);
    phone.thread.fill(2);
    phone.holding = true;
    await wait(TIMING.firstRetryMs);
    phone.wire.play(phone.thread.post('live'));
    expect(phone.write('too soon')).toBe(false);
    expect(phone.state.drafts[THREAD]?.text).toBe('too soon');

    phone.held.shift()?.fail();
    await phone.release();
    await wait(TIMING.firstRetryMs);
    expect(phone.messages).toEqual(phone.thread.messages);
    expect(canSend(phone.state, THREAD)).toBe(true);
  });

  test('a change before the window opens no hole, and reaches a page that was on its way', async () => {
    const phone = await phoneWith(80);
    phone.holding = true;
    void phone.client.loadEarlier(THREAD);
    await wait();
    phone.wire.play(phone.thread.toggle(3), phone.thread.toggle(4), phone.thread.toggle(4));
    expect(phone.messages).toEqual(phone.thread.messages.slice(30));
    await phone.release();
    expect(phone.messages).toEqual(phone.thread.messages);
  });

  test('a late copy of a message does not bring back removed text', async () => {
    const phone = await phoneWith(0);
    const original = phone.thread.post('insult');
    phone.wire.play(original, phone.thread.toggle(0), original);
    expect(phone.messages).toMatchObject([{ removed: true, text: '' }]);
  });

  test('a long thread opens with one page, and a long absence costs a few', async () => {
    const phone = await phoneWith(5000);
    expect(phone.messages).toHaveLength(50);
    phone.wire.play(DROP);
    phone.thread.fill(5000);
    phone.requests.length = 0;
    await wait(TIMING.firstRetryMs);
    expect(phone.requests).toHaveLength(4);
    expect(phone.messages).toEqual(phone.thread.messages.slice(-50));
  });

  test('leaving a thread lets go of its paged-in history', async () => {
    const phone = await phoneWith(120);
    await phone.client.loadEarlier(THREAD);
    expect(phone.messages).toHaveLength(100);
    phone.leave();
    await wait();
    expect(phone.messages).toHaveLength(50);
  });
});

describe('the outbox', () => {
  test('echoes at once, and sends one message at a time', async () => {
    const phone = await phoneWith(0);
    phone.write('one');
    phone.write('two');
    expect([phone.unsent, phone.wire.sent.length]).toEqual([['one', 'two'], 1]);
    phone.wire.script.answer = phone.store;
    phone.wire.play(...phone.store(phone.wire.sent[0] as ClientFrame));
    await wait();
    expect([phone.unsent, phone.messages.map(({ text }) => text)]).toEqual([[], ['one', 'two']]);
  });

  test('marks silence as failure, and a retry keeps the order and the client id', async () => {
    const phone = await phoneWith(0);
    ['one', 'two', 'three'].forEach((text) => phone.write(text));
    await wait(TIMING.answerMs);
    expect(phone.unsent).toEqual(['one failed', 'two failed', 'three failed']);

    phone.wire.script.answer = phone.store;
    phone.client.retry('c1');
    await wait();
    expect(phone.thread.messages.map(({ clientId }) => clientId)).toEqual(['c0', 'c1']);
    expect(phone.unsent).toEqual(['three failed']);
    phone.client.discard('c2');
    expect(phone.unsent).toEqual([]);
  });

  test('does not send again what arrived just before a drop', async () => {
    const phone = await phoneWith(0);
    phone.wire.script.answer = (frame) => (phone.store(frame), [DROP]);
    phone.write('once');
    await wait(TIMING.firstRetryMs);
    expect([phone.unsent, phone.wire.sent.length, phone.messages.length]).toEqual([[], 1, 1]);
  });

  test('puts a refused message back in the composer, ahead of what was typed since', async () => {
    const phone = await phoneWith(0);
    phone.write('rude');
    phone.client.editDraft(THREAD, { text: 'next' });
    phone.wire.play({
      type: 'error',
      code: 'text_refused',
      rule: 'slander',
      message: 'Reword “rude”.',
      clientId: 'c0',
    });
    expect(phone.state.drafts[THREAD]).toMatchObject({ text: 'rude\nnext', refusal: 'Reword “rude”.' });
    expect(phone.unsent).toEqual([]);
  });

  test('offers a retry after a passing fault of the server', async () => {
    const phone = await phoneWith(0);
    phone.write('hello');
    phone.wire.play({
      type: 'error',
      code: 'server_error',
      rule: 'server_error',
      message: '',
      clientId: 'c0',
    });
    expect(phone.unsent).toEqual(['hello failed']);
  });
});

describe('what is saved', () => {
  test('messages, drafts and unsent messages survive a restart, for their own user alone', async () => {
    const phone = await phoneWith(3);
    phone.write('unsent');
    phone.client.editDraft(THREAD, { text: '下書き' });
    phone.holding = true;
    await phone.start();
    expect([phone.messages.length, phone.unsent]).toEqual([3, ['unsent failed']]);
    expect(phone.state.drafts[THREAD]?.text).toBe('下書き');

    await phone.start('someone else');
    expect([phone.messages, phone.state.drafts, phone.unsent]).toEqual([[], {}, []]);
  });

  test('stays small, and loses removed text', async () => {
    const phone = await phoneWith(0);
    for (let count = 0; count < 60; count++) phone.wire.play(phone.thread.post('あ'.repeat(4000)));
    phone.wire.play(phone.thread.post('insult'), phone.thread.toggle(60));
    await wait(1000);
    const saved = [...phone.storage.entries.values()].join('');
    expect(saved.length).toBeGreaterThan(40_000);
    expect(saved.length).toBeLessThan(51_000);
    expect(saved).not.toContain('insult');
  });

  test('a stopped client writes nothing more', async () => {
    const phone = await phoneWith(1);
    phone.write('unsent');
    phone.client.stop();
    phone.storage.entries.clear();
    await wait(60_000);
    expect([phone.storage.entries.size, vi.getTimerCount()]).toEqual([0, 0]);
  });
});

test('old state plus events equals a fresh fetch, however they interleave', async () => {
  const acts = [
    'post',
    'burst',
    'toggle',
    'write',
    'frames',
    'page',
    'failPage',
    'drop',
    'earlier',
    'reopen',
    'wait',
    'restart',
  ] as const;
  const steps = fc.array(fc.tuple(fc.constantFrom(...acts, 'page', 'frames', 'toggle'), fc.nat(500)), {
    minLength: 10,
    maxLength: 60,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(fc.nat(130), steps, async (history, script) => {
      const phone = await phoneWith(history + 1);
      const { thread, wire } = phone;
      const written: string[] = [];
      // Frames wait here, and are lost with the socket that they were meant for.
      let inFlight: { socket: number; event: SocketEvent }[] = [];
      const emit = (events: SocketEvent[]) =>
        inFlight.push(...events.map((event) => ({ socket: wire.opened, event })));
      const deliver = (count: number) =>
        inFlight.splice(0, count).forEach(({ socket, event }) => socket === wire.opened && wire.play(event));
      wire.script.answer = (frame) => (emit(phone.store(frame)), []);
      phone.holding = true;

      const actions: Record<(typeof acts)[number], (n: number) => unknown> = {
        post: () => emit(thread.fill(1)),
        burst: (n) => emit(thread.fill(n)),
        toggle: (n) =>
          emit([thread.toggle(thread.messages.length - 1 - (n % Math.min(120, thread.messages.length)))]),
        write: () => phone.write(`mine ${written.length}`) && written.push(`mine ${written.length}`),
        frames: (n) => deliver(n),
        page: () => phone.held.shift()?.arrive(),
        failPage: () => phone.held.shift()?.fail(),
        drop: () => wire.play(DROP),
        earlier: () => void phone.client.loadEarlier(THREAD),
        reopen: () => (phone.leave(), (phone.leave = phone.client.watch(THREAD))),
        wait: (n) => wait(n * 40),
        restart: () => phone.start(),
      };
      for (const [act, n] of script) {
        await actions[act](n);
        await wait();
      }

      deliver(Infinity);
      inFlight = [];
      wire.script.answer = phone.store;
      await phone.release();
      await wait(120_000);
      phone.client.retry(phone.state.outbox.at(-1)?.clientId ?? '');
      await wait();

      expect(phone.messages).toEqual(thread.messages.slice(-phone.messages.length));
      while (phone.state.logs[THREAD]?.hasEarlier) await phone.client.loadEarlier(THREAD);
      expect(phone.messages).toEqual(thread.messages);
      expect(phone.unsent).toEqual([]);
      expect(thread.messages.filter(({ senderId }) => senderId === ME)).toHaveLength(written.length);
      phone.client.stop();
    }),
    { seed: 20270106, numRuns: 150 },
  );
});
