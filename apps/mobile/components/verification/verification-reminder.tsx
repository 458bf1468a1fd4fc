import { mayParticipate } from '@alumni/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { LinkRow, RowGroup } from '@/components/ui';
import { STANDINGS } from '@/constants/verification';
import { useProfile } from '@/hooks/use-account';

/** Leads a worker who is not yet approved to their verification. Nothing for anyone else. */
export function VerificationReminder(): ReactElement | null {
  const profile = useProfile();
  if (mayParticipate(profile)) return null;
  const { title, icon } = STANDINGS[profile.verifyStatus];
  return (
    <RowGroup>
      <LinkRow
        icon={icon}
        label={title}
        detail="You can browse, but not message yet."
        onPress={() => router.push('/verification')}
      />
    </RowGroup>
  );
}
