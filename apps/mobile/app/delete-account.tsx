import { WITHDRAWN_USER } from '@alumni/contract';
import type { ReactElement } from 'react';
import { Bullets } from '@/components/account/bullets';
import { BackHeader, Button, NoticeCard, ScrollScreen } from '@/components/ui';
import { useHome } from '@/hooks/use-account';
import { useDeleteAccount } from '@/hooks/use-session-write';
import { confirm, showToast } from '@/lib/prompts';

const CONSEQUENCES = [
  'Your profile, documents, posts, comments, reviews and files are erased.',
  `People you talked with see “${WITHDRAWN_USER}” in place of your messages.`,
  'Your open visits are cancelled, and the other side is told.',
  'Premium ends, and your points are lost.',
];

export default function DeleteAccount(): ReactElement {
  const deletion = useDeleteAccount();

  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: 'Delete your account for good?',
      message: 'Nobody can bring it back.',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (agreed && (await deletion.run({}))) showToast('Your account has been deleted.');
  }

  return (
    <ScrollScreen header={<BackHeader title="Delete account" fallback={useHome()} />}>
      <NoticeCard icon="trash-outline" tone="danger" title="This erases everything">
        <Bullets lines={CONSEQUENCES} />
        <Button
          danger
          label="Delete my account"
          busy={deletion.busy}
          disabled={deletion.disabled}
          onPress={ask}
        />
      </NoticeCard>
    </ScrollScreen>
  );
}
