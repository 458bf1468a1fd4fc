import { ApiError, attachmentName, routes } from '@alumni/contract';
import { and, eq, isNotNull, isNull, lte, notExists, or } from 'drizzle-orm';
import type { Feature } from '../../feature';
import { DAY, shifted } from '../../platform/clock';
import { found, only } from '../../platform/database/queries';
import { screen } from '../screening/screen';
import { findOpenThread, hasMember } from '../threads/membership';
import { messages, threads } from '../threads/tables';
import { readForm } from './intake';
import { attachmentOf, deleteFiles, downloadOf, storeFiles, sweepOrphans } from './storage';
import { files } from './tables';

export const attachments: Feature = {
  routes(api, services) {
    api.handle(routes.uploadAttachment, async (reading, { caller, params, request }) => {
      const thread = await findOpenThread(reading, params.id, caller.id);
      const { file } = (await readForm(request, routes.uploadAttachment.multipart.files)).files;
      const { data: named, error } = attachmentName.safeParse({ file: file.name });
      if (error) throw ApiError.fromIssues(error.issues);
      const nameFlags = await screen(services, caller.id, attachmentName, named);
      const upload = {
        ownerId: caller.id,
        threadId: thread.id,
        files: [{ ...file, name: named.file, nameFlags }],
      };
      return storeFiles(services, upload, async (_, stored) => attachmentOf(only(stored)));
    });

    api.handle(routes.getFile, async ({ db }, { caller, params }) => {
      const sentAndShown = and(eq(messages.removed, false), hasMember(caller.id));
      const ownAndUnsent = and(isNull(messages.id), eq(files.ownerId, caller.id));
      const { file } = found(
        await db
          .select({ file: files })
          .from(files)
          .innerJoin(threads, eq(threads.id, files.threadId))
          .leftJoin(messages, eq(messages.attachmentId, files.id))
          .where(and(eq(files.id, params.id), or(sentAndShown, ownAndUnsent))),
      );
      return downloadOf(services.files, file);
    });
  },

  jobs: [
    {
      name: 'delete attachments that were never sent',
      every: 'night',
      run: ({ transact, files: store }) =>
        transact((work) => {
          const sent = work.db.select().from(messages).where(eq(messages.attachmentId, files.id));
          return deleteFiles(
            work,
            store,
            and(isNotNull(files.threadId), lte(files.uploadedAt, shifted(work.now, -DAY)), notExists(sent)),
          );
        }),
    },
    { name: 'sweep files that have no record', every: 'night', run: sweepOrphans },
  ],
};
