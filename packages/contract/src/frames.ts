import { z } from 'zod';
import type { ErrorBody } from './core/errors';
import { id } from './core/fields';
import type { RequestState } from './routes/requests';
import { type Message, messageInput } from './routes/threads';

export const sendFrameSchema = messageInput.safeExtend({ type: z.literal('send'), threadId: id });

export const clientFrameSchema = z.discriminatedUnion(
  'type',
  [sendFrameSchema, z.object({ type: z.literal('ping') })],
  {
    error: 'A frame is a JSON object whose type is "send" or "ping".',
  },
);
export type ClientFrame = z.input<typeof clientFrameSchema>;

/** What to fetch again. */
export type Topic = 'account' | 'threads' | 'offers' | 'timeline' | 'people' | 'refuse_list';

export type ServerFrame =
  /** From here on nothing is missed, so this is the moment to catch up. */
  | { type: 'ready' }
  | { type: 'pong' }
  /** A new message, or a changed one under the same id. It also acknowledges a send, by `clientId`. */
  | { type: 'message'; message: Message }
  | { type: 'removed'; threadId: string; messageId: string; changedAt: string }
  | {
      type: 'request_state';
      requestId: string;
      fromId: string;
      toId: string;
      state: RequestState;
      threadId: string | null;
    }
  | { type: 'changed'; topic: Topic }
  /** `rule` is the content rule that was broken, or else the error's code. */
  | (Omit<ErrorBody, 'rule'> & { type: 'error'; rule: string; clientId?: string });

export const CLOSE_CODES = {
  signedOut: 4401,
  suspended: 4403,
  /** The user opened more sockets than allowed, and this was the oldest. */
  replaced: 4429,
  /** Reconnect and catch up. */
  restarting: 1012,
} as const;
