import { ApiError, DOCUMENT_KINDS, LIMITS, routes, verificationFields } from '@alumni/contract';
import { eq, lte } from 'drizzle-orm';
import type { Feature } from '../../feature';
import { DAY, shifted } from '../../platform/clock';
import { found, only } from '../../platform/database/queries';
import { readForm } from '../attachments/intake';
import { storeFiles } from '../attachments/storage';
import { type ProfileRow, profiles } from '../profiles/tables';
import { ownProfileOf } from '../profiles/view';
import { eraseSubmissions } from './decisions';
import { documents, submissions } from './tables';

function requireWorker({ role }: ProfileRow): void {
  if (role !== 'worker') throw new ApiError('not_allowed', { message: 'This is for working people only.' });
}

export const verification: Feature = {
  routes(api, services) {
    api.handle(routes.submitVerification, async (_, { caller, request }) => {
      requireWorker(caller.profile);
      const form = await readForm(request, DOCUMENT_KINDS);
      const { data: fields, error } = verificationFields.safeParse(form.fields);
      if (error) throw ApiError.fromIssues(error.issues);
      // The name that a phone gave the photo is of no use, and could be personal.
      const files = DOCUMENT_KINDS.map((kind) => ({
        ...form.files[kind],
        name: form.files[kind].name.replace(/^.*\./s, `${kind}.`),
      }));

      return storeFiles(services, { ownerId: caller.id, threadId: null, files }, async (work, stored) => {
        const { db, now } = work;
        const isTheirs = eq(profiles.userId, caller.id);
        if (only(await db.select().from(profiles).where(isTheirs)).verifyStatus === 'approved') {
          throw new ApiError('wrong_state', { message: 'You are already verified.' });
        }
        await eraseSubmissions(work, services.files, eq(submissions.userId, caller.id));
        const { id } = only(
          await db
            .insert(submissions)
            .values({ userId: caller.id, legalName: fields.legalName, submittedAt: now })
            .returning(),
        );
        await db.insert(documents).values(
          DOCUMENT_KINDS.map((kind, index) => ({
            submissionId: id,
            kind,
            fileId: only(stored.slice(index)).id,
          })),
        );
        const pending = {
          verifyStatus: 'pending',
          verifyReason: null,
          recruiterRequestedAt: fields.wantsRecruiter ? now : null,
        } as const;
        return ownProfileOf(only(await db.update(profiles).set(pending).where(isTheirs).returning()));
      });
    });

    api.write(routes.askToBeRecruiter, async ({ db, now }, { caller: { id, profile } }) => {
      requireWorker(profile);
      if (profile.isRecruiter || profile.recruiterRequestedAt) return ownProfileOf(profile);
      return ownProfileOf(
        found(
          await db
            .update(profiles)
            .set({ recruiterRequestedAt: now })
            .where(eq(profiles.userId, id))
            .returning(),
        ),
      );
    });
  },

  jobs: [
    {
      name: 'erase documents after their decision',
      every: 'minute',
      run: ({ transact, files }) =>
        transact((work) =>
          eraseSubmissions(
            work,
            files,
            lte(submissions.decidedAt, shifted(work.now, -LIMITS.documentLifeDays * DAY)),
          ),
        ),
    },
  ],
};
