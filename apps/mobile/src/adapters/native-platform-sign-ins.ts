import { Platform } from 'react-native';
import appConfig from '../../app.json';
import type { PlatformSignIn } from '../services/platform-sign-in.ts';
import { createNativeAppleSignIn } from './native-apple-sign-in.tsx';
import { createNativeGoogleSignIn } from './native-google-sign-in.ts';

function listGoogleSignIns(clientId: string | undefined, appIdentifier: string): PlatformSignIn[] {
  return clientId ? [createNativeGoogleSignIn(clientId, appIdentifier)] : [];
}

/** Apple is offered on iOS only, and Google only in a build that has the platform's client id. */
export function createNativePlatformSignIns(): PlatformSignIn[] {
  const { ios, android } = appConfig.expo;
  if (Platform.OS === 'android')
    return listGoogleSignIns(process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID, android.package);
  return [
    createNativeAppleSignIn(),
    ...listGoogleSignIns(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID, ios.bundleIdentifier),
  ];
}
