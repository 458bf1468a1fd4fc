import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import path from 'node:path';
import { queryClient } from '@/lib/query-cache';
import { useSession } from '@/lib/session';
import { networkState, phone } from './phone';

/** Starts the whole app at a path, signed in as the user if one is given. */
export async function openApp(url = '/', user?: { token: string }) {
  if (user) phone.keychain.set('session-token', user.token);
  // Given the same context twice, expo-router would carry on from where the last test stopped.
  const routeFiles = getMockContext(path.join(__dirname, '../../app'));
  render(<ExpoRoot context={routeFiles} location={url} />);
  await waitFor(() => expect(useSession.getState().restored).toBe(true));
}

/** Forgets everything in memory. The keychain and AsyncStorage stay. */
export function quitApp() {
  screen.unmount();
  forgetMemory();
}

export function forgetMemory() {
  queryClient.clear();
  useSession.setState(useSession.getInitialState());
}

export function setOnline(online: boolean) {
  phone.online = online;
  act(() => phone.networkListeners.forEach((listener) => listener(networkState())));
}

/** Waits for a control to be there and enabled, then presses it. Of two, the later is the one in a dialog. */
export async function press(name: string | RegExp, role = 'button') {
  const control = (await screen.findAllByRole(role, { name, disabled: false })).at(-1);
  await act(async () => void fireEvent.press(control));
}

/** Types into the inputs with these labels. */
export async function fill(fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) {
    const input = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(input, text));
  }
}

export async function see(text: string | RegExp) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

export function seeNo(text: string | RegExp) {
  return waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));
}

export function seePath(pathname: string) {
  return waitFor(() => expect(store.getRouteInfo().pathname).toBe(pathname));
}
