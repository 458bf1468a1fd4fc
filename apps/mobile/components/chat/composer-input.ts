import type { TextInputProps } from 'react-native';

/** What the message box needs on this platform. On a phone it grows by itself, and Return starts a new line. */
export function composerInputProps(_send: () => void): TextInputProps {
  return {};
}
