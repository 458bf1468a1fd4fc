import type { LoggedAction } from '@alumni/contract/console';
import type { Reading } from '../../platform/work';
import type { Moderator } from './sessions';
import { moderationLog } from './tables';

export async function logAction(
  { db, now }: Reading,
  moderator: Moderator,
  action: LoggedAction,
  userId: string | null,
): Promise<void> {
  await db.insert(moderationLog).values({ moderatorId: moderator.id, action, userId, at: now });
}
