import { useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { IconName } from './icon';
import { LinkRow, RowGroup } from './rows';
import { Sheet } from './sheet';

export interface MenuItem {
  label: string;
  detail?: string;
  icon: IconName;
  danger?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface Props {
  title: string;
  open: boolean;
  onClose: () => void;
  items: readonly MenuItem[];
}

/** A list of actions. Keep it rendered while closed: iOS presents nothing new until it has gone. */
export function MenuSheet({ items, ...sheet }: Props): ReactElement {
  const waiting = useRef<MenuItem>(null);

  function choose(item: MenuItem): void {
    sheet.onClose();
    if (Platform.OS === 'ios') waiting.current = item;
    else item.onPress();
  }

  function runWaiting(): void {
    waiting.current?.onPress();
    waiting.current = null;
  }

  return (
    <Sheet {...sheet} onDismiss={runWaiting}>
      <RowGroup>
        {items.map((item) => (
          <LinkRow key={item.label} {...item} trailing={null} onPress={() => choose(item)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
