import { LIMITS } from '@alumni/contract';
import { consoleRoutes, type Submission } from '@alumni/contract/console';
import { and, eq, isNotNull, isNull, or } from 'drizzle-orm';
import { type Api, DONE } from '../../http/api';
import { found, isAnyOf } from '../../platform/database/queries';
import { newestFirst } from '../../platform/paging';
import { announceChange, type Reading } from '../../platform/work';
import type { Services } from '../../services';
import { downloadOf } from '../attachments/storage';
import { files } from '../attachments/tables';
import { profiles } from '../profiles/tables';
import { ownProfileOf } from '../profiles/view';
import { decideVerification } from '../verification/decisions';
import { documents, submissions } from '../verification/tables';
import { logAction } from './log';

const undecided = isNull(submissions.decidedAt);
const approved = eq(profiles.verifyStatus, 'approved');

async function longestWaiting({ db }: Reading): Promise<Submission[]> {
  const rows = await db
    .select()
    .from(submissions)
    .innerJoin(profiles, eq(profiles.userId, submissions.userId))
    .where(undecided)
    .orderBy(submissions.submittedAt)
    .limit(LIMITS.maxPageSize);
  const attached = await db
    .select({
      submissionId: documents.submissionId,
      id: files.id,
      kind: documents.kind,
      mediaType: files.mediaType,
    })
    .from(documents)
    .innerJoin(files, eq(files.id, documents.fileId))
    .where(
      isAnyOf(
        documents.submissionId,
        rows.map((row) => row.submissions.id),
      ),
    );
  return rows.map(({ submissions: { id, legalName, submittedAt }, profiles: profile }) => ({
    id,
    legalName,
    submittedAt: submittedAt.toISOString(),
    profile: ownProfileOf(profile),
    documents: attached.filter(({ submissionId }) => submissionId === id),
  }));
}

export function verificationRoutes(api: Api, services: Services): void {
  api.handle(consoleRoutes.listSubmissions, async (reading) => ({
    items: await longestWaiting(reading),
    waiting: await reading.db.$count(submissions, undecided),
  }));

  api.handle(consoleRoutes.getDocument, async (reading, { caller, params }) => {
    const { files: file } = found(
      await reading.db
        .select()
        .from(files)
        .innerJoin(documents, eq(documents.fileId, files.id))
        .where(eq(files.id, params.id)),
    );
    await logAction(reading, caller, 'open_document', file.ownerId);
    return downloadOf(services.files, file);
  });

  api.write(consoleRoutes.approve, async (work, { caller, params, body }) => {
    const userId = await decideVerification(work, params.id, { approve: true, ...body });
    await logAction(work, caller, 'approve', userId);
    if (body.recruiter) await logAction(work, caller, 'grant_recruiter', userId);
    return DONE;
  });

  api.write(consoleRoutes.reject, async (work, { caller, params, body }) => {
    await logAction(
      work,
      caller,
      'reject',
      await decideVerification(work, params.id, { approve: false, ...body }),
    );
    return DONE;
  });

  api.handle(consoleRoutes.listRecruiters, async ({ db }, { query }) => {
    const paging = newestFirst(profiles.rulesAcceptedAt, profiles.userId, query);
    const holdsOrAsks = or(eq(profiles.isRecruiter, true), isNotNull(profiles.recruiterRequestedAt));
    const rows = await db
      .select()
      .from(profiles)
      .where(and(approved, holdsOrAsks, paging.where))
      .orderBy(...paging.orderBy)
      .limit(paging.limit);
    return paging.page(
      rows,
      (row) => [row.rulesAcceptedAt, row.userId],
      (row) => ({ userId: row.userId, profile: ownProfileOf(row) }),
    );
  });

  api.write(consoleRoutes.setRecruiter, async (work, { caller, params, body }) => {
    const { userId } = found(
      await work.db
        .update(profiles)
        .set({ isRecruiter: body.recruiter, recruiterRequestedAt: null })
        .where(and(approved, eq(profiles.userId, params.id)))
        .returning(),
    );
    await logAction(work, caller, body.recruiter ? 'grant_recruiter' : 'revoke_recruiter', userId);
    announceChange(work, [userId], 'account');
    return DONE;
  });
}
