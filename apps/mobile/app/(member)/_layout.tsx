import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

// A pasted link opens its screen over the tabs, so Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
