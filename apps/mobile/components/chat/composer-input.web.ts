import type { TextInputProps, TextStyle } from 'react-native';

/** Safari ends a conversion before it reports the key, and then only this code tells. */
const IME_KEY_CODE = 229;

/** Enter sends, unless it confirms a Japanese conversion, comes with Shift, or is on a touch keyboard. */
export function composerInputProps(send: () => void): TextInputProps {
  return {
    numberOfLines: 1,
    style: { fieldSizing: 'content' } as TextStyle,
    onKeyPress: (event) => {
      const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as unknown as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing || keyCode === IME_KEY_CODE) return;
      if (window.matchMedia('(pointer: coarse)').matches) return;
      event.preventDefault();
      send();
    },
  };
}
