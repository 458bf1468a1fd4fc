import type { ClientFrame, ServerFrame } from '@alumni/contract';
import type { SocketEvents, SocketFactory } from '../../lib/talks/live-socket';

export type SocketEvent = ServerFrame | { type: 'close'; code: number };

interface Script {
  /** Played to each new socket. */
  greeting?: SocketEvent[];
  /** Played in answer to each frame that the client sends. */
  answer?: (frame: ClientFrame) => SocketEvent[];
}

/** A socket that replays scripted events, and records what it is sent. */
export class ScriptedSocket {
  readonly sent: ClientFrame[] = [];
  opened = 0;
  private events: SocketEvents | null = null;

  constructor(public script: Script = { greeting: [{ type: 'ready' }] }) {}

  get isOpen() {
    return this.events !== null;
  }

  readonly open: SocketFactory = (events) => {
    this.opened++;
    this.events = events;
    const playSoon = (scripted: SocketEvent[] = []) =>
      void Promise.resolve().then(() => this.events === events && this.play(...scripted));
    playSoon(this.script.greeting);
    return {
      send: (text) => {
        const frame = JSON.parse(text) as ClientFrame;
        this.sent.push(frame);
        playSoon(this.script.answer?.(frame));
      },
      close: () => {
        if (this.events === events) this.events = null;
      },
    };
  };

  play(...scripted: SocketEvent[]) {
    for (const event of scripted) {
      if (event.type === 'close') this.events?.onClose(event.code);
      else this.events?.onText(JSON.stringify(event));
    }
  }
}
