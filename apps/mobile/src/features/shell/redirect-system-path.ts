import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

const SHARE_LINK_PATTERN = /^[\w+.-]+:\/\/expo-sharing\b/;

/** Returns the latest link and clears it, so that a recreated activity does not open it again. */
function takeLatestLink(): string | null {
  const link = getLinkingURL();
  clearInitialURL();
  return link;
}

/** Maps the link that opened the app to a route. Null causes no navigation. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  // Android recreates a killed task before it delivers the new link. React Native is not running
  // yet and drops that link, while expo-linking keeps it.
  const latestLink = Platform.OS === 'android' ? takeLatestLink() : null;
  const link = (initial && latestLink) || path;
  if (!SHARE_LINK_PATTERN.test(link)) return link;
  // `useShareNavigation` opens the import, because it must also do so after a later sign-in.
  return initial ? '/' : null;
}
