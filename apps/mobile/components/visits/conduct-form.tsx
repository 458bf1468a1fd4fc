import { conductInput, type Visit } from '@alumni/contract';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { FormField, FormSubmit, FormText } from '@/components/form';
import { ChipChoice, ScrollScreen } from '@/components/ui';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useRouteWrite } from '@/hooks/use-route-write';
import { showToast } from '@/lib/prompts';
import { CONDUCT_QUESTION, DETAILS_FIELD, PrivateMark, REPORTED, VisitedWorker } from './feedback-parts';

interface Props {
  header: ReactElement;
  visit: Visit;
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
      <VisitedWorker visit={visit} />
      <PrivateMark />
      <FormField form={form} name="keptRules">
        {(field) => <ChipChoice {...field} {...CONDUCT_QUESTION} />}
      </FormField>
      {form.watch('keptRules') === false && <FormText form={form} name="details" {...DETAILS_FIELD} />}
    </ScrollScreen>
  );
}
