import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import { readdirSync } from 'node:fs';
import typescriptEslint from 'typescript-eslint';
import { IMPORT_LAYERS } from './import-layers.js';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/test/**'];
const REACT_FILES = ['apps/mobile/**/*.{ts,tsx}', 'dev/{device,preview,fakes/app}/**/*.{ts,tsx}'];
const HERMES_FILES = ['packages/**/*.ts', 'apps/mobile/**/*.{ts,tsx}'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

/** Builds the rule that keeps imports pointing one way for the production code in `directory`. */
function restrictImports(directory, restrictedPatterns) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>; the root adds 2 MB per bundle.',
            },
          ],
          patterns: ['**/dev/**', '**/test/**', '**/tools/**', ...restrictedPatterns],
        },
      ],
    },
  };
}

/** Forbids each directory of `root` to import a later layer. One that `layerText` omits is last. */
function listLayerZones([root, layerText]) {
  const directories = readdirSync(new URL(root, import.meta.url), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
  const layers = [...new Set([...layerText.trim().split(/\s+/), ...directories])];
  const paths = layers.map((name) => `${root}/${name}`);
  return paths.slice(0, -1).map((target, index) => ({ target, from: paths.slice(index + 1) }));
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'screenshots', 'test-results']),
  {
    files: REACT_FILES,
    extends: [expoConfig],
    // The type checker verifies imports; these rules would parse every dependency again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  typescriptEslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: HERMES_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}', 'tools/illustrations/**/*.ts'],
    ignores: TEST_FILES,
    plugins: { layers: importPlugin },
    rules: {
      'layers/no-restricted-paths': [
        'error',
        { zones: Object.entries(IMPORT_LAYERS).flatMap(listLayerZones) },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement[name.name!="FlatList"]:has(> JSXAttribute[name.name="renderItem"]):not(:has(> JSXAttribute[name.name="CellRendererComponent"]))',
          message:
            'FlashList needs CellRendererComponent={ListCell}, or a late layout event throws.',
        },
      ],
    },
  },
  restrictImports('packages/core', ['@weeknight/*', 'node:*', 'react*']),
  restrictImports('packages/client', [
    '@weeknight/mobile',
    '@weeknight/server',
    'node:*',
    'react*',
  ]),
  restrictImports('apps/server', ['@weeknight/client', '@weeknight/mobile']),
  restrictImports('apps/mobile/src', ['@weeknight/server', 'node:*']),
);
