import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CredentialsForm } from '@/components/account/credentials-form';
import { OperatorContact } from '@/components/account/operator-contact';
import { WelcomeFrame } from '@/components/account/welcome-frame';
import { Button } from '@/components/ui';

export default function SignIn(): ReactElement {
  return (
    <WelcomeFrame
      title="Welcome back"
      below={
        <>
          <Button
            variant="tinted"
            label="New here? Create an account"
            onPress={() => router.push('/register')}
          />
          <OperatorContact lead="Forgot your password?" center />
        </>
      }
    >
      <CredentialsForm purpose="login" />
    </WelcomeFrame>
  );
}
