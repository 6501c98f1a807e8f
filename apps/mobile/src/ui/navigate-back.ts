import { router } from 'expo-router';

/** Closes the current route. A route opened by a deep link has no history, so it goes to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
