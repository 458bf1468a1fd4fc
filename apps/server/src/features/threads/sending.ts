import { ApiError, type Message, type MessageInput, type ScreenedField } from '@alumni/contract';

import type { z } from 'zod';
import { Batcher } from '../../platform/batcher';
import type { Transact } from '../../platform/work';
import type { Services } from '../../services';
import { fileIdOf } from '../attachments/storage';
import { fileFlags } from '../safety/cases';
import { screen } from '../screening/screen';
import type { WordListCache } from '../screening/word-list';
import { deliver, type UserDraft } from './delivery';
import { flagSplitTexts } from './split-text';

const MAX_BATCH = 256;

interface Send {
  draft: UserDraft;
  flags: ScreenedField[];
}

export type MessageQueue = Batcher<Send, Message>;

export function draftOf(
  threadId: string,
  senderId: string,
  { text, attachmentUrl, clientId }: MessageInput,
): UserDraft {
  return {
    threadId,
    senderId,
    kind: 'text',
    text,
    clientId: clientId ?? null,
    attachmentId: attachmentUrl ? fileIdOf(attachmentUrl) : null,
  };
}

/** Messages that wait together commit together, which costs one sync of the disk for all of them. */
export function createMessageQueue(transact: Transact, wordList: WordListCache): MessageQueue {
  return new Batcher<Send, Message>(MAX_BATCH, async (sends) => {
    const { checker } = await wordList.current();
    return transact(async (work) => {
      const outcomes = await deliver(
        work,
        sends.map(({ draft }) => draft),
      );
      const fresh: Message[] = [];
      for (const [index, { draft, flags }] of sends.entries()) {
        const outcome = outcomes[index];
        if (!outcome || outcome instanceof ApiError) continue;
        const { message, isNew } = outcome;
        if (isNew) {
          fresh.push(message);
          await fileFlags(work, { type: 'message', id: message.id }, draft.senderId, flags);
        } else {
          // The sender missed the acknowledgement, and only they need it again.
          work.announce({ kind: 'frame', to: [draft.senderId], frame: { type: 'message', message } });
        }
      }
      await flagSplitTexts(work, checker, fresh);
      return outcomes.map((outcome) => (outcome instanceof ApiError ? outcome : outcome.message));
    });
  });
}

export async function sendMessage(
  services: Services,
  schema: z.ZodType,
  send: MessageInput & { threadId: string; senderId: string },
): Promise<Message> {
  const flags = await screen(services, send.senderId, schema, send);
  return services.messageQueue.add({ draft: draftOf(send.threadId, send.senderId, send), flags });
}
