import path from 'node:path';
import { forkTemporaryServer } from '../../../../test/support/fork-temporary-server.ts';

declare global {
  var stopTemporaryServer: (() => Promise<void>) | undefined;
}

/** Starts one server for all test files, unless `API_URL` names a running one. */
export default async function startServer(): Promise<void> {
  if (process.env.API_URL) return;
  const server = await forkTemporaryServer(path.resolve(__dirname, '../../../..'));
  process.env.API_URL = server.url;
  globalThis.stopTemporaryServer = async () => {
    delete process.env.API_URL;
    await server.stop();
  };
}
