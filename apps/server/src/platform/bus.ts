import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { CLOSE_CODES, type ServerFrame } from '@alumni/contract';
import { sql } from 'drizzle-orm';
import { prepared } from './database/prepared';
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

// NOTIFY takes under 8,000 bytes, of which the sender's id and the brackets need a few.
const PAYLOAD_BYTES = 7900;
const RECIPIENTS_PER_EVENT = 100;

const bytesOf = (json: string): number => Buffer.byteLength(json) + 1;

function fitForNotify(event: BusEvent): BusEvent[] {
  if (event.kind !== 'frame') return [event];
  const { to, frame } = event;
  if (to !== 'everyone' && frame.type === 'message')
    return [{ kind: 'message_elsewhere', to, messageId: frame.message.id }];
  if (to !== 'everyone' && to.length > RECIPIENTS_PER_EVENT)
    return chunks(to, RECIPIENTS_PER_EVENT).flatMap((some) => fitForNotify({ ...event, to: some }));
  if (bytesOf(JSON.stringify(event)) <= PAYLOAD_BYTES) return [event];
  // Too large to carry. An app that reconnects fetches what it missed.
  if (to === 'everyone') return [{ kind: 'gap' }];
  return to.map((userId) => ({ kind: 'disconnect', userId, code: CLOSE_CODES.restarting }));
}

function chunks<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** As few JSON arrays as will hold the events, in order. */
function pack(events: BusEvent[]): string[] {
  const payloads: string[][] = [];
  let room = 0;
  for (const event of events.flatMap(fitForNotify)) {
    const text = JSON.stringify(event);
    const bytes = bytesOf(text);
    if (bytes > room) {
      payloads.push([]);
      room = PAYLOAD_BYTES;
    }
    payloads.at(-1)?.push(text);
    room -= bytes;
  }
  return payloads.map((texts) => `[${texts.join()}]`);
}

// JSON holds no raw line break, so one parameter can carry every payload.
const notify = prepared<{ lines: string }>(
  sql`select pg_notify(${CHANNEL}, unnest(string_to_array(${sql.placeholder('lines')}, chr(10))))`,
);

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
    const payloads = pack(events).map((payload) => this.origin + payload);
    await notify(transaction, { lines: payloads.join('\n') });
  }
}
