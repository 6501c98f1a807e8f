import path from 'node:path';
import { forkTemporaryServer } from '../../support/fork-temporary-server.ts';
import { startStaticPreview } from './static-preview.ts';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
const PREVIEW_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev/preview');

/** Starts a server unless `API_URL` names a running one, and a preview unless `PREVIEW_URL` does. */
export default async function startEnvironment(): Promise<() => Promise<void>> {
  const [server, preview] = await Promise.all([
    process.env.API_URL ? null : forkTemporaryServer(REPOSITORY_DIRECTORY),
    process.env.PREVIEW_URL ? null : startStaticPreview(PREVIEW_DIRECTORY),
  ]);
  if (server) process.env.API_URL = server.url;
  if (preview) process.env.PREVIEW_URL = preview.url;

  return async () => {
    await preview?.stop();
    await server?.stop();
  };
}
