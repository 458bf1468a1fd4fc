import {
  ApiError,
  initialsOfName,
  matchKey,
  needsFreshDocuments,
  type ProfileInput,
  readTypedInitials,
  RULES_NOT_ACCEPTED,
} from '@alumni/contract';
import { eq } from 'drizzle-orm';
import { only } from '../../platform/database/queries';
import type { FileStore } from '../../platform/file-store';
import type { Work } from '../../platform/work';
import { lockUsers } from '../accounts/locks';
import { addToCase } from '../safety/cases';
import { searchKeysOf } from '../search/keys';
import { announceToPartners } from '../threads/membership';
import { resetVerification } from '../verification/decisions';
import { type ProfileRow, profiles } from './tables';
import { ownProfileOf, shownName, textOf } from './view';

export function profileColumns(
  input: ProfileInput,
): Omit<typeof profiles.$inferInsert, 'userId' | 'rulesAcceptedAt'> {
  const { role, displayName, useInitials, university, gradYear, bio } = input;
  const employment = role === 'worker' ? input.employment : null;
  const industries = [...new Set(input.industries)];
  return {
    role,
    displayName,
    nameKey: matchKey(displayName),
    useInitials,
    university,
    gradYear,
    bio,
    industries,
    initials: readTypedInitials(input.initials) ?? initialsOfName(displayName) ?? '',
    textRemoved: false,
    ...employment,
    ...searchKeysOf({ university, industries, employment }),
  };
}

export async function saveProfile(
  work: Work,
  files: FileStore,
  userId: string,
  input: ProfileInput,
): Promise<ProfileRow> {
  const { db, now } = work;
  await lockUsers(work, userId);
  const [before] = await db.select().from(profiles).where(eq(profiles.userId, userId));
  if (!before) {
    if (!input.acceptRules) throw ApiError.atField('invalid_input', 'acceptRules', RULES_NOT_ACCEPTED);
    return only(
      await db
        .insert(profiles)
        .values({ ...profileColumns(input), userId, rulesAcceptedAt: now })
        .returning(),
    );
  }

  if (input.role !== before.role)
    throw ApiError.atField('invalid_input', 'role', 'Your role cannot be changed.');
  if (before.role === 'worker' && needsFreshDocuments(ownProfileOf(before), input))
    await resetVerification(work, files, userId);
  const after = only(
    await db.update(profiles).set(profileColumns(input)).where(eq(profiles.userId, userId)).returning(),
  );
  if (shownName(after) !== shownName(before)) await announceToPartners(work, userId);
  // Otherwise one tap on Save would quietly undo a moderator's decision.
  if (before.textRemoved) {
    await addToCase(work, { type: 'user', id: userId }, userId, 'flag', {
      text: textOf(after),
      rule: null,
      spans: [],
      reasons: ['This profile was saved again after its text was removed.'],
    });
  }
  return after;
}
