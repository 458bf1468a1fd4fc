import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  /** Names the act: "Block", not "OK". */
  confirmLabel: string;
  /** Null for a notice, which has nothing to decline. */
  cancelLabel?: string | null;
  danger?: boolean;
}

interface Toast {
  message: string;
  tone: 'success' | 'danger';
  action?: { label: string; onPress: () => void };
  /** The write whose failure this marks. */
  about?: string;
}

interface Prompts {
  question: (Question & { answer: (agreed: boolean) => void }) | null;
  toast: Toast | null;
}

export const usePrompts = create<Prompts>(() => ({ question: null, toast: null }));

/** Asks in a dialog, and resolves to whether the user agreed. */
export function confirm(question: Question): Promise<boolean> {
  usePrompts.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      usePrompts.setState({ question: null });
      resolve(agreed);
    };
    usePrompts.setState({ question: { ...question, answer } });
  });
}

/** Explains something in a dialog with one button. */
export function inform(title: string, message: string): void {
  void confirm({ title, message, confirmLabel: 'OK', cancelLabel: null });
}

export function showToast(message: string, options: Partial<Omit<Toast, 'message'>> = {}): void {
  usePrompts.setState({ toast: { message, tone: 'success', ...options } });
}

/** Takes back the mark on a write that is being tried again, from whichever control. */
export function hideToastAbout(write: string): void {
  if (usePrompts.getState().toast?.about === write) hideToast();
}

export function hideToast(): void {
  usePrompts.setState({ toast: null });
}
