import { CLOSE_CODES, LIMITS, type ServerFrame, type Topic } from '@alumni/contract';
import type { WebSocket } from 'ws';
import type { BusEvent } from './bus';
import { MINUTE } from './clock';

// A reader this far behind is dropped. It loses nothing, since it catches up on reconnecting.
const MAX_UNSENT_BYTES = 1024 * 1024;

// Any user can cause a change that everyone hears of, and each phone answers it with a fetch.
export const BROADCAST_GAP_MS = 5000;

export interface Connection {
  socket: WebSocket;
  userId: string;
  sessionId: string;
  sessionEndsAt: Date;
}

function sendText(socket: WebSocket, text: string | Buffer): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else if (socket.readyState === socket.OPEN) socket.send(text, { binary: false });
}

export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  sendText(socket, JSON.stringify(frame));
}

/** The sockets open on this process, by user. */
export class Sockets {
  private readonly users = new Map<string, Connection[]>();
  private readonly awaitingPong = new WeakSet<WebSocket>();
  /** Apart from the sockets, so that reconnecting does not reset a user's count. */
  private frames = { minute: 0, byUser: new Map<string, number>() };

  /** The topics that everyone was told of lately, and whether each has changed again since. */
  private readonly resting = new Map<Topic, boolean>();

  constructor(private readonly framesPerMinute: number) {}

  add(connection: Connection): void {
    const { socket, userId } = connection;
    const connections = [...(this.users.get(userId) ?? []), connection];
    this.users.set(userId, connections);
    if (connections.length > LIMITS.socketsPerUser)
      connections
        .shift()
        ?.socket.close(CLOSE_CODES.replaced, `At most ${LIMITS.socketsPerUser} sockets for each user`);
    socket.on('pong', () => this.awaitingPong.delete(socket));
    socket.once('close', () => {
      const others = this.of([userId]).filter((open) => open !== connection);
      if (others.length > 0) this.users.set(userId, others);
      else this.users.delete(userId);
    });
  }

  has(userId: string): boolean {
    return this.users.has(userId);
  }

  /** Counts a frame from this user, and says whether it is within their rate. */
  admitFrame(userId: string, now: Date): boolean {
    const minute = Math.floor(now.getTime() / MINUTE);
    if (this.frames.minute !== minute) this.frames = { minute, byUser: new Map() };
    const count = (this.frames.byUser.get(userId) ?? 0) + 1;
    this.frames.byUser.set(userId, count);
    return count <= this.framesPerMinute;
  }

  apply(event: BusEvent): void {
    if (event.kind === 'frame') {
      if (event.to === 'everyone' && event.frame.type === 'changed') this.tellEveryone(event.frame.topic);
      else this.send(event.to, event.frame);
    } else if (event.kind === 'disconnect') {
      for (const { socket, sessionId } of this.of([event.userId])) {
        if (sessionId !== event.exceptSession && sessionId === (event.onlySession ?? sessionId))
          socket.close(event.code);
      }
    } else if (event.kind === 'gap') {
      this.askAllToReconnect();
    }
  }

  askAllToReconnect(): void {
    for (const { socket } of this.of('everyone')) socket.close(CLOSE_CODES.restarting);
  }

  /** Drops sockets that have not answered since the last round, and those whose session has run out. */
  checkPulse(now: Date): void {
    for (const { socket, sessionEndsAt } of this.of('everyone')) {
      if (this.awaitingPong.has(socket)) socket.terminate();
      else if (sessionEndsAt <= now) socket.close(CLOSE_CODES.signedOut);
      else socket.ping();
      this.awaitingPong.add(socket);
    }
  }

  /** At once, and then once more at the end of the gap for however many changes fell within it. */
  private tellEveryone(topic: Topic): void {
    const isResting = this.resting.has(topic);
    this.resting.set(topic, isResting);
    if (isResting) return;
    this.send('everyone', { type: 'changed', topic });
    setTimeout(() => {
      const changedAgain = this.resting.get(topic);
      this.resting.delete(topic);
      if (changedAgain) this.tellEveryone(topic);
    }, BROADCAST_GAP_MS).unref();
  }

  private send(to: readonly string[] | 'everyone', frame: ServerFrame): void {
    const text = Buffer.from(JSON.stringify(frame));
    for (const { socket } of this.of(to)) sendText(socket, text);
  }

  private of(to: readonly string[] | 'everyone'): Connection[] {
    const connections: Connection[] = [];
    for (const id of to === 'everyone' ? this.users.keys() : to)
      connections.push(...(this.users.get(id) ?? []));
    return connections;
  }
}
