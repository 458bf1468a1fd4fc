import { space } from '@alumni/palette';
import { useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

export function KeyboardRoot({ children }: { children: ReactNode }): ReactElement {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

/** Keeps the focused input, and the error under it, above the keyboard. */
export function KeyboardScroll({ ref, ...props }: ScrollViewProps & { ref: Ref<ScrollView> }): ReactElement {
  return (
    <KeyboardAwareScrollView
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={space.xxl * 2}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

/** Shrinks by the keyboard's height. It must start at the top of the window. */
export function KeyboardAvoider({ offset = 0, ...props }: ViewProps & { offset?: number }): ReactElement {
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={offset} {...props} />;
}

/** For use inside a `KeyboardAvoider`: as its room shrinks, it scrolls the focused input back into view. */
export function ShrinkingScroll({ children, contentContainerStyle }: ScrollViewProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, top, _width, height) =>
      scroll.current?.scrollTo({
        y: Math.max(0, top + height + space.gutter - layout.height),
        animated: false,
      }),
    );
  }

  return (
    <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" onLayout={reveal}>
      <View ref={content} style={contentContainerStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
