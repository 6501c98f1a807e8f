import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { afterAll } from 'vitest';

type RequestHandler = (
  path: string,
  body: string,
) => Promise<{ statusCode?: number; body?: unknown }>;

/** Starts a JSON server for one test file and returns its URL. */
export async function startLoopbackServer(handleRequest: RequestHandler) {
  const server = createServer(async (request, response) => {
    const { statusCode = 200, body = {} } = await handleRequest(request.url!, await text(request));
    response
      .writeHead(statusCode, { 'content-type': 'application/json' })
      .end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => void server.close());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
