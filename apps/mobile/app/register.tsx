import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CredentialsForm } from '@/components/account/credentials-form';
import { WelcomeFrame } from '@/components/account/welcome-frame';
import { Button, Column } from '@/components/ui';
import { goBack } from '@/utils/go-back';

export default function Register(): ReactElement {
  return (
    <WelcomeFrame
      title="Create your account"
      below={
        <Column gap="xs">
          <Button variant="tinted" label="I already have an account" onPress={() => goBack('/sign-in')} />
          <Button compact variant="plain" label="Rules and privacy" onPress={() => router.push('/rules')} />
        </Column>
      }
    >
      <CredentialsForm purpose="register" />
    </WelcomeFrame>
  );
}
