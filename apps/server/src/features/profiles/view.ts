import { type Employment, type OwnProfile, type Person, ratingOf } from '@alumni/contract';
import type { ProfileRow } from './tables';

const REMOVED = 'Removed';

function employmentOf({ company, industry, jobType, joinYear }: ProfileRow): Employment | null {
  if (company === null || industry === null || jobType === null || joinYear === null) return null;
  return { company, industry, jobType, joinYear };
}

function commonFields(profile: ProfileRow): Omit<Person, 'id' | 'name' | 'verified' | 'repliesFast'> {
  const { role, initials, university, gradYear, industries, isRecruiter } = profile;
  return {
    role,
    initials,
    university,
    gradYear,
    industries,
    isRecruiter,
    employment: employmentOf(profile),
    rating: ratingOf(profile.starSum, profile.reviewCount),
  };
}

export function shownName(
  profile: Pick<ProfileRow, 'displayName' | 'initials' | 'useInitials' | 'textRemoved'>,
): string {
  return profile.useInitials || profile.textRemoved ? profile.initials : profile.displayName;
}

export function shownBio(profile: ProfileRow): string {
  return profile.textRemoved ? REMOVED : profile.bio;
}

/** The only form in which a profile reaches another user. */
export function personOf(profile: ProfileRow): Person {
  const common = commonFields(profile);
  return {
    ...common,
    ...(profile.textRemoved && {
      university: REMOVED,
      employment: common.employment && { ...common.employment, company: REMOVED, jobType: REMOVED },
    }),
    id: profile.userId,
    name: shownName(profile),
    verified: profile.verifyStatus === 'approved',
    repliesFast: profile.repliesFast,
  };
}

/** Everything in a profile that its owner typed, as a case keeps it. */
export function textOf({ displayName, university, company, jobType, bio }: ProfileRow): string {
  return [displayName, university, company, jobType, bio].filter(Boolean).join('\n');
}

export function ownProfileOf(profile: ProfileRow): OwnProfile {
  const { displayName, useInitials, bio, verifyStatus, verifyReason } = profile;
  return {
    ...commonFields(profile),
    displayName,
    useInitials,
    verifyStatus,
    verifyReason,
    bio,
    recruiterRequested: profile.recruiterRequestedAt !== null,
  };
}
