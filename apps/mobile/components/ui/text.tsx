import { typeScale, type TypeStyle } from '@alumni/palette';
import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { usePalette } from '@/hooks/use-palette';

export type Ink = 'text' | 'quiet' | 'accent' | 'onAccent' | 'danger';

interface Props extends TextProps {
  variant?: TypeStyle;
  ink?: Ink;
  /** A palette colour that has no name in `ink`, such as a tone's. */
  color?: string;
  center?: boolean;
  ref?: Ref<NativeText>;
}

const HEADINGS: readonly TypeStyle[] = ['title', 'heading', 'section'];

export function Text({ variant = 'body', ink = 'text', color, center, style, ...rest }: Props): ReactElement {
  const colors = usePalette();
  const isHeading = HEADINGS.includes(variant);
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading ? 1.5 : 2}
      style={[typeScale[variant], { color: color ?? colors[ink] }, center && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
