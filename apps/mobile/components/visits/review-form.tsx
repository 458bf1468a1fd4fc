import { conductInput, LIMITS, reviewInput, type Visit } from '@alumni/contract';
import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { FormField, FormSubmit, FormText } from '@/components/form';
import { Card, ChipChoice, ScrollScreen } from '@/components/ui';
import { useThreadWrite } from '@/hooks/talks/use-thread-write';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useRouteWrite } from '@/hooks/use-route-write';
import { showToast } from '@/lib/prompts';
import { refresh } from '@/lib/query-cache';
import { CONDUCT_QUESTION, DETAILS_FIELD, PrivateMark, REPORTED, VisitedWorker } from './feedback-parts';
import { StarPicker } from './star-picker';

const reviewWithConduct = reviewInput.extend({
  keptRules: conductInput.shape.keptRules.optional(),
  details: conductInput.shape.details,
});

interface Props {
  header: ReactElement;
  visit: Visit;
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
      <VisitedWorker visit={visit} />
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
