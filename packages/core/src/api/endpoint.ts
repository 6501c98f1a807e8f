import type { AnyObjectSchema, InferType } from 'yup';

export const UPLOAD_CONTENT_TYPE = 'application/octet-stream';

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

type ParameterName<Path extends string> = Path extends `${infer Segment}/${infer Rest}`
  ? ParameterName<Segment> | ParameterName<Rest>
  : Path extends `:${infer Name}`
    ? Name
    : never;

type PathParameters<Path extends string> = [ParameterName<Path>] extends [never]
  ? undefined
  : Record<ParameterName<Path>, string>;

type InferBody<Schema> = Schema extends AnyObjectSchema ? InferType<Schema> : undefined;

/** One route of the API, which the server registers and the client requests. */
export interface Endpoint<Params = unknown, Body = unknown, Response = unknown> {
  method: HttpMethod;
  /** Each `:name` segment is a UUID. */
  path: string;
  bodySchema: AnyObjectSchema | undefined;
  /** Set for an upload. */
  maxContentBytes?: number;
  /** Never set. It carries the type parameters. */
  types?: { params: Params; body: Body; response: Response };
}

/** Infers the request's types from `path` and `bodySchema`. A `Response` of undefined is status 204. */
export function defineEndpoint<
  Path extends string,
  Schema extends AnyObjectSchema | undefined = undefined,
>(
  method: HttpMethod,
  path: Path,
  bodySchema?: Schema,
): { withResponse<Response>(): Endpoint<PathParameters<Path>, InferBody<Schema>, Response> } {
  return { withResponse: () => ({ method, path, bodySchema }) };
}

/** An upload sends its body's `content` as bytes, and the fields of `schema` in the query string. */
export function defineUploadEndpoint<Path extends string, Schema extends AnyObjectSchema>(
  path: Path,
  schema: Schema,
  maxContentBytes: number,
): {
  withResponse<Response>(): Endpoint<
    PathParameters<Path>,
    InferType<Schema> & { content: Uint8Array<ArrayBuffer> },
    Response
  >;
} {
  return { withResponse: () => ({ method: 'POST', path, bodySchema: schema, maxContentBytes }) };
}
