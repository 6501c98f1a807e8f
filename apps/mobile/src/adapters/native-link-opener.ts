import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';
import type { LinkOpener } from '../services/link-opener.ts';

function getStoreUrl(): string {
  const { android, ios } = Constants.expoConfig ?? {};
  if (Platform.OS === 'android')
    return `https://play.google.com/store/apps/details?id=${android?.package}`;
  // Apple assigns `appStoreUrl` when the app is registered in App Store Connect.
  return ios?.appStoreUrl ?? 'itms-apps://apps.apple.com';
}

export const nativeLinkOpener: LinkOpener = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  openStorePage: () => Linking.openURL(getStoreUrl()),
};
