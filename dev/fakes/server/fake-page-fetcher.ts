import {
  type FetchedResource,
  HttpStatusError,
  type PageFetcher,
} from '@weeknight/server/context/page-fetcher.ts';
import { once } from 'node:events';

/** A body, a function that produces one, an error status or a redirect. `null` never responds. */
export type FakeResponse =
  string | Buffer | (() => Promise<Buffer>) | { statusCode: number } | { location: string } | null;

/** Serves a fixed set of URLs and never opens a connection. */
export class FakePageFetcher implements PageFetcher {
  private readonly responsesByUrl: Map<string, FakeResponse>;

  constructor(responsesByUrl: Record<string, FakeResponse>) {
    this.responsesByUrl = new Map(Object.entries(responsesByUrl));
  }

  async fetchResource(
    url: string,
    signal: AbortSignal,
    onRedirect?: (url: string) => void,
  ): Promise<FetchedResource> {
    signal.throwIfAborted();
    const response = this.responsesByUrl.get(url);
    if (response === undefined) throw new HttpStatusError(404);
    if (response === null) {
      await once(signal, 'abort');
      throw signal.reason;
    }
    if (typeof response === 'function') return { url, contentType: '', body: await response() };
    if (typeof response === 'string' || Buffer.isBuffer(response))
      return { url, contentType: '', body: Buffer.from(response) };
    if ('statusCode' in response) throw new HttpStatusError(response.statusCode);
    onRedirect?.(response.location);
    return this.fetchResource(response.location, signal, onRedirect);
  }
}
