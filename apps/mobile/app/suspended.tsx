import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { OperatorContact } from '@/components/account/operator-contact';
import { Button, Callout, NoticeCard, ScrollScreen } from '@/components/ui';
import { useAccount } from '@/hooks/use-account';
import { useSignOut } from '@/hooks/use-sign-out';
import { formatClock, formatDay } from '@/utils/dates';

export default function Suspended(): ReactElement {
  const { suspension } = useAccount();
  const signOut = useSignOut();
  return (
    <ScrollScreen centred>
      <NoticeCard
        icon="hand-left-outline"
        tone="danger"
        title="Your account is suspended"
        message={
          suspension
            ? `It opens again by itself on ${formatDay(suspension.until)} at ${formatClock(suspension.until)}.`
            : undefined
        }
      >
        {suspension && <Callout tone="warning" icon="warning" title="Reason" message={suspension.reason} />}
        <OperatorContact lead="Think this is a mistake?" />
        <Button variant="outlined" label="Sign out" onPress={signOut} />
        <Button
          danger
          variant="plain"
          label="Delete account"
          onPress={() => router.push('/delete-account')}
        />
      </NoticeCard>
    </ScrollScreen>
  );
}
