import { ApiError, type Message, type MessageInput, type ScreenedField } from '@alumni/contract';
import { Batcher } from '../../platform/batcher';
import type { Transact } from '../../platform/work';
import { fileIdOf } from '../attachments/storage';
import { fileFlags } from '../safety/cases';
import type { WordListCache } from '../screening/word-list';
import { deliver, type UserDraft } from './delivery';
import { type Fresh, SplitTexts } from './split-text';

const MAX_BATCH = 256;
// While one batch waits for the database, another has the processor.
const LANES = 2;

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
  const splitTexts = new SplitTexts();

  async function commit(take: () => Send[]): Promise<(Message | ApiError)[]> {
    const { across } = await wordList.current();
    return transact(async (work) => {
      // Only now, so that what arrived during the wait for a connection joins in.
      const sends = take();
      const outcomes = await deliver(
        work,
        sends.map(({ draft }) => draft),
      );
      const fresh: Fresh[] = [];
      for (const [index, { draft, flags }] of sends.entries()) {
        const outcome = outcomes[index];
        if (!outcome || outcome instanceof ApiError) continue;
        const { message, follows } = outcome;
        if (follows) {
          fresh.push({ message, follows });
          if (flags.length > 0)
            await fileFlags(work, { type: 'message', id: message.id }, draft.senderId, flags);
        } else {
          // The sender missed the acknowledgement, and only they need it again.
          work.announce({ kind: 'frame', to: [draft.senderId], frame: { type: 'message', message } });
        }
      }
      await splitTexts.flag(work, across, fresh);
      return outcomes.map((outcome) => (outcome instanceof ApiError ? outcome : outcome.message));
    });
  }

  return new Batcher<Send, Message>({
    maxBatch: MAX_BATCH,
    lanes: LANES,
    keyOf: ({ draft }) => draft.threadId,
    run: commit,
  });
}
