import { usePreventRemove } from '@react-navigation/native';
import { useNavigation, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { confirm } from '@/lib/prompts';

interface LeaveGuard {
  /** Runs the action, after asking if that would lose something. For closing a sheet. */
  leave: (action: () => void) => void;
  /** Runs the action without asking, since what was typed has just been saved. */
  leaveSaved: (action: () => unknown) => Promise<void>;
}

/** Asks before Back, a swipe or closing the browser tab would lose what was typed. */
export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const navigation = useNavigation();
  const pathname = usePathname();
  const saved = useRef(false);

  async function leave(action: () => void): Promise<void> {
    const question = {
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      danger: true,
    };
    if (!unsaved || saved.current || (await confirm(question))) return action();
    // The browser's own Back has already changed the address.
    if (Platform.OS === 'web' && window.location.pathname !== pathname) window.history.forward();
  }

  usePreventRemove(unsaved, ({ data }) => void leave(() => navigation.dispatch(data.action)));

  useEffect(() => {
    saved.current = false;
    if (!unsaved || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);

  return {
    leave: (action) => void leave(action),
    leaveSaved: async (action) => {
      saved.current = true;
      await action();
    },
  };
}
