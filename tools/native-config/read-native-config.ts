import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

const PERMISSION_ELEMENT = /<uses-permission[^>]*?android:name="([^"]+)"/g;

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

/** Returns the native files that `expo prebuild` would write for `workspace`. */
export function readNativeConfig(workspace: string, apiUrl = ''): NativeConfig {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: workspace,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: apiUrl },
  });
  const { ios, android } = (JSON.parse(output) as IntrospectedConfig)._internal.modResults;
  return {
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
    manifest: android.manifest.manifest,
  };
}

function listLibraryPermissions(): (string | undefined)[] {
  return globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml').flatMap((path) =>
    Array.from(readFileSync(path, 'utf8').matchAll(PERMISSION_ELEMENT), ([, name]) => name),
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
