import { once } from 'node:events';
import type { ServerFrame } from '@alumni/contract';
import { onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';

type FrameOf<Type> = Extract<ServerFrame, { type: Type }>;

/** A real socket that keeps every frame it gets, and closes with the test. */
export async function connect(url: string, token: string) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws?token=${token}`);
  const frames: ServerFrame[] = [];
  const taken = new Set<ServerFrame>();
  socket.on('message', (data) => frames.push(JSON.parse(data.toString())));
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');

  /** The first frame of this type that no earlier call returned. */
  const next = <Type extends ServerFrame['type']>(
    type: Type,
    matches: (frame: FrameOf<Type>) => boolean = () => true,
  ) =>
    vi.waitFor(
      () => {
        const frame = frames.find(
          (one) => !taken.has(one) && one.type === type && matches(one as FrameOf<Type>),
        );
        if (!frame) throw new Error(`No ${type} frame among ${JSON.stringify(frames)}`);
        taken.add(frame);
        return frame as FrameOf<Type>;
      },
      { timeout: 20_000, interval: 5 },
    );
  await next('ready');
  return { socket, frames, closed, next, send: (frame: unknown) => socket.send(JSON.stringify(frame)) };
}
