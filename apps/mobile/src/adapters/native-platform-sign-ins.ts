import { Platform } from 'react-native';
import appConfig from '../../app.json';
import type { PlatformSignIn } from '../services/platform-sign-in.ts';
import { createAndroidGoogleSignIn } from './android-google-sign-in.ts';
import { createIosGoogleSignIn } from './ios-google-sign-in.ts';
import { createNativeAppleSignIn } from './native-apple-sign-in.tsx';

/** Apple is offered on iOS only, and Google only in a build that has the platform's client id. */
export function createNativePlatformSignIns(): PlatformSignIn[] {
  if (Platform.OS === 'android') {
    const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
    return webClientId ? [createAndroidGoogleSignIn(webClientId)] : [];
  }
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  const { bundleIdentifier } = appConfig.expo.ios;
  return [
    createNativeAppleSignIn(),
    ...(iosClientId ? [createIosGoogleSignIn(iosClientId, bundleIdentifier)] : []),
  ];
}
