import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps, type ViewProps } from 'react-native';

// The browser itself keeps the focused input in view.

export function KeyboardRoot({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export function KeyboardScroll(props: ScrollViewProps & { ref: Ref<ScrollView> }): ReactElement {
  return <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} {...props} />;
}

export function KeyboardAvoider({ children, style }: ViewProps): ReactElement {
  return <View style={style}>{children}</View>;
}

export const ShrinkingScroll = ScrollView;
