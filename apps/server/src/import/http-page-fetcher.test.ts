import { MAX_RESOURCE_BYTES } from '@weeknight/core/import/import-job.ts';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test, vi } from 'vitest';
import { HttpPageFetcher } from './http-page-fetcher.ts';

const loopbackFetcher = new HttpPageFetcher((address) => address === '127.0.0.1');
const { signal } = new AbortController();

async function startLoopbackServer(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

test('follows a redirect and reports the final URL', async () => {
  const url = await startLoopbackServer((request, response) =>
    request.url === '/soup'
      ? response.end('Soup')
      : response.writeHead(302, { location: '/soup' }).end(),
  );
  expect(await loopbackFetcher.fetchResource(url, signal)).toMatchObject({
    url: `${url}/soup`,
    body: Buffer.from('Soup'),
  });
});

test.each(['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
  'by default sends no request to a loopback server named %s',
  async (host) => {
    const listener = vi.fn();
    const url = (await startLoopbackServer(listener)).replace('127.0.0.1', host);
    await expect(new HttpPageFetcher().fetchResource(url, signal)).rejects.toThrow(
      'is not allowed',
    );
    expect(listener).not.toHaveBeenCalled();
  },
);

test('checks the address again after a redirect', async () => {
  let isAllowed = true;
  const targetListener = vi.fn();
  const location = await startLoopbackServer(targetListener);
  const url = await startLoopbackServer((_request, response) => {
    isAllowed = false;
    response.writeHead(302, { location }).end();
  });
  await expect(new HttpPageFetcher(() => isAllowed).fetchResource(url, signal)).rejects.toThrow(
    'is not allowed',
  );
  expect(targetListener).not.toHaveBeenCalled();
});

test('rejects a redirect to another protocol', async () => {
  const url = await startLoopbackServer((_request, response) =>
    response.writeHead(302, { location: 'data:text/html,soup' }).end(),
  );
  await expect(loopbackFetcher.fetchResource(url, signal)).rejects.toThrow('Protocol data:');
});

test('rejects a redirect loop', async () => {
  const url = await startLoopbackServer((_request, response) =>
    response.writeHead(302, { location: '/' }).end(),
  );
  await expect(loopbackFetcher.fetchResource(url, signal)).rejects.toThrow('status 302');
});

test('rejects a body that decompresses to more than the size limit', async () => {
  const url = await startLoopbackServer((_request, response) =>
    response
      .writeHead(200, { 'content-encoding': 'gzip' })
      .end(gzipSync(Buffer.alloc(MAX_RESOURCE_BYTES + 1))),
  );
  await expect(loopbackFetcher.fetchResource(url, signal)).rejects.toThrow('over limit');
});

test('rejects an error status', async () => {
  const url = await startLoopbackServer((_request, response) => response.writeHead(403).end());
  await expect(loopbackFetcher.fetchResource(url, signal)).rejects.toThrow('status 403');
});

test('stops reading an endless body when the signal aborts', async () => {
  const url = await startLoopbackServer((_request, response) => response.write('<p>'));
  await expect(loopbackFetcher.fetchResource(url, AbortSignal.timeout(200))).rejects.toThrow(
    'aborted',
  );
});
