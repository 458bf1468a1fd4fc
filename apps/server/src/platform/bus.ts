import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { ServerFrame } from '@alumni/contract';
import { sql } from 'drizzle-orm';
import { recordset } from './database/queries';
import type { Database, Db } from './database/types';

/** Something that every server process must learn of once it is committed. */
export type BusEvent =
  | { kind: 'frame'; to: readonly string[] | 'everyone'; frame: ServerFrame }
  /** A message frame from another process, whose content must be read from the database. */
  | { kind: 'message_elsewhere'; to: readonly string[]; messageId: string }
  | { kind: 'disconnect'; userId: string; code: number; onlySession?: string; exceptSession?: string }
  | { kind: 'word_list_changed' }
  /** This process may have missed events. */
  | { kind: 'gap' };

const CHANNEL = 'alumni_match';

// NOTIFY takes under 8,000 bytes, and an event with two recipients and no text is under 400.
const EVENTS_PER_PAYLOAD = 20;
const RECIPIENTS_PER_EVENT = 2;

function chunks<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

function fitForNotify(event: BusEvent): BusEvent[] {
  if (event.kind !== 'frame' || event.to === 'everyone') return [event];
  if (event.frame.type === 'message')
    return [{ kind: 'message_elsewhere', to: event.to, messageId: event.frame.message.id }];
  return chunks(event.to, RECIPIENTS_PER_EVENT).map((to) => ({ ...event, to }));
}

export class Bus extends EventEmitter<{ events: [BusEvent[]] }> {
  private readonly origin = randomUUID();

  constructor(private readonly database: Database) {
    super();
  }

  async listenToOtherProcesses(): Promise<void> {
    await this.database.listen?.(CHANNEL, {
      onPayload: (payload) => {
        if (!payload.startsWith(this.origin))
          this.emit('events', JSON.parse(payload.slice(this.origin.length)));
      },
      onGap: () => this.emit('events', [{ kind: 'gap' }]),
    });
  }

  /** Runs inside the transaction, so that other processes hear of exactly what commits. */
  async tellOtherProcesses(transaction: Db, events: BusEvent[]): Promise<void> {
    if (!this.database.listen || events.length === 0) return;
    const payloads = chunks(events.flatMap(fitForNotify), EVENTS_PER_PAYLOAD).map((chunk) => ({
      payload: this.origin + JSON.stringify(chunk),
    }));
    await transaction.execute(
      sql`select pg_notify(${CHANNEL}, payload) from ${recordset(payloads)} as t(payload text)`,
    );
  }
}
