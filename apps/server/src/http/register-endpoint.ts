import type { Endpoint } from '@weeknight/core/api/endpoint.ts';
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

/** Routes `endpoint` to `handleRequest`, which receives validated `params` and `body`. */
export function registerEndpoint<Params, Body, Response>(
  server: FastifyInstance,
  { method, path, bodySchema }: Endpoint<Params, Body, Response>,
  handleRequest: NoInfer<EndpointHandler<Params, Body, Response>>,
): void {
  const paramsSchema = buildParamsSchema(path);
  server.route({
    method,
    url: path,
    async handler(request, reply): Promise<unknown> {
      const params: Params = parseInput(paramsSchema, request.params);
      const body: Body = bodySchema && parseInput(bodySchema, request.body);
      const response = await handleRequest(Object.assign(request, { params, body }));
      return response ?? reply.status(204).send();
    },
  });
}
