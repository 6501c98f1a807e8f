import { ApiError, type ApiErrorBody } from '@weeknight/core/api/api-error.ts';
import { type Endpoint, UPLOAD_CONTENT_TYPE } from '@weeknight/core/api/endpoint.ts';
import { SECOND_MS } from '@weeknight/core/time/durations.ts';
import { NetworkError } from './errors.ts';

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;

/** For transfers that can take long on a weak connection: the catalog, full pages, large batches. */
export const LARGE_TRANSFER_TIMEOUT_MS = 90 * SECOND_MS;

const PATH_PARAMETER_PATTERN = /:(\w+)/g;

/** The subset of `fetch` that the client uses. */
export type FetchFunction = (
  url: string,
  init: {
    method: string;
    headers: Record<string, string>;
    body?: string | Uint8Array<ArrayBuffer>;
    signal: AbortSignal;
  },
) => Promise<{
  status: number;
  headers: { get(name: string): string | null };
  json(): Promise<unknown>;
}>;

interface TransportOptions {
  headers?: Record<string, string>;
  timeoutMs?: number;
  /** Cancels the request, which then rejects with a NetworkError. */
  signal?: AbortSignal;
}

interface RequestOptions extends TransportOptions {
  params?: Record<string, string>;
  body?: unknown;
}

type RequiredOption<Name extends string, Value> = [Value] extends [undefined]
  ? unknown
  : Record<Name, Value>;

/** The options are required if the endpoint has path parameters or a body. */
type RequestArguments<Params, Body> = [Params, Body] extends [undefined, undefined]
  ? [options?: TransportOptions]
  : [options: TransportOptions & RequiredOption<'params', Params> & RequiredOption<'body', Body>];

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

interface EncodedBody {
  query: string;
  contentType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

function encodeBody({ maxContentBytes }: Endpoint, body: unknown): EncodedBody {
  if (!maxContentBytes)
    return { query: '', contentType: 'application/json', content: JSON.stringify(body) };
  const { content, ...fields } = body as { content: Uint8Array<ArrayBuffer> };
  return { query: `?${new URLSearchParams(fields)}`, contentType: UPLOAD_CONTENT_TYPE, content };
}

/** A GET request for a native downloader, which writes the response to a file. */
export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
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
  async requestJson<Params, Body, Response>(
    endpoint: Endpoint<Params, Body, Response>,
    ...options: NoInfer<RequestArguments<Params, Body>>
  ): Promise<Response> {
    return (await this.sendRequest(endpoint, ...options)).body;
  }

  /** Like `requestJson`, with the response's status and ETag. */
  async sendRequest<Params, Body, Response>(
    endpoint: Endpoint<Params, Body, Response>,
    ...[options = {}]: NoInfer<RequestArguments<Params, Body>>
  ): Promise<ApiResponse<Response>> {
    const token = this.options.getToken();
    try {
      const response = await this.fetchResponse(endpoint, token, options);
      this.options.onReachability(true);
      return response as ApiResponse<Response>;
    } catch (error) {
      const isApiError = error instanceof ApiError;
      if (!options.signal?.aborted) this.options.onReachability(isApiError);
      if (!isApiError) throw new NetworkError(endpoint.method, endpoint.path, error);
      if (error.statusCode === 401 && token && token === this.options.getToken())
        this.options.onUnauthenticated(error);
      throw error;
    }
  }

  buildDownloadRequest(path: string): DownloadRequest {
    const { apiUrl, getToken } = this.options;
    return { url: apiUrl + path, headers: { authorization: `Bearer ${getToken()}` } };
  }

  /** A page from a proxy or a captive portal fails to parse, so it is not mistaken for a rejection. */
  private async fetchResponse(
    endpoint: Endpoint,
    token: string | null,
    options: RequestOptions,
  ): Promise<ApiResponse<unknown>> {
    const { apiUrl, fetch } = this.options;
    const url =
      apiUrl +
      endpoint.path.replace(PATH_PARAMETER_PATTERN, (_, name: string) =>
        encodeURIComponent(options.params?.[name] ?? ''),
      );
    const headers = { ...options.headers };
    if (token) headers.authorization = `Bearer ${token}`;
    const { query, contentType, content } = encodeBody(endpoint, options.body);
    if (options.body !== undefined) headers['content-type'] = contentType;

    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, options.timeoutMs ?? DEFAULT_TIMEOUT_MS);
    options.signal?.addEventListener('abort', abortRequest);
    if (options.signal?.aborted) abortRequest();
    try {
      const response = await fetch(url + query, {
        method: endpoint.method,
        headers,
        body: content,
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
      options.signal?.removeEventListener('abort', abortRequest);
    }
  }
}
