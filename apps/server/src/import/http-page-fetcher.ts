import { MAX_RESOURCE_BYTES } from '@weeknight/core/import/import-job.ts';
import fetch, { isRedirect, type Response } from 'node-fetch';
import { type RequestFilteringAgentOptions, useAgent } from 'request-filtering-agent';
import {
  type FetchedResource,
  HttpStatusError,
  type PageFetcher,
} from '../context/page-fetcher.ts';
import { isPublicAddress } from './public-address.ts';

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

  async fetchResource(
    url: string,
    signal: AbortSignal,
    onRedirect?: (url: string) => void,
  ): Promise<FetchedResource> {
    // Aborting on exit closes the sockets of responses whose body was not read to its end.
    const controller = new AbortController();
    const requestSignal = AbortSignal.any([signal, controller.signal]);
    try {
      let response = await this.#sendRequest(new URL(url), requestSignal);
      for (let redirectCount = 0; redirectCount < MAX_REDIRECT_COUNT; redirectCount += 1) {
        const location = response.headers.get('location');
        if (!location || !isRedirect(response.status)) break;
        const targetUrl = new URL(location, response.url);
        onRedirect?.(targetUrl.href);
        response = await this.#sendRequest(targetUrl, requestSignal);
      }
      if (!response.ok) throw new HttpStatusError(response.status);
      return {
        url: response.url,
        contentType: response.headers.get('content-type') ?? '',
        body: Buffer.from(await response.arrayBuffer()),
      };
    } finally {
      controller.abort();
    }
  }

  async #sendRequest(url: URL, signal: AbortSignal): Promise<Response> {
    if (!/^https?:$/.test(url.protocol)) throw new Error(`Protocol ${url.protocol} is not allowed`);
    return fetch(url, {
      agent: useAgent(url.href, this.#filterOptions),
      headers: REQUEST_HEADERS,
      redirect: 'manual',
      size: MAX_RESOURCE_BYTES,
      signal,
    });
  }
}
