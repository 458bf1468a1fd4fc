import { EARLIEST_START, LATEST_END, LIMITS, RULE_NAMES, WITHDRAWN_USER } from '@alumni/contract';
import type { IconName } from '@/components/ui';

interface Section {
  title: string;
  icon: IconName;
  lines: string[];
}

export const CARD_RULE = `A moderator gives a yellow card for breaking the rules. With ${LIMITS.cardsToSuspend} cards, and with each one after, an account is suspended for ${LIMITS.suspensionDays} days.`;

export const COMMUNITY_RULES: Section[] = [
  {
    title: 'What you may not write',
    icon: 'chatbubble-ellipses-outline',
    lines: [
      `${RULE_NAMES.slander}: insults, threats or attacks on anyone.`,
      `${RULE_NAMES.sexual}: sexual or romantic advances and remarks.`,
      `${RULE_NAMES.solicitation}: selling, investments, paid seminars, or recruiting for a scheme or religion.`,
      `${RULE_NAMES.personal_info}: phone numbers, addresses and social media IDs, yours or anyone else’s.`,
      `${RULE_NAMES.unsafe_meeting}: invitations to drink, or to meet in private or late at night.`,
    ],
  },
  {
    title: 'Visits',
    icon: 'cafe-outline',
    lines: [
      'A visit is for job-hunting consultation only.',
      'Meet in a public place, an office or online. Never in a home, karaoke room or other private room.',
      `Start at ${EARLIEST_START} or later, and end by ${LATEST_END}.`,
      'No alcohol. Both of you pledge this.',
      'If anything feels wrong, leave. Then report it. In an emergency, call the police first.',
    ],
  },
  {
    title: 'When rules are broken',
    icon: 'flag-outline',
    lines: [
      'Text that breaks a rule is refused before it is sent, or removed by a moderator.',
      'You can report or block anyone. They are never told who did.',
      CARD_RULE,
      'A severe violation leads to deletion of the account.',
    ],
  },
];

export const PRIVACY_NOTICE: Section[] = [
  {
    title: 'What other users see',
    icon: 'eye-outline',
    lines: [
      'Your profile, posts and comments. With initials switched on, they never see your name.',
      'Your reviews, under your initials.',
      'Never your e-mail address, legal name or documents.',
      'Nothing goes to a social network unless you allow it and tap Share.',
    ],
  },
  {
    title: 'What moderators see',
    icon: 'shield-checkmark-outline',
    lines: [
      `A working person’s legal name and documents. The photos are erased ${LIMITS.documentLifeDays} days after the decision.`,
      'Everything that you write is checked automatically. Moderators read what is flagged or reported, with the messages and attachments around it, and each reading is logged.',
      'The contents of attachments are not checked automatically, but can be reported.',
    ],
  },
  {
    title: 'Your data',
    icon: 'server-outline',
    lines: [
      'It is kept on this service’s own server, and sent to no other company.',
      'This device keeps a copy for reading offline, until you sign out.',
      `Deleting your account erases all of your records and files. Your messages then read “${WITHDRAWN_USER}”.`,
      'A deleted account stays in the operator’s backups until they expire.',
    ],
  },
];
