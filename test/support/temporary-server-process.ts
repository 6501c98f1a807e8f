/** The child process of `forkTemporaryServer`. It cleans up when its parent disconnects or dies. */
import { CONTENT_DIRECTORY } from '@weeknight/server/catalog/content-directory.ts';
import { loadContent } from '@weeknight/server/catalog/load-content.ts';
import { once } from 'node:events';
import { createTemporaryDatabase } from '../../dev/server/databases.ts';
import { startDevServer } from '../../dev/server/start-dev-server.ts';

const recipes = await loadContent(CONTENT_DIRECTORY);
const { databaseUrl, drop } = await createTemporaryDatabase();
try {
  const server = await startDevServer({ databaseUrl, recipes });
  process.send?.(server.url);
  await once(process, 'disconnect');
  await server.stop();
} finally {
  await drop();
}
