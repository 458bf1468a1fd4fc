import type { VerifyStatus } from '@alumni/contract';
import type { Tone } from '@alumni/palette';
import type { IconName } from '@/components/ui';

interface Standing {
  badge: string;
  title: string;
  message: string;
  tone: Tone;
  icon: IconName;
}

/** What stands by a control that is off until approval. An approved worker meets it only on a stale screen. */
export const HOLD_UPS: Record<VerifyStatus, string> = {
  none: 'Verification needed',
  pending: 'Verification pending',
  approved: 'Verification pending',
  rejected: 'Verification rejected',
};

/** How each status of a worker's verification is put to them. */
export const STANDINGS: Record<VerifyStatus, Standing> = {
  none: {
    badge: 'Not verified',
    title: 'Get verified to start talking',
    message:
      'Students meet the people they find here, so a moderator checks two documents from every working person.',
    tone: 'info',
    icon: 'shield-outline',
  },
  pending: {
    badge: 'Pending',
    title: 'Your documents are in review',
    message:
      'You can look around in the meantime. Messages and offers open once a moderator has approved them.',
    tone: 'warning',
    icon: 'hourglass-outline',
  },
  approved: {
    badge: 'Approved',
    title: 'You are verified',
    message: 'Students can find you in Search, and you can talk and send offers.',
    tone: 'success',
    icon: 'shield-checkmark',
  },
  rejected: {
    badge: 'Rejected',
    title: 'Your documents were rejected',
    message: 'See why, and send new ones.',
    tone: 'danger',
    icon: 'close-circle-outline',
  },
};
