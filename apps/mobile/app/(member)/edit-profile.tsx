import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormSubmit } from '@/components/form';
import { ProfileFields } from '@/components/profile/profile-fields';
import { BackHeader, Callout, ScrollScreen } from '@/components/ui';
import { useProfile } from '@/hooks/use-account';
import { FRESH_DOCUMENTS_WARNING, isVouchedFor, useProfileForm } from '@/hooks/use-profile-form';
import { showToast } from '@/lib/prompts';
import { goBack } from '@/utils/go-back';

export default function EditProfile(): ReactElement {
  const profile = useProfile();
  const vouchedFor = isVouchedFor(profile);
  const form = useProfileForm(profile, (saved) => {
    showToast('Profile saved.');
    if (vouchedFor && !isVouchedFor(saved)) router.replace('/verification');
    else goBack('/my-page');
  });
  return (
    <ScrollScreen header={<BackHeader title="Edit profile" fallback="/my-page" />}>
      {vouchedFor && <Callout tone="warning" message={FRESH_DOCUMENTS_WARNING} />}
      <ProfileFields form={form} />
      <FormSubmit form={form} label="Save" />
    </ScrollScreen>
  );
}
