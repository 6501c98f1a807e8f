import fastifyStatic from '@fastify/static';
import { hasPaidAccess } from '@weeknight/core/account/account.ts';
import { restrictRecipe } from '@weeknight/core/account/restrict-recipe.ts';
import { CATALOG_ENDPOINTS, selectionSchema } from '@weeknight/core/catalog/catalog-endpoints.ts';
import type { FastifyInstance, FastifyReply } from 'fastify';
import path from 'node:path';
import { getAccount } from '../users/get-account.ts';
import type { ServerContext } from '../context/server-context.ts';
import { parseInput } from '../http/parse-input.ts';
import { CatalogResponses, type PreparedResponse } from './catalog-responses.ts';
import { CONTENT_DIRECTORY } from './content-directory.ts';

async function sendResponse(
  reply: FastifyReply,
  { json, etag, gzippedJson }: PreparedResponse,
): Promise<void> {
  const { headers } = reply.request;
  reply.type('application/json').headers({ etag, vary: 'accept-encoding' });
  if (headers['if-none-match'] === etag) return reply.status(304).send();
  if (!headers['accept-encoding']?.includes('gzip')) return reply.send(json);
  return reply.header('content-encoding', 'gzip').send(await gzippedJson);
}

export function registerCatalogRoutes(server: FastifyInstance, context: ServerContext): void {
  const paidResponses = new CatalogResponses(context.recipes);
  const freeResponses = new CatalogResponses(context.recipes.map(restrictRecipe));

  async function getResponses(userId: string): Promise<CatalogResponses> {
    return hasPaidAccess(await getAccount(context, userId)) ? paidResponses : freeResponses;
  }

  server.get(CATALOG_ENDPOINTS.getIndex.path, async ({ userId }, reply) =>
    sendResponse(reply, (await getResponses(userId)).getIndex()),
  );

  server.get(CATALOG_ENDPOINTS.getAllRecipes.path, async ({ userId }, reply) =>
    sendResponse(reply, (await getResponses(userId)).getAllRecipes()),
  );

  server.post(CATALOG_ENDPOINTS.getSelection.path, async ({ userId, body }, reply) => {
    const { ids } = parseInput(selectionSchema, body);
    return sendResponse(reply, (await getResponses(userId)).getSelection(ids));
  });
}

/** An image's URL contains its content hash, so responses never go stale. */
export async function registerImageRoutes(server: FastifyInstance): Promise<void> {
  await server.register(fastifyStatic, {
    root: path.join(CONTENT_DIRECTORY, 'images'),
    prefix: '/images/',
    immutable: true,
    maxAge: '365d',
  });
}
