import { conductInput, LIMITS, reviewInput, type Visit } from '@alumni/contract';
import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { FormField, FormSubmit, FormText } from '@/components/form';
import { PersonLine } from '@/components/talks/person-line';
import { Badge, Card, ChipChoice, ScrollScreen } from '@/components/ui';
import { useThread } from '@/hooks/talks/use-thread';
import { useThreadWrite } from '@/hooks/talks/use-thread-write';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useRouteWrite } from '@/hooks/use-route-write';
import { showToast } from '@/lib/prompts';
import { refresh } from '@/lib/query-cache';
import { StarPicker } from './star-picker';

const CONDUCT_QUESTION = {
  label: 'Did the visit keep to the rules?',
  hint: 'Career talk only, in a public place or online, over by 21:00, with no alcohol.',
  options: [
    { value: true, label: 'Yes' },
    { value: false, label: 'No' },
  ],
};
const DETAILS_FIELD = {
  label: 'What happened (optional)',
  hint: 'This goes to a moderator as a report. Your name is not passed on.',
  multiline: true,
  limit: LIMITS.reportReason,
};
const REPORTED = 'Thank you for telling us. A moderator will look into it.';

const reviewWithConduct = reviewInput.extend({
  keptRules: conductInput.shape.keptRules.optional(),
  details: conductInput.shape.details,
});

interface Props {
  header: ReactElement;
  visit: Visit;
}

function Worker({ visit }: { visit: Visit }): ReactElement | null {
  const thread = useThread(visit.threadId).data;
  if (!thread) return null;
  return (
    <Card>
      <PersonLine person={thread.other} />
    </Card>
  );
}

function PrivateMark(): ReactElement {
  return <Badge icon="lock-closed" tone="info" label="Private: only moderators see this" />;
}

export function ReviewForm({ header, visit }: Props): ReactElement {
  const params = { id: visit.id };
  const review = useThreadWrite('reviewVisit', visit.threadId);
  const conduct = useRouteWrite('answerConduct');
  const answered = useRef('');
  const form = useCheckedForm({
    schema: reviewWithConduct,
    defaults: { stars: 0, comment: '', details: '' },
    send: async ({ keptRules, details, ...body }) => {
      // The answer goes first, so that a report is filed even if the review is then refused.
      const answer = JSON.stringify([keptRules, details]);
      if (keptRules !== undefined && answer !== answered.current)
        await conduct.send({ params, body: { keptRules, details } });
      answered.current = answer;
      return review.send({ params, body });
    },
    onDone: (_review, { keptRules }) => {
      void refresh('searchPeople', 'getPerson', 'listReviews');
      showToast(keptRules === false ? REPORTED : 'Thank you. Your review is posted.');
      router.dismissTo(`/threads/${visit.threadId}`);
    },
  });
  return (
    <ScrollScreen header={header} footer={<FormSubmit form={form} label="Submit review" />}>
      <Worker visit={visit} />
      <FormField form={form} name="stars">
        {(field) => <StarPicker {...field} value={Number(field.value)} />}
      </FormField>
      <FormText
        form={form}
        name="comment"
        label="Comment (optional)"
        hint="Shown on their profile with your initials."
        multiline
        limit={LIMITS.review}
      />
      <Card>
        <PrivateMark />
        <FormField form={form} name="keptRules">
          {(field) => <ChipChoice {...field} {...CONDUCT_QUESTION} />}
        </FormField>
        {form.watch('keptRules') === false && <FormText form={form} name="details" {...DETAILS_FIELD} />}
      </Card>
    </ScrollScreen>
  );
}

/** The private question alone, for a student who does not want to leave a review. */
export function ConductForm({ header, visit }: Props): ReactElement {
  const conduct = useRouteWrite('answerConduct');
  const form = useCheckedForm({
    schema: conductInput,
    defaults: { details: '' },
    send: (body) => conduct.send({ params: { id: visit.id }, body }),
    onDone: (_done, { keptRules }) => {
      showToast(keptRules ? 'Thank you for answering.' : REPORTED);
      router.dismissTo(`/threads/${visit.threadId}`);
    },
  });
  return (
    <ScrollScreen header={header} footer={<FormSubmit form={form} label="Send answer" />}>
      <Worker visit={visit} />
      <PrivateMark />
      <FormField form={form} name="keptRules">
        {(field) => <ChipChoice {...field} {...CONDUCT_QUESTION} />}
      </FormField>
      {form.watch('keptRules') === false && <FormText form={form} name="details" {...DETAILS_FIELD} />}
    </ScrollScreen>
  );
}
