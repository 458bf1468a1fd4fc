import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { usePalette } from '@/hooks/use-palette';
import type { Ink } from './text';

// Otherwise the first icon to be drawn stays blank on the web until the browser has measured the font.
Ionicons.loadFont().catch(() => {});

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  ink?: Ink;
  color?: string;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, ink = 'quiet', color }: Props): ReactElement {
  const colors = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[ink]} />;
}
