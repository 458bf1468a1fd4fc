import { CLOSE_CODES, LIMITS, type ServerFrame } from '@alumni/contract';
import type { WebSocket } from 'ws';
import type { BusEvent } from './bus';
import { MINUTE } from './clock';

// A reader this far behind is dropped. It loses nothing, since it catches up on reconnecting.
const MAX_UNSENT_BYTES = 1024 * 1024;

export interface Connection {
  socket: WebSocket;
  userId: string;
  sessionId: string;
  sessionEndsAt: Date;
}

interface UserSockets {
  connections: Connection[];
  minute: number;
  framesThisMinute: number;
}

export function sendText(socket: WebSocket, text: string): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else if (socket.readyState === socket.OPEN) socket.send(text);
}

export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  sendText(socket, JSON.stringify(frame));
}

/** The sockets open on this process, by user. */
export class Sockets {
  private readonly users = new Map<string, UserSockets>();
  private readonly awaitingPong = new WeakSet<WebSocket>();

  constructor(private readonly framesPerMinute: number) {}

  add(connection: Connection): void {
    const { socket, userId } = connection;
    const user = this.users.get(userId) ?? { connections: [], minute: 0, framesThisMinute: 0 };
    this.users.set(userId, user);
    user.connections.push(connection);
    if (user.connections.length > LIMITS.socketsPerUser) {
      user.connections
        .shift()
        ?.socket.close(CLOSE_CODES.replaced, `At most ${LIMITS.socketsPerUser} sockets for each user`);
    }
    socket.on('pong', () => this.awaitingPong.delete(socket));
    socket.once('close', () => {
      user.connections = user.connections.filter((open) => open !== connection);
      if (user.connections.length === 0 && this.users.get(userId) === user) this.users.delete(userId);
    });
  }

  has(userId: string): boolean {
    return this.users.has(userId);
  }

  /** Counts a frame from this user, and says whether it is within their rate. */
  admitFrame(userId: string, now: Date): boolean {
    const user = this.users.get(userId);
    if (!user) return false;
    const minute = Math.floor(now.getTime() / MINUTE);
    user.framesThisMinute = user.minute === minute ? user.framesThisMinute + 1 : 1;
    user.minute = minute;
    return user.framesThisMinute <= this.framesPerMinute;
  }

  apply(event: BusEvent): void {
    if (event.kind === 'frame') {
      const text = JSON.stringify(event.frame);
      for (const { socket } of this.of(event.to)) sendText(socket, text);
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

  private of(to: readonly string[] | 'everyone'): Connection[] {
    return (to === 'everyone' ? [...this.users.keys()] : to).flatMap(
      (id) => this.users.get(id)?.connections ?? [],
    );
  }
}
