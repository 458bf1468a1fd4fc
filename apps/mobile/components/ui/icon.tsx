import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, loadAsync } from 'expo-font';
import type { ComponentProps, ReactElement } from 'react';
import { usePalette } from '@/hooks/use-palette';
import type { Ink } from './text';

// Loading starts early, and on a slow connection a browser leaves the icons blank instead of drawing boxes.
const FAMILY = Ionicons.getFontFamily();
loadAsync(FAMILY, { uri: Ionicons.font[FAMILY], display: FontDisplay.BLOCK }).catch(() => {});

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
