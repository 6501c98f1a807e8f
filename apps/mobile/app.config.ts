import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Extends app.json so that the server's sign-in and invite links open the app. That needs HTTPS. */
export default function addAppLinks({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) return config;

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
