import { Duplex } from 'node:stream';
import { MessageChannel, type MessagePort, type Worker } from 'node:worker_threads';

/** Stands in for the TCP socket of a `pg` client, so that one driver serves both databases. */
export class ThreadSocket extends Duplex {
  private readonly port: MessagePort;

  constructor(thread: Worker) {
    super();
    const { port1, port2 } = new MessageChannel();
    this.port = port1
      .on('message', (reply: Uint8Array) => this.push(reply))
      .once('close', () => this.destroy());
    thread.postMessage(port2, [port2]);
  }

  connect(): void {
    process.nextTick(() => this.emit('connect'));
  }

  setNoDelay(): void {}

  ref(): void {}

  override _read(): void {}

  /** `pg` corks the parts of a query, so that they cross to the thread as one message. */
  override _writev(parts: { chunk: Buffer }[], done: () => void): void {
    const request = new Uint8Array(Buffer.concat(parts.map(({ chunk }) => chunk)));
    this.port.postMessage(request, [request.buffer]);
    done();
  }

  override _final(done: () => void): void {
    this.port.close();
    done();
  }

  override _destroy(error: Error | null, done: (error: Error | null) => void): void {
    this.port.close();
    done(error);
  }
}
