import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Extends app.json so that the server's sign-in and invite links open the app. That needs HTTPS. */
export default function addAppLinks({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    if (!process.env.EAS_BUILD) return config;
    // Otherwise the build would succeed, and the app would fail at launch.
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an HTTPS origin, received ${JSON.stringify(apiUrl)}.`,
    );
  }

  const host = new URL(apiUrl).hostname;
  const linkFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [
      { scheme: 'https', host, path: '/sign-in' },
      { scheme: 'https', host, pathPrefix: '/invite/' },
    ],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: { ...config.android, intentFilters: [linkFilter] },
  };
}
