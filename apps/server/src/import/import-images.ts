import { uuidSchema } from '@weeknight/core/api/field-schemas.ts';
import type { FastifyInstance } from 'fastify';
import sharp from 'sharp';
import { object } from 'yup';
import type { ServerContext } from '../dependencies.ts';
import { parseInput } from '../http/parse-input.ts';

export const IMAGE_PATH_PREFIX = '/import-images/';
const MAX_IMAGE_SIZE = 1080;
const DECODE_TIMEOUT_SECONDS = 3;
const MAX_SOURCE_PIXEL_COUNT = 40_000_000;
/** The leading bytes, in hexadecimal, of JPEG, PNG and WebP. No other format reaches a decoder. */
const IMAGE_SIGNATURE = /^(?:ffd8ff|89504e47|52494646.{8}57454250)/;

const parametersSchema = object({ id: uuidSchema });

/** Stores a scaled WebP copy without metadata, and returns its path. Rejects for other content. */
export async function storeImportImage(
  { database, clock }: ServerContext,
  source: Buffer,
): Promise<string> {
  if (!IMAGE_SIGNATURE.test(source.toString('hex', 0, 12))) {
    throw new Error('source is not a JPEG, PNG or WebP image');
  }
  const content = await sharp(source, { limitInputPixels: MAX_SOURCE_PIXEL_COUNT })
    .timeout({ seconds: DECODE_TIMEOUT_SECONDS })
    .autoOrient()
    .resize(MAX_IMAGE_SIZE, MAX_IMAGE_SIZE, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 75 })
    .toBuffer();
  const { id } = await database
    .insertInto('importImages')
    .values({ content, createdAt: new Date(clock.getTime()) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return IMAGE_PATH_PREFIX + id;
}

/** Needs no session: the random id is the capability, which lets the device cache the image. */
export function registerImportImageRoute(
  server: FastifyInstance,
  { database }: ServerContext,
): void {
  server.get(`${IMAGE_PATH_PREFIX}:id`, async (request, reply) => {
    const { id } = parseInput(parametersSchema, request.params);
    const image = await database
      .selectFrom('importImages')
      .select('content')
      .where('id', '=', id)
      .executeTakeFirst();
    if (!image) return reply.callNotFound();
    return reply
      .type('image/webp')
      .header('cache-control', 'private, max-age=31536000, immutable')
      .send(image.content);
  });
}
