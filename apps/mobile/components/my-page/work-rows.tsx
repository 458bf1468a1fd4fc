import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Badge, FactRow, LinkRow, RowGroup } from '@/components/ui';
import { STANDINGS } from '@/constants/verification';
import { useProfile } from '@/hooks/use-account';
import { useRouteWrite } from '@/hooks/use-route-write';
import { updateAccount } from '@/lib/query-cache';

/** A worker's verification and recruiter standing. */
export function WorkRows(): ReactElement {
  const { verifyStatus, isRecruiter, recruiterRequested } = useProfile();
  const request = useRouteWrite('askToBeRecruiter', { onDone: (profile) => updateAccount({ profile }) });
  const { badge, tone } = STANDINGS[verifyStatus];

  const ask = request.press(
    {},
    {
      title: 'Ask to be a recruiter?',
      message: 'A moderator checks that you recruit for your company. Recruiters can post internships.',
      confirmLabel: 'Ask a moderator',
    },
  );

  return (
    <RowGroup title="Work">
      <LinkRow
        icon="shield-checkmark-outline"
        label="Verification"
        trailing={<Badge label={badge} tone={tone} />}
        onPress={() => router.push('/verification')}
      />
      {verifyStatus === 'approved' && !isRecruiter && !recruiterRequested && (
        <LinkRow icon="briefcase-outline" label="Ask to be a recruiter" {...ask} />
      )}
      {(isRecruiter || recruiterRequested) && (
        <FactRow
          icon="briefcase-outline"
          label="Recruiter"
          trailing={
            <Badge label={isRecruiter ? 'Granted' : 'Requested'} tone={isRecruiter ? 'success' : 'warning'} />
          }
        />
      )}
    </RowGroup>
  );
}
