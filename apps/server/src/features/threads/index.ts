import { routes } from '@alumni/contract';
import { and, eq } from 'drizzle-orm';
import type { Feature } from '../../feature';
import { DONE } from '../../http/api';
import { found } from '../../platform/database/queries';
import { newestFirst } from '../../platform/paging';
import { files } from '../attachments/tables';
import { cancelVisitShownBy } from '../visits/cancellation';
import { visits } from '../visits/tables';
import { hasMember } from './membership';
import { loadMessages, loadThreads, markRead } from './reading';
import { draftOf } from './sending';
import { messages, threads } from './tables';
import { changeMessages } from './writing';

export const chat: Feature = {
  routes(api, services) {
    api.handle(routes.listThreads, async (reading, { caller, query }) => {
      const paging = newestFirst(threads.lastMessageAt, threads.id, query);
      return paging.page(
        await loadThreads(reading, caller.id, paging),
        ({ lastMessageAt, id }) => [new Date(lastMessageAt), id],
        (thread) => thread,
      );
    });

    api.handle(routes.getThread, async (reading, { caller, params }) =>
      found(
        await loadThreads(reading, caller.id, { where: eq(threads.id, params.id), orderBy: [], limit: 1 }),
      ),
    );

    api.handle(routes.listMessages, (reading, { caller, params, query }) =>
      loadMessages(reading, params.id, caller.id, query),
    );

    api.handle(routes.sendMessage, (_, { caller, params, body, flags }) =>
      services.messageQueue.add({ draft: draftOf(params.id, caller.id, body), flags }),
    );

    api.write(routes.markRead, async (work, { caller, params, body }) => {
      await markRead(work, params.id, caller.id, new Date(body.upTo));
      return DONE;
    });
  },

  reportables: {
    message: {
      async find({ db }, id, reporterId) {
        const [row] = await db
          .select({ message: messages, fileName: files.name, placeName: visits.placeName })
          .from(messages)
          .innerJoin(threads, eq(threads.id, messages.threadId))
          .leftJoin(files, eq(files.id, messages.attachmentId))
          .leftJoin(visits, eq(visits.id, messages.visitId))
          .where(and(eq(messages.id, id), eq(messages.removed, false), hasMember(reporterId)));
        if (!row?.message.senderId) return undefined;
        return {
          authorId: row.message.senderId,
          text: row.placeName ?? [row.message.text, row.fileName].filter(Boolean).join('\n'),
        };
      },
      async setRemoved(work, id, removed) {
        if (removed) await cancelVisitShownBy(work, id);
        await changeMessages(work, and(eq(messages.id, id), eq(messages.removed, !removed)), { removed });
      },
    },
  },
};
