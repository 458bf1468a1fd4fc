import { routes } from '@alumni/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NEW_PASSWORD } from '@/components/account/credentials-form';
import { OperatorContact } from '@/components/account/operator-contact';
import { WelcomeFrame } from '@/components/account/welcome-frame';
import { FormSubmit, FormText } from '@/components/form';
import { Button } from '@/components/ui';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useSignIn } from '@/hooks/use-session-write';

export default function ResetPassword(): ReactElement {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const reset = useSignIn('resetPassword');
  const form = useCheckedForm({
    schema: routes.resetPassword.body,
    defaults: { code, newPassword: '' },
    send: (body) => reset.send({ body }),
    unsaved: () => false,
  });
  return (
    <WelcomeFrame
      title="Choose a new password"
      below={
        <>
          <Button variant="tinted" label="Back to sign-in" onPress={() => router.replace('/sign-in')} />
          <OperatorContact lead="Need a new link?" center />
        </>
      }
    >
      {!code && (
        <FormText form={form} name="code" label="Reset code" autoCapitalize="none" autoCorrect={false} />
      )}
      <FormText
        form={form}
        name="newPassword"
        label="New password"
        {...NEW_PASSWORD}
        onSubmitEditing={form.submit}
      />
      <FormSubmit form={form} label="Save and sign in" />
    </WelcomeFrame>
  );
}
