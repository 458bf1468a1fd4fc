import { router, type Href } from 'expo-router';

/** After a reload or a pasted link there may be nothing to go back to. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
