export interface FetchedResource {
  /** The address after redirects. */
  url: string;
  contentType: string;
  body: Buffer;
}

export interface PageFetcher {
  /** Rejects unless the response has a success status and is within the fetcher's limits. */
  fetchResource(url: string, signal: AbortSignal): Promise<FetchedResource>;
}
