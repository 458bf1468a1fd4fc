import { QueryClientProvider } from '@tanstack/react-query';
import { Stack, useUnstableGlobalHref, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { AppFrame } from '@/components/navigation/app-frame';
import { Button, NoticeCard, NotLoaded, ScrollScreen } from '@/components/ui';
import { AccountContext } from '@/context/account';
import { useSignOut } from '@/hooks/use-sign-out';
import { useStartup } from '@/hooks/use-startup';
import { queryClient } from '@/lib/query-cache';
import { STAGE_HOMES, stageOf, useSession, type Stage } from '@/lib/session';

void SplashScreen.preventAutoHideAsync();

const OUTSIDE_PATHS: readonly string[] = [
  ...Object.values(STAGE_HOMES),
  '/register',
  '/reset-password',
  '/rules',
];

/** Each stage opens only its own screens, and falls back to the first of them. */
function Stages({ stage, firstLink }: { stage: Stage; firstLink: string }): ReactElement {
  const [firstStage] = useState(stage);
  useEffect(() => {
    if (firstStage !== 'member' && !OUTSIDE_PATHS.includes(firstLink.replace(/[?#].*/, '')))
      useSession.setState({ landing: firstLink });
  }, [firstStage, firstLink]);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={stage === 'member'}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'signedOut'}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="register" />
        <Stack.Screen name="reset-password" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'setup'}>
        <Stack.Screen name="profile-setup" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'suspended'}>
        <Stack.Screen name="suspended" />
      </Stack.Protected>
      <Stack.Protected guard={stage !== 'signedOut'}>
        <Stack.Screen name="delete-account" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactElement | null {
  const { restored, account, ...query } = useStartup();
  const [firstLink] = useState(useUnstableGlobalHref());
  const signOut = useSignOut();
  useEffect(() => {
    if (restored) SplashScreen.hide();
  }, [restored]);
  if (!restored) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <AccountContext value={account ?? null}>
        <AppFrame>
          {account === undefined ? (
            <ScrollScreen centred>
              <NotLoaded query={query} />
              <Button variant="plain" label="Sign out" onPress={signOut} />
            </ScrollScreen>
          ) : (
            <Stages stage={stageOf(account)} firstLink={firstLink} />
          )}
        </AppFrame>
      </AccountContext>
    </QueryClientProvider>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppFrame>
      <ScrollScreen centred>
        <NoticeCard
          icon="alert-circle-outline"
          tone="danger"
          title="Something went wrong"
          message="Your account and talks are safe."
        >
          <Button label="Try again" onPress={retry} />
        </NoticeCard>
      </ScrollScreen>
    </AppFrame>
  );
}
