import { downloadPage, type PageDownloader } from '@weeknight/client/import/device-page.ts';
import { HttpPageFetcher } from '@weeknight/server/import/http-page-fetcher.ts';
import type { PageFetcher } from '@weeknight/server/context/page-fetcher.ts';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll } from 'vitest';

export function isServerRequest({ headers }: IncomingMessage) {
  return Boolean(headers['user-agent']?.includes('Weeknight'));
}

/**
 * Serves https URLs from one loopback server, for one test file. The returned fetcher and
 * downloader are the real ones, with each URL rewritten to that server.
 */
export async function startLoopbackWeb(
  pagesByUrl: Record<string, string | Buffer | RequestListener>,
) {
  const server = createServer((request, response) => {
    const page = pagesByUrl[`https:/${request.url}`];
    if (typeof page === 'function') page(request, response);
    else
      response.writeHead(page === undefined ? 404 : 200, { 'content-type': 'text/html' }).end(page);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => server.close().closeAllConnections());

  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const getLoopbackUrl = (url: string) => url.replace(/^https?:\//, origin);
  const httpFetcher = new HttpPageFetcher((address) => address === '127.0.0.1');
  const pageFetcher: PageFetcher = {
    fetchResource: async (url, signal) => ({
      ...(await httpFetcher.fetchResource(getLoopbackUrl(url), signal)),
      url,
    }),
  };
  const downloadLoopbackPage: PageDownloader = async (url) => {
    const page = await downloadPage(getLoopbackUrl(url));
    return page && { ...page, url };
  };
  return { getLoopbackUrl, pageFetcher, downloadPage: downloadLoopbackPage };
}
