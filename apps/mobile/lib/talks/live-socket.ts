import { CLOSE_CODES, LIMITS, type ClientFrame, type ServerFrame } from '@alumni/contract';

export interface SocketEvents {
  onText: (text: string) => void;
  onClose: (code: number) => void;
}

export interface OpenedSocket {
  send: (text: string) => void;
  close: () => void;
}

export type SocketFactory = (events: SocketEvents) => OpenedSocket;

/** `replaced` waits for the user: reconnecting at once would only push out another of their windows. */
export type SocketStatus = 'paused' | 'connecting' | 'live' | 'replaced' | 'refused';

export interface SocketTiming {
  firstRetryMs: number;
  longestRetryMs: number;
  /** How long the server may be silent before it is pinged. */
  quietMs: number;
  /** How long it may take to greet, answer a ping or acknowledge a message. */
  answerMs: number;
}

export const TIMING: SocketTiming = {
  firstRetryMs: 500,
  longestRetryMs: 30_000,
  quietMs: 25_000,
  answerMs: LIMITS.callTimeoutMs,
};

/** Doubles with each failure. Half of it is random, so that clients do not all return together. */
export function retryDelay(failures: number, timing: SocketTiming): number {
  const ceiling = Math.min(timing.longestRetryMs, timing.firstRetryMs * 2 ** failures);
  return (ceiling * (1 + Math.random())) / 2;
}

interface Listener {
  onFrame: (frame: ServerFrame) => void;
  onStatus: (status: SocketStatus) => void;
}

/** Keeps one socket to the server alive for as long as the app is in front. */
export class LiveSocket {
  private status: SocketStatus = 'paused';
  private socket: OpenedSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private pinged = false;

  constructor(
    private readonly open: SocketFactory,
    private readonly timing: SocketTiming,
    private readonly listener: Listener,
  ) {}

  /** Connects now, without waiting out a delay. A socket that looks open is made to prove it. */
  resume(): void {
    if (this.status === 'live') return this.probe();
    this.failures = 0;
    if (!this.socket) this.connect();
  }

  pause(): void {
    this.leave('paused');
  }

  send(frame: ClientFrame): void {
    if (this.status === 'live') this.socket?.send(JSON.stringify(frame));
  }

  /** A socket can die with no close event, and only an unanswered ping shows it. */
  probe(): void {
    if (this.status !== 'live' || this.pinged) return;
    this.pinged = true;
    this.after(this.timing.answerMs, () => this.retry());
    this.send({ type: 'ping' });
  }

  private connect(): void {
    this.setStatus('connecting');
    this.after(this.timing.answerMs, () => this.retry());
    const socket = this.open({
      onText: (text) => this.socket === socket && this.receive(JSON.parse(text) as ServerFrame),
      onClose: (code) => this.socket === socket && this.closed(code),
    });
    this.socket = socket;
  }

  private receive(frame: ServerFrame): void {
    this.pinged = false;
    this.after(this.timing.quietMs, () => this.probe());
    // A greeting alone is no proof of health: a server that drops each socket at once still gets backed off from.
    if (frame.type === 'ready') this.setStatus('live');
    else this.failures = 0;
    this.listener.onFrame(frame);
  }

  private closed(code: number): void {
    if (code === CLOSE_CODES.signedOut || code === CLOSE_CODES.suspended) this.leave('refused');
    else if (code === CLOSE_CODES.replaced) this.leave('replaced');
    else this.retry();
  }

  private retry(): void {
    this.leave('connecting');
    this.after(retryDelay(this.failures++, this.timing), () => this.connect());
  }

  private leave(status: SocketStatus): void {
    const { socket } = this;
    this.socket = null;
    clearTimeout(this.timer);
    socket?.close();
    this.setStatus(status);
  }

  private after(ms: number, act: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(act, ms);
  }

  private setStatus(status: SocketStatus): void {
    if (status === this.status) return;
    this.status = status;
    this.listener.onStatus(status);
  }
}

/** The factory for the standard WebSocket of a phone, a browser or Node. */
export function webSocketTo(url: () => string, Socket?: typeof WebSocket): SocketFactory {
  return ({ onText, onClose }) => {
    const socket = new (Socket ?? WebSocket)(url());
    socket.onmessage = ({ data }) => onText(String(data));
    socket.onclose = ({ code }) => onClose(code);
    // A close event follows each error.
    socket.onerror = () => undefined;
    return { send: (text) => socket.send(text), close: () => socket.close() };
  };
}
