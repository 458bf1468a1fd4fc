import { create } from 'zustand';
import { useSession } from './server';

interface Notice {
  text: string;
  /** A page that shows what was done, and where it can be undone. */
  review?: string;
}

export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

useSession.subscribe(() => useNotice.setState({ notice: null }));

/** Confirms an action whose result may no longer be on screen. */
export function notify(text: string, review?: string): void {
  useNotice.setState({ notice: { text, review } });
}
