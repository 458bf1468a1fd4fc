import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a button by default, dimmed while pressed or disabled. */
export function Touch({ style, disabled, ...rest }: Props): ReactElement {
  // On the web Pressable takes the space bar only as a button, where people expect it of a checkbox too.
  const keys = Platform.OS === 'web' &&
    rest.role &&
    rest.role !== 'button' &&
    !disabled && {
      onKeyDown: (event: GestureResponderEvent & { key: string }) => {
        if (event.key !== ' ') return;
        event.preventDefault();
        rest.onPress?.(event);
      },
    };
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...keys}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.55 } });
