import { space } from '@alumni/palette';
import type { ReactElement, ReactNode } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

export function KeyboardRoot({ children }: { children: ReactNode }): ReactElement {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

/** Keeps the focused input, and the error under it, above the keyboard. */
export function KeyboardScroll(props: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView bottomOffset={space.xxl * 2} keyboardShouldPersistTaps="handled" {...props} />
  );
}

/** Shrinks by the keyboard's height. It must start at the top of the window. */
export function KeyboardAvoider({ offset = 0, ...props }: ViewProps & { offset?: number }): ReactElement {
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={offset} {...props} />;
}
