const SHARE_LINK = /^[\w+.-]+:\/\/expo-sharing\b/;
/** On Android, Google's redirect reaches the router as well as the sign-in that awaits it. */
const OAUTH_REDIRECT_LINK = /^[\w+.-]+:\/oauthredirect\b/;

/**
 * Keeps the router from treating the share sheet's link as a route. `useShareNavigation` opens the
 * import, because it also has to do so later for a user who is signed out.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!SHARE_LINK.test(path) && !OAUTH_REDIRECT_LINK.test(path)) return path;
  return initial ? '/' : null;
}
