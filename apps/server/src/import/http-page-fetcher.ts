import fetch, { isRedirect } from 'node-fetch';
import { type RequestFilteringAgentOptions, useAgent } from 'request-filtering-agent';
import type { FetchedResource, PageFetcher } from './page-fetcher.ts';
import { isPublicAddress } from './public-address.ts';

/** Applies after decompression. */
export const MAX_RESOURCE_BYTES = 5_000_000;
const MAX_REDIRECT_COUNT = 5;

const REQUEST_HEADERS = {
  accept: 'text/html,application/xhtml+xml,image/webp,image/jpeg,image/png,*/*;q=0.8',
  'accept-language': 'en',
  'user-agent': 'Mozilla/5.0 (compatible; Weeknight/1.0; recipe import at the request of a user)',
};

/**
 * Fetches public http and https addresses only. The agent checks the resolved address of every
 * connection, so a redirect or a DNS record cannot lead to a private network. Node's built-in
 * `fetch` ignores agents, which is why node-fetch is used.
 */
export class HttpPageFetcher implements PageFetcher {
  readonly #filterOptions: RequestFilteringAgentOptions;

  constructor(isAllowedAddress: (address: string) => boolean = isPublicAddress) {
    // `filter` takes the place of the agent's built-in rules.
    this.#filterOptions = { allowPrivateIPAddress: true, filter: isAllowedAddress };
  }

  async fetchResource(url: string, signal: AbortSignal): Promise<FetchedResource> {
    // Aborting on exit closes the sockets of responses whose body was not read to its end.
    const controller = new AbortController();
    try {
      return await this.#followRedirects(
        new URL(url),
        AbortSignal.any([signal, controller.signal]),
      );
    } finally {
      controller.abort();
    }
  }

  async #followRedirects(
    url: URL,
    signal: AbortSignal,
    redirectCount = 0,
  ): Promise<FetchedResource> {
    if (!/^https?:$/.test(url.protocol)) throw new Error(`Protocol ${url.protocol} is not allowed`);
    if (redirectCount > MAX_REDIRECT_COUNT)
      throw new Error(`More than ${MAX_REDIRECT_COUNT} redirects`);
    const response = await fetch(url, {
      agent: useAgent(url.href, this.#filterOptions),
      headers: REQUEST_HEADERS,
      redirect: 'manual',
      size: MAX_RESOURCE_BYTES,
      signal,
    });
    const location = response.headers.get('location');
    if (location && isRedirect(response.status))
      return this.#followRedirects(new URL(location, url), signal, redirectCount + 1);
    if (!response.ok) throw new Error(`${url.host} responded with status ${response.status}`);
    return {
      url: url.href,
      contentType: response.headers.get('content-type') ?? '',
      body: Buffer.from(await response.arrayBuffer()),
    };
  }
}
