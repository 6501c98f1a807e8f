import type { FetchedResource, PageFetcher } from '@weeknight/server/import/page-fetcher.ts';
import { once } from 'node:events';

/** A body, or a function that produces one. `null` stands for a server that never responds. */
export type FakeResponse = string | Buffer | (() => Promise<Buffer>) | null;

/** Serves a fixed set of URLs and never opens a connection. */
export class FakePageFetcher implements PageFetcher {
  private readonly responsesByUrl: Map<string, FakeResponse>;

  constructor(responsesByUrl: Record<string, FakeResponse>) {
    this.responsesByUrl = new Map(Object.entries(responsesByUrl));
  }

  async fetchResource(url: string, signal: AbortSignal): Promise<FetchedResource> {
    signal.throwIfAborted();
    const response = this.responsesByUrl.get(url);
    if (response === undefined) throw new Error(`No fake response for ${url}`);
    if (response === null) {
      await once(signal, 'abort');
      throw signal.reason;
    }
    const body = typeof response === 'function' ? await response() : Buffer.from(response);
    return { url, contentType: '', body };
  }
}
