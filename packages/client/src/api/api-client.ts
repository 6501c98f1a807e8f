import { ApiError, type ApiErrorBody } from '@weeknight/core/api/api-error.ts';
import { SECOND_MS } from '@weeknight/core/time/durations.ts';
import { NetworkError } from './errors.ts';

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;

/** For transfers that can take long on a weak connection: the catalog, snapshots, large batches. */
export const LARGE_TRANSFER_TIMEOUT_MS = 90 * SECOND_MS;

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** The subset of `fetch` that the client uses. */
export type FetchFunction = (
  url: string,
  init: { method: string; headers: Record<string, string>; body?: string; signal: AbortSignal },
) => Promise<{
  status: number;
  headers: { get(name: string): string | null };
  json(): Promise<unknown>;
}>;

interface RequestOptions {
  body?: unknown;
  headers?: Record<string, string>;
  timeoutMs?: number;
}

interface ApiResponse<Body> {
  statusCode: number;
  etag: string | null;
  /** Undefined for status 204 and 304. */
  body: Body;
}

interface ApiClientOptions {
  apiUrl: string;
  fetch: FetchFunction;
  getToken(): string | null;
  /** Called when the server rejects the current token. */
  onUnauthenticated(error: ApiError): void;
  /** Called after every request with whether our server answered it. */
  onReachability(isReachable: boolean): void;
}

export class ApiClient {
  private readonly options: ApiClientOptions;

  constructor(options: ApiClientOptions) {
    this.options = options;
  }

  /**
   * Sends a JSON request with the session token and returns the response's body.
   *
   * @throws ApiError if the server rejects it, NetworkError if the server does not answer.
   */
  async requestJson<Body>(
    method: HttpMethod,
    path: string,
    options: RequestOptions = {},
  ): Promise<Body> {
    return (await this.sendRequest<Body>(method, path, options)).body;
  }

  /** Like `requestJson`, with the response's status and ETag. */
  async sendRequest<Body>(
    method: HttpMethod,
    path: string,
    options: RequestOptions,
  ): Promise<ApiResponse<Body>> {
    const token = this.options.getToken();
    try {
      const response = await this.fetchResponse(method, path, token, options);
      this.options.onReachability(true);
      return response as ApiResponse<Body>;
    } catch (error) {
      const isApiError = error instanceof ApiError;
      this.options.onReachability(isApiError);
      if (!isApiError) throw new NetworkError(method, path, error);
      if (error.statusCode === 401 && token && token === this.options.getToken())
        this.options.onUnauthenticated(error);
      throw error;
    }
  }

  /** A page from a proxy or a captive portal fails to parse, so it is not mistaken for a rejection. */
  private async fetchResponse(
    method: HttpMethod,
    path: string,
    token: string | null,
    options: RequestOptions,
  ): Promise<ApiResponse<unknown>> {
    const { apiUrl, fetch } = this.options;
    const headers = { ...options.headers };
    if (token) headers.authorization = `Bearer ${token}`;
    if (options.body !== undefined) headers['content-type'] = 'application/json';

    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), options.timeoutMs ?? DEFAULT_TIMEOUT_MS);
    try {
      const response = await fetch(apiUrl + path, {
        method,
        headers,
        body: JSON.stringify(options.body),
        signal: controller.signal,
      });
      const body = [204, 304].includes(response.status) ? undefined : await response.json();
      if (response.status >= 400) {
        const { code, message } = (body as ApiErrorBody).error;
        throw new ApiError(response.status, code, message);
      }
      return { statusCode: response.status, etag: response.headers.get('etag'), body };
    } finally {
      clearTimeout(timer);
    }
  }
}
