import { router, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { ReportSheet } from '@/components/safety/report-sheet';
import { LiveTalks } from '@/components/talks/live-talks';
import { useSession } from '@/lib/session';

// A pasted link opens its screen over the tabs, so Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout(): ReactElement {
  useEffect(() => {
    const { landing } = useSession.getState();
    useSession.setState({ landing: null });
    if (landing) router.navigate(landing);
  }, []);
  return (
    <LiveTalks>
      <Stack screenOptions={{ headerShown: false }} />
      <ReportSheet />
    </LiveTalks>
  );
}
