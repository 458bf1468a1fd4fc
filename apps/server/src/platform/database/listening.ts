import pg from 'pg';
import type { Listener } from './types';

const RECONNECT_MS = 500;

// A connection that a firewall or a failover has dropped stays silent until something is sent on it.
const PULSE_MS = 5000;

/** The advisory lock that every server shares while it runs. */
export const SERVING_LOCK = "hashtext('serving')";

/** Listens on a connection of its own, and reconnects until the returned function is called. */
export async function keepListening(
  settings: pg.ClientConfig,
  channel: string,
  listener: Listener,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let state: 'listening' | 'lost' | 'stopped' = 'lost';

  function become(next: typeof state): void {
    if (state === 'stopped' || state === next) return;
    state = next;
    listener.onGap();
  }

  async function connect(): Promise<void> {
    if (state === 'stopped') return;
    client = new pg.Client({ ...settings, query_timeout: 2 * PULSE_MS });
    // Every error is followed by "end".
    client.on('error', () => undefined);
    client.on('notification', ({ payload = '' }) => listener.onPayload(payload));
    client.once('end', () => {
      become('lost');
      setTimeout(() => connect().catch(drop(client)), RECONNECT_MS).unref();
    });
    await client.connect();
    await client.query(
      `select pg_advisory_lock_shared(${SERVING_LOCK}); listen ${pg.escapeIdentifier(channel)}`,
    );
    become('listening');
  }

  const drop = (failed: pg.Client) => (): void => void failed.connection.stream.destroy();

  await connect();
  const pulse = setInterval(
    () => state === 'listening' && client.query('').catch(drop(client)),
    PULSE_MS,
  ).unref();
  return () => {
    state = 'stopped';
    clearInterval(pulse);
    return client.end();
  };
}
