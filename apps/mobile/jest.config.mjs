import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

/** Prefixes of the dependencies that ship untranspiled code. */
const TRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@shopify/flash-list',
  'lucide-react-native',
  'marked',
  'standard-navigation',
  'yaml',
];

const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';

// Keeps Node's fetch, which reaches the test server, from being replaced by Expo's native one.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function buildProject({ watchPlugins, passWithNoTests, ...preset }) {
  const [transformerPath, babelOptions] = preset.transform[SOURCE_FILE_PATTERN];
  // Metro also names the engine. Without it, Babel lowers classes and async functions, which Hermes has.
  const caller = { ...babelOptions.caller, engine: 'hermes' };
  const transformer = [transformerPath, { ...babelOptions, caller }];
  return {
    ...preset,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { ...preset.transform, [SOURCE_FILE_PATTERN]: transformer, '\\.mjs$': transformer },
    // React and Babel's helpers read these for every element, and a global is slow to read in Jest's sandbox.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    // The recorded calls of the preset's mocks would retain every rendered tree.
    clearMocks: true,
    restoreMocks: true,
    setupFilesAfterEnv: ['<rootDir>/src/test/set-up-libraries.ts'],
  };
}

export default {
  projects: [
    { ...buildProject(iosPreset), testPathIgnorePatterns: ['\\.android\\.test\\.'] },
    buildProject(androidPreset),
  ],
  globalSetup: '<rootDir>/src/test/global-setup.ts',
  globalTeardown: '<rootDir>/src/test/global-teardown.ts',
  // With a cold cache, the first test of a run also transpiles the app.
  testTimeout: 180_000,
  // A worker waits for the server for part of each test, so no core is reserved for it.
  maxWorkers: '100%',
  // Each test file loads the whole app, and a worker does not release all of it afterwards.
  workerIdleMemoryLimit: '1500MB',
  // With every core busy, a worker needs more than the default 500 ms to exit.
  workerGracefulExitTimeout: 5000,
};
