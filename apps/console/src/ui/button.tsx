import { useMutation } from '@tanstack/react-query';
import { type ComponentProps, type ReactElement, useRef } from 'react';
import { useShortcut } from '../hooks/use-shortcut';
import { Failure } from './states';

export function Keys({ keys }: { keys: string }): ReactElement {
  return <kbd aria-hidden>{keys.replace('Control', 'Ctrl').replace('Enter', '↵').replaceAll('+', ' ')}</kbd>;
}

export interface ButtonProps extends ComponentProps<'button'> {
  look?: 'filled' | 'outlined' | 'plain' | 'danger' | 'destructive';
  /** Presses the button, and is shown on it. */
  shortcut?: string;
  /** Unlike `disabled`, this leaves the keyboard's focus where it is. */
  busy?: boolean;
}

export function Button({
  look = 'outlined',
  shortcut,
  busy,
  onClick,
  children,
  ...button
}: ButtonProps): ReactElement {
  const ref = useRef<HTMLButtonElement>(null);
  useShortcut(shortcut, () => ref.current?.click());
  return (
    <button
      ref={ref}
      type="button"
      className={`button ${look}`}
      aria-keyshortcuts={shortcut}
      aria-disabled={busy || undefined}
      // The second half of a double click would land on whatever the first had opened, such as the next case.
      onClick={(event) => (busy || event.detail > 1 ? event.preventDefault() : onClick?.(event))}
      {...button}
    >
      {children}
      {shortcut && <Keys keys={shortcut} />}
    </button>
  );
}

/** A button that asks something of the server, and says beneath itself if that failed. */
export function ServerButton({ send, ...button }: ButtonProps & { send(): Promise<unknown> }): ReactElement {
  const { mutate, isPending, error } = useMutation({ mutationFn: send });
  return (
    <div className="server-button">
      <Button busy={isPending} onClick={() => mutate()} {...button} />
      <Failure message={error?.message} />
    </div>
  );
}
