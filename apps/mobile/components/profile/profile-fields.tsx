import { initialsOfName, LIMITS } from '@alumni/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormField, FormText } from '@/components/form';
import { Card, Checkbox, MultiSelect, Select, Text } from '@/components/ui';
import { INDUSTRY_OPTIONS } from '@/constants/industry-options';
import type { ProfileForm } from '@/hooks/use-profile-form';

function NameFields({ form }: { form: ProfileForm }): ReactElement {
  const derived = initialsOfName(useWatch({ control: form.control, name: 'displayName' }));
  return (
    <Card>
      <Text variant="section">About you</Text>
      <FormText form={form} name="displayName" label="Name" autoComplete="name" autoCapitalize="words" />
      <FormText
        form={form}
        name="initials"
        label="Initials"
        placeholder={derived ?? undefined}
        hint={
          derived ? 'Taken from your name, unless you type others.' : 'One or two Latin letters, such as YT.'
        }
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField form={form} name="useInitials">
        {(field) => (
          <Checkbox {...field} label="Show only my initials" hint="No other user will see your name." />
        )}
      </FormField>
      <FormText form={form} name="university" label="University" autoCapitalize="words" />
      <FormText
        form={form}
        name="gradYear"
        label="Graduation year"
        hint="Past or expected."
        inputMode="numeric"
      />
    </Card>
  );
}

function WorkFields({ form }: { form: ProfileForm }): ReactElement {
  return (
    <Card>
      <Text variant="section">Your work</Text>
      <FormText form={form} name="employment.company" label="Company" autoCapitalize="words" />
      <FormField form={form} name="employment.industry">
        {(field) => <Select {...field} label="Industry" options={INDUSTRY_OPTIONS} />}
      </FormField>
      <FormText
        form={form}
        name="employment.jobType"
        label="Job type"
        placeholder="Sales, engineering, design…"
      />
      <FormText form={form} name="employment.joinYear" label="Year you joined" inputMode="numeric" />
    </Card>
  );
}

/** Everything in a profile but the role, which is chosen once. */
export function ProfileFields({ form }: { form: ProfileForm }): ReactElement {
  const isWorker = useWatch({ control: form.control, name: 'role' }) === 'worker';
  return (
    <>
      <NameFields form={form} />
      {isWorker && <WorkFields form={form} />}
      <Card>
        <Text variant="section">{isWorker ? 'How you can help' : 'What you are looking for'}</Text>
        <FormField form={form} name="industries">
          {({ value = [], ...field }) => (
            <MultiSelect
              {...field}
              value={value}
              label={isWorker ? 'Industries you can advise on' : 'Wished industries'}
              hint={`Optional. Choose up to ${LIMITS.industries}.`}
              options={INDUSTRY_OPTIONS}
              max={LIMITS.industries}
            />
          )}
        </FormField>
        <FormText
          form={form}
          name="bio"
          label="Bio"
          placeholder={
            isWorker
              ? 'What you do, and what students can ask you about'
              : 'What you study, and what you hope to learn'
          }
          hint="Optional. Leave out phone numbers, addresses and social media IDs."
          multiline
          limit={LIMITS.bio}
        />
      </Card>
    </>
  );
}
