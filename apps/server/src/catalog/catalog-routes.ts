import fastifyStatic from '@fastify/static';
import { hasPaidAccess } from '@weeknight/core/account/account.ts';
import { restrictRecipe } from '@weeknight/core/account/restrict-recipe.ts';
import { CATALOG_ENDPOINT } from '@weeknight/core/catalog/catalog-endpoint.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import type { FastifyInstance } from 'fastify';
import { hash } from 'node:crypto';
import path from 'node:path';
import { getAccount } from '../account/get-account.ts';
import type { ServerContext } from '../dependencies.ts';
import { CONTENT_DIRECTORY } from './content-directory.ts';

function serializeCatalog(recipes: CatalogRecipe[]): { body: string; etag: string } {
  const body = JSON.stringify({ recipes });
  return { body, etag: `W/"${hash('sha256', body, 'base64url')}"` };
}

export function registerCatalogRoutes(server: FastifyInstance, context: ServerContext): void {
  const paidCatalog = serializeCatalog(context.recipes);
  const freeCatalog = serializeCatalog(context.recipes.map(restrictRecipe));

  server.get(CATALOG_ENDPOINT.path, async (request, reply) => {
    const account = await getAccount(context, request.userId);
    const { body, etag } = hasPaidAccess(account) ? paidCatalog : freeCatalog;
    reply.header('etag', etag);
    if (request.headers['if-none-match'] === etag) return reply.status(304).send();
    return reply.type('application/json').send(body);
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
