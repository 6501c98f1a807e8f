/** Exports the production iOS and Android bundles and fails if either contains a file of dev/. */
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

const PLATFORMS = ['ios', 'android'];
const ENTRY_POINT = '/apps/mobile/index.tsx';

interface IndexedSourceMap {
  sections: { map: { sources: string[] } }[];
}

/** Lists the bundle's modules as paths from the repository's root, such as /apps/mobile/index.tsx. */
function readBundleSources(platform: string): string[] {
  const pattern = `apps/mobile/dist/_expo/static/js/${platform}/*.map`;
  const [sourceMapPath] = globSync(pattern);
  if (!sourceMapPath) throw new Error(`No source map matches ${pattern}.`);
  const { sections }: IndexedSourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const sources = sections.flatMap((section) => section.map.sources);
  // If Metro changed its path format, no source would match /dev/ and the check would always pass.
  if (!sources.includes(ENTRY_POINT))
    throw new Error(`${sourceMapPath} does not list ${ENTRY_POINT}.`);
  return sources;
}

execFileSync(
  'npm',
  ['run', 'export', '--workspace=apps/mobile', '--', '--source-maps', '--no-bytecode'],
  { stdio: 'inherit' },
);

for (const platform of PLATFORMS) {
  const sources = readBundleSources(platform);
  const developmentSources = sources.filter((source) => source.startsWith('/dev/'));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development files:\n${developmentSources.join('\n')}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
