import { ApiError } from '@alumni/contract';
import { isAnyOf } from '../../platform/database/queries';
import type { Work } from '../../platform/work';
import { lockUsers } from '../accounts/locks';
import { profiles } from '../profiles/tables';
import { findOpenThread, membersOf } from './membership';

/** Locks the two people of an open thread, for things that need one student and one worker. */
export async function lockStudentAndWorker(
  work: Work,
  threadId: string,
  userId: string,
  things: string,
): Promise<{ studentId: string; workerId: string }> {
  const members = membersOf(await findOpenThread(work, threadId, userId));
  await lockUsers(work, ...members);
  const people = await work.db
    .select({ id: profiles.userId, role: profiles.role })
    .from(profiles)
    .where(isAnyOf(profiles.userId, members));
  const studentId = people.find(({ role }) => role === 'student')?.id;
  const workerId = people.find(({ role }) => role === 'worker')?.id;
  if (!studentId || !workerId)
    throw new ApiError('not_allowed', { message: `${things} are between a student and a working person.` });
  return { studentId, workerId };
}
