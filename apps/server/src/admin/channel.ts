// Only one process can open the embedded database, so a running server carries out orders for the admin command.
// They talk over a local socket, in lines of JSON.
import { once } from 'node:events';
import { chmodSync } from 'node:fs';
import { connect, createServer, type Socket } from 'node:net';
import { createInterface } from 'node:readline';
import { OperatorError } from '../platform/operator-error';
import { digest } from '../platform/secrets';
import type { Services } from '../services';
import { publishAddress, readAddress, withdrawAddress } from './address';
import { carryOut, type Order, orderSchema } from './orders';
import type { Output } from './output';

type Reply = { progress: string } | { bytes: string } | { result: string } | { failure: string };

const BYTES_PER_LINE = 96 * 1024;

// A backup keeps a copy of the database while it waits, so a caller that stops reading is dropped.
const STALL_MS = 60_000;

async function answer(services: Services, origin: string, secret: string, socket: Socket): Promise<void> {
  const reply = (line: Reply, done?: (error?: Error | null) => void): boolean =>
    socket.write(`${JSON.stringify(line)}\n`, done);

  async function write(bytes: Buffer): Promise<void> {
    for (let at = 0; at < bytes.length; at += BYTES_PER_LINE) {
      const stall = setTimeout(() => socket.destroy(), STALL_MS);
      const error = await new Promise((done) =>
        reply({ bytes: bytes.toString('base64', at, at + BYTES_PER_LINE) }, done),
      );
      clearTimeout(stall);
      if (error || socket.destroyed) throw new OperatorError('The admin command stopped reading.');
    }
  }

  try {
    // Errors of the socket come here too, and the writes meet them anyway.
    const lines = createInterface(socket).on('error', () => undefined);
    const [line] = (await once(lines, 'line')) as [string];
    const request = JSON.parse(line) as { secret: string; order: unknown };
    if (digest(request.secret) !== digest(secret)) throw new OperatorError('The admin secret is not right.');
    const output = { write, progress: (progress: string) => void reply({ progress }) };
    reply({ result: await carryOut(services, origin, orderSchema.parse(request.order), output) });
  } catch (err) {
    if (!(err instanceof OperatorError)) services.log.error({ err }, 'An admin command failed');
    reply({
      failure:
        err instanceof OperatorError
          ? err.message
          : "It failed. See that the disk has free space, and the server's log for the cause.",
    });
  }
  socket.end();
}

/** Returns the function that stops taking orders, and cuts off any that is under way. */
export async function takeOrders(services: Services, origin: string): Promise<() => void> {
  const { dataDir } = services.config;
  const { path, secret } = publishAddress(dataDir);
  const callers = new Set<Socket>();
  const server = createServer((socket) => {
    callers.add(socket.once('close', () => callers.delete(socket)));
    void answer(services, origin, secret, socket);
  });
  await once(server.listen(path), 'listening');
  if (process.platform !== 'win32') chmodSync(path, 0o600);
  return () => {
    server.close();
    for (const socket of callers) socket.destroy();
    withdrawAddress(dataDir);
  };
}

/** Undefined if no server is taking orders for this folder. */
export async function sendOrder(dataDir: string, order: Order, output: Output): Promise<string | undefined> {
  const address = readAddress(dataDir);
  if (!address) return undefined;
  const socket = connect(address.path);
  if (!(await once(socket, 'connect').catch(() => null))) return undefined;
  socket.write(`${JSON.stringify({ secret: address.secret, order })}\n`);
  try {
    for await (const line of createInterface(socket)) {
      const reply = JSON.parse(line) as Reply;
      if ('result' in reply) return reply.result;
      if ('failure' in reply) throw new OperatorError(reply.failure);
      if ('progress' in reply) output.progress(reply.progress);
      else await output.write(Buffer.from(reply.bytes, 'base64'));
    }
  } catch (error) {
    // Anything else is a line cut short or a reset connection.
    if (error instanceof OperatorError) throw error;
  } finally {
    socket.destroy();
  }
  throw new OperatorError('The server stopped before it had finished. Run the command again.');
}
