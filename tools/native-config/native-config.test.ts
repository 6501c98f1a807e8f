import { globSync, readFileSync } from 'node:fs';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  generateAndroidSources,
  listAndroidPermissions,
  listLinkedLibraries,
  readNativeConfig,
} from './read-native-config.ts';

const { infoPlist, entitlements, manifest } = readNativeConfig(
  'apps/mobile',
  'https://weeknight.example',
);

describe('iOS', () => {
  test('has a purpose string for each protected API that it links', () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(keys.toSorted()).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSCameraUsageDescription',
      // expo-dev-launcher adds this key, and a build phase that removes it from a release build.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
      // The app never asks for reminders, but App Store Connect checks what expo-calendar links.
      'NSRemindersFullAccessUsageDescription',
      'NSRemindersUsageDescription',
    ]);
  });

  test('has the entitlements for sign-in, links, timers and the share extension', () => {
    expect(entitlements).toEqual({
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.associated-domains': ['applinks:weeknight.example'],
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.security.application-groups': ['group.app.weeknight.planner'],
    });
  });
});

describe('Android', () => {
  const [application] = manifest.application;

  test('requests only the permissions that the app uses', () => {
    expect(listAndroidPermissions(manifest)).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_CALENDAR',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WRITE_CALENDAR',
      'com.android.vending.BILLING',
    ]);
  });

  test('removes the advertising id permission that a Maven artifact may add', () => {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': 'com.google.android.gms.permission.AD_ID', 'tools:node': 'remove' },
    });
  });

  test('disables backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('claims only the sign-in and invite links of the server', () => {
    const links = application.activity[0]['intent-filter']
      .flatMap((filter) => filter.data ?? [])
      .map((element) => element.$)
      .filter((attributes) => attributes['android:scheme'] === 'https');
    expect(links).toMatchObject([
      { 'android:host': 'weeknight.example', 'android:path': '/sign-in' },
      { 'android:host': 'weeknight.example', 'android:pathPrefix': '/invite/' },
    ]);
  });
});

describe('the generated Android project', () => {
  let sources: Record<string, string>;

  beforeAll(() => {
    sources = generateAndroidSources();
  }, 180_000);

  test('discards the intent of a restored or from-history launch before modules read it', () => {
    const [sourceBeforeModules] = sources['MainActivity.kt']!.split('super.onCreate(null)');
    expect(sourceBeforeModules).toContain('FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY');
    expect(sourceBeforeModules).toMatch(
      /savedInstanceState != null \|\| isFromHistory\) \{\s+intent = /,
    );
  });

  test('replaces the package of react-native-webview with the private one', () => {
    expect(sources['MainApplication.kt']).toMatch(
      /removeAll \{ it is \S+RNCWebViewPackage \}\s+add\(\S+PrivateWebViewPackage\(\)\)/,
    );
  });

  test('overrides only methods that the installed react-native-webview declares', () => {
    const librarySource = globSync(
      'node_modules/react-native-webview/android/src/{main,newarch}/**/*.java',
    )
      .map((path) => readFileSync(path, 'utf8').replaceAll('@NonNull ', ''))
      .join();
    const signatures = sources['PrivateWebViewPackage.java']!.match(/(?<=@Override\s+)\w.+/g)!;
    expect(signatures.filter((signature) => !librarySource.includes(signature))).toEqual([]);
  });
});

test('the development build declares the same Android permissions as the release build', () => {
  const developmentManifest = readNativeConfig('dev/device').manifest;
  expect(listAndroidPermissions(developmentManifest)).toEqual(listAndroidPermissions(manifest));
});

test.each(['apps/mobile', 'dev/device'])(
  '%s links Google’s sign-in SDK on Android only',
  (workspace) => {
    expect(listLinkedLibraries(workspace, 'android')).toContain('react-native-nitro-google-signin');
    expect(listLinkedLibraries(workspace, 'ios')).not.toContain('react-native-nitro-google-signin');
  },
);

test('every installed Expo module has the major version of the SDK', () => {
  const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));
  const packages: Record<string, { version: string }> = readJson('package-lock.json').packages;
  const sdkVersion = parseInt(packages['node_modules/expo']!.version);
  const moduleNames = Object.keys(readJson('node_modules/expo/bundledNativeModules.json')).filter(
    (name) => name.startsWith('expo-'),
  );

  const majorVersions = Object.entries(packages)
    .filter(([path]) => moduleNames.includes(path.split('node_modules/').at(-1)!))
    .map(([, { version }]) => parseInt(version));

  expect(new Set(majorVersions)).toEqual(new Set([sdkVersion]));
});
