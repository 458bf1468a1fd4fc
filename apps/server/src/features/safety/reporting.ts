import { ApiError, LIMITS } from '@alumni/contract';
import type { Rule } from '@alumni/text-check';
import { and, eq, gt } from 'drizzle-orm';
import type { Reportables } from '../../feature';
import { DAY, shifted } from '../../platform/clock';
import type { Work } from '../../platform/work';
import { lockUsers } from '../accounts/locks';
import { addToCase, type Target } from './cases';
import { reports } from './tables';

export interface Report {
  reporterId: string;
  target: Target;
  rule: Rule | null;
  reason: string;
  clientId: string | undefined;
}

export async function fileReport(
  work: Work,
  reportables: Reportables,
  { target, ...report }: Report,
): Promise<void> {
  const { reporterId, clientId, rule, reason } = report;
  const theirs = eq(reports.reporterId, reporterId);
  await lockUsers(work, reporterId);
  if (clientId && (await work.db.$count(reports, and(theirs, eq(reports.clientId, clientId))))) return;

  const item = await reportables[target.type]?.find(work, target.id, reporterId);
  if (!item) throw new ApiError('not_found');
  if (item.authorId === reporterId)
    throw new ApiError('not_allowed', { message: 'You cannot report yourself.' });

  if (
    (await work.db.$count(reports, and(theirs, gt(reports.createdAt, shifted(work.now, -DAY))))) >=
    LIMITS.reportsPerDay
  ) {
    throw new ApiError('daily_limit', {
      message: `You have sent ${LIMITS.reportsPerDay} reports within a day. You can still block, and report again tomorrow.`,
    });
  }

  const caseId = await addToCase(work, target, item.authorId, 'report', {
    text: item.text,
    rule,
    spans: [],
    reasons: [],
  });
  if (await work.db.$count(reports, and(theirs, eq(reports.caseId, caseId), eq(reports.reason, reason))))
    return;
  await work.db.insert(reports).values({ ...report, caseId, createdAt: work.now });
}
