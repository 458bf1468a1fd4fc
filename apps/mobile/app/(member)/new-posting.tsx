import { LIMITS, postingInput } from '@alumni/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormField, FormSubmit, FormText } from '@/components/form';
import { ComposerGate } from '@/components/offers/composer-gate';
import { Card, WhenField } from '@/components/ui';
import { askToNotify } from '@/hooks/talks/use-alerts';
import { useServiceInfo } from '@/hooks/use-account';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useRouteQuery } from '@/hooks/use-route-query';
import { useRouteWrite } from '@/hooks/use-route-write';
import { showToast } from '@/lib/prompts';
import { serverNow } from '@/lib/server-clock';
import { OFFER_ROUTES } from '@/lib/stale-routes';
import { wallDate } from '@/utils/visit-times';

export default function PostingComposer(): ReactElement {
  const zone = useServiceInfo()?.timeZone;
  const obstacle = useRouteQuery('getPostingObstacle', {});
  const posting = useRouteWrite('publishPosting', { refresh: OFFER_ROUTES });
  const form = useCheckedForm({
    schema: postingInput,
    defaults: { title: '', body: '', deadline: '' },
    send: (body) => posting.send({ body }),
    onDone: () => {
      askToNotify();
      showToast('Posting published.');
      router.dismissTo('/offers?view=postings');
    },
  });
  const { isDirty, isSubmitted } = form.formState;
  return (
    <ComposerGate title="Post an internship" query={obstacle} begun={isDirty || isSubmitted}>
      <Card>
        <FormText form={form} name="title" label="Title" limit={LIMITS.offerTitle} />
        <FormText
          form={form}
          name="body"
          label="Details"
          hint="The work, dates, place and pay. A talk opens with each student who accepts."
          multiline
          limit={LIMITS.offerBody}
        />
        <FormField form={form} name="deadline">
          {(field) => (
            <WhenField
              {...field}
              mode="date"
              label="Deadline"
              hint="The last day on which students can accept."
              earliest={zone && wallDate(serverNow(), zone)}
            />
          )}
        </FormField>
      </Card>
      <FormSubmit form={form} label="Publish" />
    </ComposerGate>
  );
}
