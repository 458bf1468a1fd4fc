import { X } from 'lucide-react';
import { type ReactElement, type ReactNode, useId, useLayoutEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { Button, type ButtonProps, ServerButton } from './button';

interface DialogProps {
  title: string;
  onClose(): void;
  wide?: boolean;
  children: ReactNode;
}

/** Open for as long as it is rendered. It focuses the element marked `data-first`, or else its first control. */
export function Dialog({ title, onClose, wide, children }: DialogProps): ReactElement {
  const ref = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  useLayoutEffect(() => {
    const dialog = ref.current;
    dialog?.showModal();
    dialog?.querySelector<HTMLElement>('[data-first]')?.focus();
    return () => dialog?.close();
  }, []);
  return createPortal(
    <dialog ref={ref} className={wide ? 'wide' : undefined} aria-labelledby={titleId} onClose={onClose}>
      <div className="stack">
        <h2 id={titleId}>{title}</h2>
        {children}
      </div>
      <Button look="plain" aria-label="Close" onClick={onClose}>
        <X size={18} />
      </Button>
    </dialog>,
    document.body,
  );
}

interface DialogButtonProps extends ButtonProps {
  title: string;
  wide?: boolean;
  dialog(close: () => void): ReactNode;
}

export function DialogButton({ title, wide, dialog, ...button }: DialogButtonProps): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Button aria-haspopup="dialog" onClick={() => setOpen(true)} {...button} />
      {open && (
        <Dialog title={title} wide={wide} onClose={close}>
          {dialog(close)}
        </Dialog>
      )}
    </>
  );
}

interface ConfirmButtonProps extends ButtonProps {
  question: string;
  consequence: string;
  answer: string;
  send(): Promise<unknown>;
}

/** Asks first. Cancel has the focus, so that a stray Enter does no harm. */
export function ConfirmButton({
  question,
  consequence,
  answer,
  send,
  ...button
}: ConfirmButtonProps): ReactElement {
  return (
    <DialogButton
      look="danger"
      title={question}
      dialog={(close) => (
        <>
          <p>{consequence}</p>
          <div className="actions">
            <ServerButton look="destructive" send={() => send().then(close)}>
              {answer}
            </ServerButton>
            <Button data-first onClick={close}>
              Cancel
            </Button>
          </div>
        </>
      )}
      {...button}
    />
  );
}
