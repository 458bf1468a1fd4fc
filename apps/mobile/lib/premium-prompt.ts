import { router } from 'expo-router';
import { confirm } from './prompts';

/** Says why something needs Premium, and offers the way to it. */
export function promptForPremium(why: string, title = 'This needs Premium'): void {
  void confirm({ title, message: why, confirmLabel: 'See Premium', cancelLabel: 'Not now' }).then(
    (agreed) => agreed && router.push('/premium'),
  );
}
