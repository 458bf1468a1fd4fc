import type { Account } from '@alumni/contract';
import type { Reading } from '../../platform/work';
import { isPremium } from '../premium/points';
import { ownProfileOf } from '../profiles/view';
import { cardsHeldBy } from '../safety/standing';
import { yellowCards } from '../safety/tables';
import type { Caller } from './sessions';

export async function accountOf(
  { db, now }: Reading,
  { user, profile, suspension }: Caller,
): Promise<Account> {
  return {
    id: user.id,
    email: user.email,
    status: suspension ? 'suspended' : 'active',
    suspension,
    profile: profile && ownProfileOf(profile),
    yellowCards: await db.$count(yellowCards, cardsHeldBy(user.id)),
    isPremium: isPremium(user, now),
    premiumUntil: user.premiumUntil?.toISOString() ?? null,
    points: user.points,
    snsSharePermitted: user.snsSharePermitted,
    paused: user.paused,
    createdAt: user.createdAt.toISOString(),
  };
}
