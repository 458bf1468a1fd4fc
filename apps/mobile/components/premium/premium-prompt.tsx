import { inform } from '@/lib/prompts';

/** Says why something needs Premium, and that it cannot be bought yet. */
export function promptForPremium(why: string): void {
  inform('This needs Premium', `${why} Premium is not on sale yet.`);
}
