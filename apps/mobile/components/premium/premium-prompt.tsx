import { router } from 'expo-router';
import { confirm } from '@/lib/prompts';

/** Says why something needs Premium, and offers to show it. */
export function promptForPremium(why: string): void {
  const question = {
    title: 'This needs Premium',
    message: why,
    confirmLabel: 'See Premium',
    cancelLabel: 'Not now',
  };
  void confirm(question).then((agreed) => agreed && router.push('/premium'));
}
