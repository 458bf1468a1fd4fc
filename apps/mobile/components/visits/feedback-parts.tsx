// What the review form and the conduct form have in common.
import { LIMITS, type Visit } from '@alumni/contract';
import { type ReactElement } from 'react';
import { PersonLine } from '@/components/profile/person-line';
import { Badge, Card } from '@/components/ui';
import { useThread } from '@/hooks/talks/use-thread';

export const CONDUCT_QUESTION = {
  label: 'Did the visit keep to the rules?',
  hint: 'Career talk only, in a public place or online, over by 21:00, with no alcohol.',
  options: [
    { value: true, label: 'Yes' },
    { value: false, label: 'No' },
  ],
};
export const DETAILS_FIELD = {
  label: 'What happened (optional)',
  hint: 'This goes to a moderator as a report. Your name is not passed on.',
  multiline: true,
  limit: LIMITS.reportReason,
};
export const REPORTED = 'Thank you for telling us. A moderator will look into it.';

export function VisitedWorker({ visit }: { visit: Visit }): ReactElement | null {
  const thread = useThread(visit.threadId).data;
  if (!thread) return null;
  return (
    <Card>
      <PersonLine person={thread.other} />
    </Card>
  );
}

export function PrivateMark(): ReactElement {
  return <Badge icon="lock-closed" tone="info" label="Private: only moderators see this" />;
}
