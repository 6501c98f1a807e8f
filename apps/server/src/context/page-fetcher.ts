export interface FetchedResource {
  /** The address after redirects. */
  url: string;
  contentType: string;
  body: Uint8Array;
}

export class HttpStatusError extends Error {
  readonly statusCode: number;

  constructor(statusCode: number) {
    super(`The response has status ${statusCode}`);
    this.name = 'HttpStatusError';
    this.statusCode = statusCode;
  }
}

export interface PageFetcher {
  /**
   * Calls `onRedirect` with each redirect's target before it is requested.
   *
   * @throws HttpStatusError if the last response has no success status, and another error if there
   *   is no response within the fetcher's limits.
   */
  fetchResource(
    url: string,
    signal: AbortSignal,
    onRedirect?: (url: string) => void,
  ): Promise<FetchedResource>;
}
