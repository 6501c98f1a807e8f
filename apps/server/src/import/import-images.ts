import { ApiError } from '@weeknight/core/api/api-error.ts';
import { uuidSchema } from '@weeknight/core/api/field-schemas.ts';
import { UPLOADED_IMAGE_PATH_PREFIX } from '@weeknight/core/import/recipe-image.ts';
import { MINUTE_MS } from '@weeknight/core/time/durations.ts';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { object } from 'yup';
import type { Database } from '../database/database.ts';
import type { ServerContext } from '../context/server-context.ts';
import { parseInput } from '../http/parse-input.ts';
import { scaleImage } from './scale-image.ts';

const MAX_IMAGE_SIZE = 1080;
const MAX_THUMBNAIL_SIZE = 540;
/** A new device downloads the thumbnails of a whole collection at once. */
const ROUTE_OPTIONS = { config: { rateLimit: { max: 12_000, timeWindow: MINUTE_MS } } };

const parametersSchema = object({ id: uuidSchema });

/** Stores a scaled copy of `source` and returns its path, or null if `scaleImage` rejects it. */
export async function storeImportImage(
  { database, clock }: ServerContext,
  source: Uint8Array,
): Promise<string | null> {
  const content = await scaleImage(source, MAX_IMAGE_SIZE);
  if (!content) return null;
  const { id } = await database
    .insertInto('importImages')
    .values({ content, createdAt: new Date(clock.getTime()) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return UPLOADED_IMAGE_PATH_PREFIX + id;
}

async function readImageColumn(
  database: Database,
  id: string,
  column: 'content' | 'thumbnail',
): Promise<Buffer | null> {
  const row = await database
    .selectFrom('importImages')
    .select(column)
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.[column] ?? null;
}

/** Creates and stores the thumbnail on its first request. */
async function readThumbnail(database: Database, id: string): Promise<Buffer | null> {
  const storedThumbnail = await readImageColumn(database, id, 'thumbnail');
  if (storedThumbnail) return storedThumbnail;
  const content = await readImageColumn(database, id, 'content');
  const thumbnail = content && (await scaleImage(content, MAX_THUMBNAIL_SIZE));
  if (thumbnail)
    await database.updateTable('importImages').set({ thumbnail }).where('id', '=', id).execute();
  return thumbnail;
}

function sendImage(reply: FastifyReply, image: Buffer | null): FastifyReply {
  if (!image) throw new ApiError(404, 'not_found', 'This photo is no longer available.');
  return reply
    .type('image/webp')
    .header('cache-control', 'private, max-age=31536000, immutable')
    .send(image);
}

/** Needs no session: the random id is the capability, which lets the device cache the image. */
export function registerImportImageRoutes(
  server: FastifyInstance,
  { database }: ServerContext,
): void {
  server.get(`${UPLOADED_IMAGE_PATH_PREFIX}:id`, ROUTE_OPTIONS, async ({ params }, reply) => {
    const { id } = parseInput(parametersSchema, params);
    return sendImage(reply, await readImageColumn(database, id, 'content'));
  });

  server.get(
    `${UPLOADED_IMAGE_PATH_PREFIX}:id/thumbnail`,
    ROUTE_OPTIONS,
    async ({ params }, reply) => {
      const { id } = parseInput(parametersSchema, params);
      return sendImage(reply, await readThumbnail(database, id));
    },
  );
}
