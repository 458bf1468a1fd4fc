import { LIMITS, routes } from '@alumni/contract';
import type { ReactElement } from 'react';
import { FormSubmit, FormText } from '@/components/form';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useSignIn } from '@/hooks/use-session-write';

export const NEW_PASSWORD = {
  password: true,
  autoComplete: 'new-password',
  hint: `At least ${LIMITS.passwordMin} characters, and not a common one.`,
} as const;

export function CredentialsForm({ purpose }: { purpose: 'login' | 'register' }): ReactElement {
  const signIn = useSignIn(purpose);
  const isNew = purpose === 'register';
  const form = useCheckedForm({
    schema: routes[purpose].body,
    defaults: { email: '', password: '' },
    send: (body) => signIn.send({ body }),
    unsaved: () => false,
  });
  return (
    <>
      <FormText
        form={form}
        name="email"
        label="E-mail"
        hint={isNew ? 'Never shown to other users.' : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormText
        form={form}
        name="password"
        label="Password"
        password
        autoComplete="current-password"
        {...(isNew && NEW_PASSWORD)}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <FormSubmit form={form} label={isNew ? 'Create account' : 'Sign in'} />
    </>
  );
}
