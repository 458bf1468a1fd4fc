import { exempt, LIMITS, verificationFields } from '@alumni/contract';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormField, FormSubmit, FormText } from '@/components/form';
import { Callout, Card, Checkbox } from '@/components/ui';
import { useProfile } from '@/hooks/use-account';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useRouteWrite } from '@/hooks/use-route-write';
import { updateAccount } from '@/lib/query-cache';
import { uploadForm, type PickedFile } from '@/services/pickers';
import { DocumentSlot } from './document-slot';

const photo = exempt('a file', z.custom<PickedFile>(Boolean, 'Add a photo of this document.'));
const documentsInput = verificationFields.extend({ identity: photo, affiliation: photo });

export function DocumentsForm({ onSent }: { onSent: () => void }): ReactElement {
  const { employment, recruiterRequested } = useProfile();
  const submit = useRouteWrite('submitVerification', { refresh: ['getAccount'] });
  const form = useCheckedForm({
    schema: documentsInput,
    defaults: { legalName: '', wantsRecruiter: recruiterRequested },
    send: async ({ identity, affiliation, ...fields }) =>
      submit.send({ form: await uploadForm({ identity, affiliation }, fields) }),
    onDone: (profile) => {
      updateAccount({ profile });
      onSent();
    },
  });
  return (
    <>
      <FormField form={form} name="identity">
        {(field) => (
          <DocumentSlot
            {...field}
            icon="id-card-outline"
            title="Identity document"
            examples="A driving licence, passport or residence card."
          />
        )}
      </FormField>
      <FormField form={form} name="affiliation">
        {(field) => (
          <DocumentSlot
            {...field}
            icon="business-outline"
            title="Affiliation document"
            examples={`Your employee ID or business card from ${employment?.company}.`}
          />
        )}
      </FormField>
      <Card>
        <FormText
          form={form}
          name="legalName"
          label="Legal name"
          hint="As on your identity document."
          autoComplete="name"
          autoCapitalize="words"
        />
        <FormField form={form} name="wantsRecruiter">
          {({ value, ...field }) => (
            <Checkbox
              {...field}
              value={value === true}
              label="I recruit for my company"
              hint="Asks for the recruiter badge, which lets you post internships."
            />
          )}
        </FormField>
      </Card>
      <Callout
        tone="neutral"
        icon="lock-closed"
        message={`Only moderators see your documents and legal name. The photos are erased ${LIMITS.documentLifeDays} days after the decision.`}
      />
      <FormSubmit form={form} label="Send for review" />
    </>
  );
}
