/** Exports the production iOS and Android bundles and fails if either contains a file of dev/. */
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { findDevelopmentSources } from './find-development-sources.ts';

const PLATFORMS = ['ios', 'android'];

function readBundleSources(platform: string): string[] {
  const pattern = `apps/mobile/dist/_expo/static/js/${platform}/*.map`;
  const [sourceMapPath] = globSync(pattern);
  if (!sourceMapPath) throw new Error(`No source map matches ${pattern}.`);
  return JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
}

execFileSync(
  'npm',
  ['run', 'export', '--workspace=apps/mobile', '--', '--source-maps', '--no-bytecode'],
  { stdio: 'inherit' },
);

for (const platform of PLATFORMS) {
  const sources = readBundleSources(platform);
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development files:\n${developmentSources.join('\n')}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
