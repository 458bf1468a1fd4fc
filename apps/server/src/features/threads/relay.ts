import type { Logger } from 'pino';
import { Batcher } from '../../platform/batcher';
import type { BusEvent } from '../../platform/bus';
import type { Db } from '../../platform/database/types';
import type { Sockets } from '../../platform/sockets';
import { viewMessagesById } from './view';

type Elsewhere = Extract<BusEvent, { kind: 'message_elsewhere' }>;

const MAX_BATCH = 500;

/** Passes messages that another process committed to the sockets on this one, in order. */
export function relayMessagesFromElsewhere(
  db: Db,
  sockets: Sockets,
  log: Logger,
): (event: Elsewhere) => void {
  async function relay(take: () => Elsewhere[]): Promise<null[]> {
    const events = take();
    try {
      const ids = events.map(({ messageId }) => messageId);
      const byId = new Map((await viewMessagesById(db, ids)).map((message) => [message.id, message]));
      for (const { to, messageId } of events) {
        const message = byId.get(messageId);
        if (message) sockets.apply({ kind: 'frame', to, frame: { type: 'message', message } });
      }
    } catch (err) {
      log.error({ err }, 'Could not relay messages');
      sockets.askAllToReconnect();
    }
    return events.map(() => null);
  }
  const queue = new Batcher({
    maxBatch: MAX_BATCH,
    lanes: 1,
    keyOf: ({ messageId }) => messageId,
    run: relay,
  });

  return (event) => {
    if (event.to.some((userId) => sockets.has(userId))) void queue.add(event);
  };
}
