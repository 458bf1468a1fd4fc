import { consoleRoutes, type Submission } from '@alumni/contract/console';
import { and, eq, isNotNull, isNull, not, or } from 'drizzle-orm';
import { type Api, DONE } from '../../http/api';
import { found, isAnyOf } from '../../platform/database/queries';
import type { Db } from '../../platform/database/types';
import { newestFirst, oldestFirst } from '../../platform/paging';
import { announceChange } from '../../platform/work';
import type { Services } from '../../services';
import { downloadOf } from '../attachments/storage';
import { files } from '../attachments/tables';
import { profiles } from '../profiles/tables';
import { ownProfileOf } from '../profiles/view';
import { decideVerification } from '../verification/decisions';
import { documents, submissions } from '../verification/tables';
import { logAction } from './log';
import { onlyRow, type Selection } from './selection';

const undecided = isNull(submissions.decidedAt);
const approved = eq(profiles.verifyStatus, 'approved');
const asksToRecruit = isNotNull(profiles.recruiterRequestedAt);
const recruits = eq(profiles.isRecruiter, true);

export async function countWaitingWorkers(db: Db): Promise<{ verification: number; recruiters: number }> {
  return {
    verification: await db.$count(submissions, undecided),
    recruiters: await db.$count(profiles, and(approved, asksToRecruit, not(recruits))),
  };
}

async function loadSubmissions(db: Db, { where, orderBy, limit }: Selection): Promise<Submission[]> {
  const rows = await db
    .select()
    .from(submissions)
    .innerJoin(profiles, eq(profiles.userId, submissions.userId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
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
  return rows.map(
    ({ submissions: { id, userId, legalName, submittedAt, decidedAt }, profiles: profile }) => ({
      id,
      userId,
      legalName,
      submittedAt: submittedAt.toISOString(),
      decidedAt: decidedAt?.toISOString() ?? null,
      profile: ownProfileOf(profile),
      documents: attached.filter(({ submissionId }) => submissionId === id),
    }),
  );
}

export function verificationRoutes(api: Api, services: Services): void {
  api.handle(consoleRoutes.listSubmissions, async ({ db }, { query }) => {
    const paging = oldestFirst(submissions.submittedAt, submissions.id, query);
    const rows = await loadSubmissions(db, { ...paging, where: and(undecided, paging.where) });
    return {
      ...paging.page(
        rows,
        ({ submittedAt, id }) => [new Date(submittedAt), id],
        (row) => row,
      ),
      waiting: await db.$count(submissions, undecided),
    };
  });

  api.handle(consoleRoutes.getSubmission, async ({ db }, { params }) =>
    found(
      await loadSubmissions(db, onlyRow(submissions.id, params.id)),
      'These documents have been replaced or erased.',
    ),
  );

  api.handle(consoleRoutes.getDocument, async (reading, { caller, params }) => {
    const { files: file } = found(
      await reading.db
        .select()
        .from(files)
        .innerJoin(documents, eq(documents.fileId, files.id))
        .where(eq(files.id, params.id)),
    );
    await logAction(reading, caller, 'open_document', { userId: file.ownerId });
    return downloadOf(services.files, file);
  });

  api.write(consoleRoutes.approve, async (work, { caller, params, body }) => {
    const userId = await decideVerification(work, params.id, { approve: true, ...body });
    await logAction(work, caller, 'approve', { userId });
    if (body.recruiter) await logAction(work, caller, 'grant_recruiter', { userId });
    return DONE;
  });

  api.write(consoleRoutes.reject, async (work, { caller, params, body }) => {
    const userId = await decideVerification(work, params.id, { approve: false, ...body });
    await logAction(work, caller, 'reject', { userId });
    return DONE;
  });

  api.handle(consoleRoutes.listRecruiters, async ({ db }, { query }) => {
    const paging = newestFirst(profiles.rulesAcceptedAt, profiles.userId, query);
    const wanted = {
      asking: and(asksToRecruit, not(recruits)),
      holding: recruits,
      both: or(recruits, asksToRecruit),
    };
    const rows = await db
      .select()
      .from(profiles)
      .where(and(approved, wanted[query.only ?? 'both'], paging.where))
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
    await logAction(work, caller, body.recruiter ? 'grant_recruiter' : 'revoke_recruiter', { userId });
    announceChange(work, [userId], 'account');
    return DONE;
  });
}
