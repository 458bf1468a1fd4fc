import { randomUUID } from 'node:crypto';
import { createApiClient, profileInput } from '@alumni/contract';
import { consoleRoutes } from '@alumni/contract/console';
import { startSession } from '../../src/features/accounts/sessions';
import { users } from '../../src/features/accounts/tables';
import { moderators, moderatorSessions } from '../../src/features/moderation/tables';
import { profileColumns } from '../../src/features/profiles/saving';
import { profiles } from '../../src/features/profiles/tables';
import { HOUR, shifted } from '../../src/platform/clock';
import { digest, hashPassword, newToken } from '../../src/platform/secrets';
import type { Services } from '../../src/services';
import { PASSWORD, studentProfile, workerProfile, World } from '../world';
import { MODERATORS, secretOf } from './secrets';

/** A server's address, and services on the same database. */
export interface Stage {
  url: string;
  services: Services;
}

// These tests need a thousand people, so they are written straight to the database with one hash between them.
const passwordHash = await hashPassword(PASSWORD);

/** A student or an approved recruiter, who goes by initials. Their name and e-mail are secrets. */
export async function newPerson({ services, url }: Stage, role: 'student' | 'worker') {
  const id = randomUUID();
  const secret = secretOf(id, MODERATORS);
  const email = `${secret}@example.com`;
  const isWorker = role === 'worker';
  const profile = (isWorker ? workerProfile : studentProfile)({
    displayName: `Aki ${secret}`,
    useInitials: true,
  });
  const token = await services.transact(async (work) => {
    await work.db.insert(users).values({ id, email, passwordHash, createdAt: work.now });
    await work.db.insert(profiles).values({
      ...profileColumns(profileInput.parse(profile)),
      userId: id,
      rulesAcceptedAt: work.now,
      verifyStatus: isWorker ? 'approved' : 'none',
      isRecruiter: isWorker,
    });
    return startSession(work, id);
  });
  return { id, email, token, profile, call: new World(url).client(token) };
}
export type Person = Awaited<ReturnType<typeof newPerson>>;

export async function newModerator({ services: { db, clock }, url }: Stage) {
  const [id, token, now] = [randomUUID(), newToken(), clock.now()];
  const email = `${secretOf(MODERATORS)}@example.com`;
  await db.insert(moderators).values({ id, email, passwordHash, name: secretOf(MODERATORS), createdAt: now });
  await db
    .insert(moderatorSessions)
    .values({ moderatorId: id, tokenDigest: digest(token), endsAt: shifted(now, HOUR) });
  return { id, email, token, call: createApiClient(consoleRoutes, { baseUrl: url, token: () => token }) };
}
