import { router, type Href } from 'expo-router';

/** `destination` is the path, query included, that replaces the Paywall once the user has access. */
export function buildPaywallHref(destination?: string): Href {
  return { pathname: '/paywall', params: destination ? { destination } : {} };
}

/** Without a `destination`, the Paywall returns to the current screen. */
export function openPaywall(destination?: string): void {
  router.push(buildPaywallHref(destination));
}
