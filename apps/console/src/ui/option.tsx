import { type ComponentProps, type ReactElement, useRef } from 'react';
import { useShortcut } from '../hooks/use-shortcut';
import { Keys } from './button';

interface OptionProps extends ComponentProps<'input'> {
  type: 'checkbox' | 'radio';
  label: string;
  shortcut?: string;
}

/** A tick box or radio button whose whole row can be pressed. */
export function Option({ label, shortcut, ...input }: OptionProps): ReactElement {
  const row = useRef<HTMLLabelElement>(null);
  useShortcut(shortcut, () => row.current?.control?.click());
  return (
    <label ref={row} className="option">
      <input aria-keyshortcuts={shortcut} {...input} />
      <span>{label}</span>
      {shortcut && <Keys keys={shortcut} />}
    </label>
  );
}
