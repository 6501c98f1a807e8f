import { execFileSync } from 'node:child_process';
import { cpSync, globSync, mkdtempDisposableSync, readFileSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';

const PERMISSION_ELEMENT_PATTERN = /<uses-permission[^>]*?android:name="([^"]+)"/g;

interface ManifestElement {
  $: Record<string, string>;
}

/** The parts of `expo config --type introspect` that hold the config plugins' results. */
interface IntrospectedConfig {
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
      android: { manifest: { manifest: AndroidManifest } };
    };
  };
}

interface AndroidManifest {
  'uses-permission': ManifestElement[];
  application: [
    ManifestElement & { activity: [{ 'intent-filter': { data?: ManifestElement[] }[] }] },
  ];
}

interface NativeConfig {
  infoPlist: Record<string, unknown>;
  entitlements: Record<string, unknown>;
  manifest: AndroidManifest;
}

function runTool(
  directory: string,
  [name, ...toolArguments]: [string, ...string[]],
  apiUrl = '',
): string {
  return execFileSync(resolve('node_modules/.bin', name), toolArguments, {
    cwd: directory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: apiUrl },
  });
}

/** Returns the Android project's sources by file name. It runs prebuild, since introspection omits them. */
export function generateAndroidSources(): Record<string, string> {
  using directory = mkdtempDisposableSync(join(tmpdir(), 'weeknight-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(join('apps/mobile', name), join(directory.path, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(directory.path, 'node_modules'));
  runTool(directory.path, ['expo', 'prebuild', '--platform', 'android', '--no-install']);
  const sourcePaths = globSync(join(directory.path, 'android/**/*.{java,kt}'));
  return Object.fromEntries(
    sourcePaths.map((path) => [basename(path), readFileSync(path, 'utf8')]),
  );
}

/** Lists the React Native libraries whose native code a build of `workspace` contains. */
export function listLinkedLibraries(workspace: string, platform: 'ios' | 'android'): string[] {
  const output = runTool(workspace, [
    'expo-modules-autolinking',
    'react-native-config',
    '--json',
    '--platform',
    platform,
  ]);
  return Object.keys((JSON.parse(output) as { dependencies: object }).dependencies);
}

/** Returns the native files that `expo prebuild` would write for `workspace`. */
export function readNativeConfig(workspace: string, apiUrl = ''): NativeConfig {
  const output = runTool(workspace, ['expo', 'config', '--type', 'introspect', '--json'], apiUrl);
  const { ios, android } = (JSON.parse(output) as IntrospectedConfig)._internal.modResults;
  return {
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
    manifest: android.manifest.manifest,
  };
}

function listLibraryPermissions(): (string | undefined)[] {
  return globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml').flatMap((path) =>
    Array.from(readFileSync(path, 'utf8').matchAll(PERMISSION_ELEMENT_PATTERN), ([, name]) => name),
  );
}

/** Merges the permissions of `manifest` and of the npm packages. Maven artifacts are not read. */
export function listAndroidPermissions(manifest: AndroidManifest): string[] {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].filter((name) => name !== undefined).toSorted();
}
