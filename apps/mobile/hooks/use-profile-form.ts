import {
  needsFreshDocuments,
  initialsOfName,
  profileInput,
  RULES_NOT_ACCEPTED,
  type OwnProfile,
  type ProfileInput,
} from '@alumni/contract';
import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod';
import { confirm } from '@/lib/prompts';
import { updateAccount } from '@/lib/query-cache';
import { useCheckedForm, type CheckedForm } from './use-checked-form';
import { useRouteWrite } from './use-route-write';

type Typed = z.input<typeof profileInput>;
export type ProfileForm = CheckedForm<Typed, ProfileInput>;

const firstProfile = profileInput.safeExtend({
  acceptRules: z.boolean().optional().refine(Boolean, RULES_NOT_ACCEPTED),
});

const BLANK: DefaultValues<Typed> = {
  role: 'student',
  displayName: '',
  useInitials: false,
  initials: '',
  university: '',
  gradYear: '',
  industries: [],
  bio: '',
  employment: null,
  acceptRules: false,
};

export const FRESH_DOCUMENTS_WARNING =
  'Changing your name or company means verifying again with fresh documents. Until they are approved, you leave Search and cannot message, and your open visits are cancelled.';

/** Whether documents that a moderator has, or has approved, vouch for this profile. */
export function isVouchedFor(profile: OwnProfile | null): profile is OwnProfile {
  return profile?.verifyStatus === 'approved' || profile?.verifyStatus === 'pending';
}

function typedFrom(profile: OwnProfile): Typed {
  const { role, displayName, useInitials, university, gradYear, industries, bio, employment } = profile;
  return {
    role,
    displayName,
    useInitials,
    // Initials that came from the name keep following it.
    initials: profile.initials === initialsOfName(displayName) ? '' : profile.initials,
    university,
    gradYear: String(gradYear),
    industries,
    bio,
    employment: employment && { ...employment, joinYear: String(employment.joinYear) },
  };
}

/** The form for a first profile (`current` is null) or for editing one. */
export function useProfileForm(
  current: OwnProfile | null,
  onSaved: (saved: OwnProfile) => void,
): ProfileForm {
  const save = useRouteWrite('saveProfile', { refresh: ['getAccount', 'searchPeople'] });
  return useCheckedForm<Typed, ProfileInput, OwnProfile>({
    schema: current ? profileInput : firstProfile,
    defaults: current ? typedFrom(current) : BLANK,
    proceed: async (values) =>
      !isVouchedFor(current) ||
      !needsFreshDocuments(current, values) ||
      confirm({
        title: 'Verify again?',
        message: FRESH_DOCUMENTS_WARNING,
        confirmLabel: 'Save and verify again',
      }),
    send: (body) => save.send({ body }),
    onDone: (profile) => {
      onSaved(profile);
      updateAccount({ profile });
    },
  });
}
