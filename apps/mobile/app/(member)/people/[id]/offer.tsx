import { LIMITS, OFFER_KIND_NAMES, offerInput, SENT_OFFER_KINDS } from '@alumni/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormField, FormSubmit, FormText } from '@/components/form';
import { ComposerGate } from '@/components/offers/composer-gate';
import { PersonLine } from '@/components/profile/person-line';
import { Card, ChipChoice } from '@/components/ui';
import { askToNotify } from '@/hooks/talks/use-alerts';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useRouteQuery } from '@/hooks/use-route-query';
import { useRouteWrite } from '@/hooks/use-route-write';
import { showToast } from '@/lib/prompts';
import { OFFER_ROUTES } from '@/lib/stale-routes';

const KINDS = SENT_OFFER_KINDS.map((value) => ({ value, label: OFFER_KIND_NAMES[value] }));

export default function OfferComposer(): ReactElement {
  const params = { id: useLocalSearchParams<{ id: string }>().id };
  const student = useRouteQuery('getPerson', { params }).data;
  const obstacle = useRouteQuery('getOfferObstacle', { params });
  const offer = useRouteWrite('sendOffer', { refresh: OFFER_ROUTES });
  const form = useCheckedForm({
    schema: offerInput,
    defaults: { toId: params.id, kind: 'scout', title: '', body: '' },
    send: (body) => offer.send({ body }),
    onDone: ({ kind }) => {
      askToNotify();
      showToast(`${OFFER_KIND_NAMES[kind]} sent.`);
      router.dismissTo('/offers?view=sent');
    },
  });
  const { isDirty, isSubmitted } = form.formState;
  return (
    <ComposerGate title="New scout or offer" query={obstacle} begun={isDirty || isSubmitted}>
      {student && (
        <Card>
          <PersonLine person={student} />
        </Card>
      )}
      <Card>
        <FormField form={form} name="kind">
          {(field) => (
            <ChipChoice
              {...field}
              label="Kind"
              hint="A scout invites them to get to know your company. An offer names a role."
              options={KINDS}
            />
          )}
        </FormField>
        <FormText form={form} name="title" label="Title" limit={LIMITS.offerTitle} />
        <FormText
          form={form}
          name="body"
          label="Details"
          hint="Leave out contact details: a talk opens here if they accept."
          multiline
          limit={LIMITS.offerBody}
        />
      </Card>
      <FormSubmit form={form} icon="paper-plane" label="Send" />
    </ComposerGate>
  );
}
