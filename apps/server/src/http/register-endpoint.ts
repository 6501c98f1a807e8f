import { ApiError } from '@weeknight/core/api/api-error.ts';
import { type Endpoint, UPLOAD_CONTENT_TYPE } from '@weeknight/core/api/endpoint.ts';
import { uuidSchema } from '@weeknight/core/api/field-schemas.ts';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { object, type AnyObjectSchema } from 'yup';
import { parseInput } from './parse-input.ts';

type EndpointHandler<Params, Body, Response> = (
  request: FastifyRequest & { params: Params; body: Body },
) => [Response] extends [undefined] ? Promise<void> : Promise<Response> | Response;

function buildParamsSchema(path: string): AnyObjectSchema {
  const segments = path.split('/').filter((segment) => segment.startsWith(':'));
  return object(Object.fromEntries(segments.map((segment) => [segment.slice(1), uuidSchema])));
}

function parseBody({ bodySchema, maxContentBytes }: Endpoint, request: FastifyRequest): unknown {
  if (!bodySchema) return undefined;
  if (!maxContentBytes) return parseInput(bodySchema, request.body);
  if (!Buffer.isBuffer(request.body))
    throw new ApiError(415, 'invalid_request', `content-type must be ${UPLOAD_CONTENT_TYPE}`);
  return { ...parseInput(bodySchema, request.query), content: request.body };
}

/** Lets the routes of `server` be upload endpoints. */
export function acceptUploads(server: FastifyInstance): void {
  server.addContentTypeParser(UPLOAD_CONTENT_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
}

/** Routes `endpoint` to `handleRequest`, which receives validated `params` and `body`. */
export function registerEndpoint<Params, Body, Response>(
  server: FastifyInstance,
  endpoint: Endpoint<Params, Body, Response>,
  handleRequest: NoInfer<EndpointHandler<Params, Body, Response>>,
): void {
  const paramsSchema = buildParamsSchema(endpoint.path);
  server.route({
    method: endpoint.method,
    url: endpoint.path,
    bodyLimit: endpoint.maxContentBytes,
    async handler(request, reply): Promise<unknown> {
      const params: Params = parseInput(paramsSchema, request.params);
      const body = parseBody(endpoint, request) as Body;
      const response = await handleRequest(Object.assign(request, { params, body }));
      return response ?? reply.status(204).send();
    },
  });
}
