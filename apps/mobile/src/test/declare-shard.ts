import { globSync, statSync } from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
// These modules register `afterEach` hooks, which must apply to all files, not only to the first importer.
import './render-app.tsx';
import './set-app-state.ts';
import './set-time-zone.ts';

const SOURCE_DIRECTORY = path.resolve(__dirname, '..');

function getFileSize(filePath: string): number {
  return statSync(path.join(SOURCE_DIRECTORY, filePath)).size;
}

/**
 * Declares one shard of the test files as a single suite. Jest loads and compiles the app again
 * for each suite, so a few large suites finish much sooner than one for each file.
 */
export function declareShard(shardIndex: number): void {
  const shardCount = globSync('shard-*.ts', { cwd: __dirname }).length;
  const filePaths = globSync('**/*.test.{ts,tsx}', { cwd: SOURCE_DIRECTORY })
    .filter((filePath) => Platform.OS === 'android' || !filePath.includes('.android.test.'))
    // File size approximates duration, so this order balances the shards.
    .sort((left, right) => getFileSize(right) - getFileSize(left) || left.localeCompare(right))
    .filter((_, index) => index % shardCount === shardIndex);
  describe.each(filePaths)('%s', (filePath) => {
    jest.requireActual(path.join(SOURCE_DIRECTORY, filePath));
  });
}
