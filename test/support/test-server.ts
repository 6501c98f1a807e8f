import type { Session } from '@weeknight/core/account/account.ts';
import { afterAll } from 'vitest';
import { createTemporaryDatabase } from '../../dev/server/databases.ts';
import type { DevSessionRequest } from '../../dev/dev-api.ts';
import {
  startDevServer,
  type DevServer,
  type DevServerOptions,
} from '../../dev/server/start-dev-server.ts';

/** Starts a server on a temporary database for one test file. Call it at the file's top level. */
export async function startTestServer(options: Partial<DevServerOptions> = {}): Promise<DevServer> {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const server = await startDevServer({ databaseUrl, ...options });
  afterAll(async () => {
    await server.stop();
    await drop();
  });
  return server;
}

/** Sends a JSON request and returns the response whatever its status. */
export async function sendRequest(
  server: { url: string },
  method: string,
  path: string,
  { token, body }: { token?: string; body?: unknown } = {},
) {
  const headers = new Headers();
  if (token) headers.set('authorization', `Bearer ${token}`);
  if (body !== undefined) headers.set('content-type', 'application/json');
  const response = await fetch(server.url + path, { method, headers, body: JSON.stringify(body) });
  return { statusCode: response.status, body: JSON.parse((await response.text()) || 'null') };
}

export async function createTestSession(
  server: { url: string },
  request: DevSessionRequest = {},
): Promise<Session> {
  return (await sendRequest(server, 'POST', '/dev/sessions', { body: request })).body;
}
