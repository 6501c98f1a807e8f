import pLimit from 'p-limit';
import sharp from 'sharp';

const DECODE_TIMEOUT_SECONDS = 3;
/** A baseline JPEG is scaled while it is decoded, a few rows at a time. */
const MAX_BASELINE_JPEG_PIXEL_COUNT = 50_000_000;
/** Other images may be held whole while they are decoded, at up to 8 bytes a pixel. */
const MAX_PIXEL_COUNT = 13_000_000;
/** The leading bytes, in hexadecimal, of JPEG, PNG and WebP. No other format reaches a decoder. */
const SIGNATURE_PATTERN = /^(?:ffd8ff|89504e47|52494646.{8}57454250)/;

/** sharp runs on the four libuv threads that compression and DNS lookups also need. */
const runExclusively = pLimit(1);
// The operation cache would keep the decoded pixels of recent images.
sharp.cache(false);

async function encodeImage(source: Uint8Array, maxSize: number): Promise<Buffer> {
  const { format, isProgressive } = await sharp(source).metadata();
  const isBaselineJpeg = format === 'jpeg' && !isProgressive;
  return sharp(source, {
    limitInputPixels: isBaselineJpeg ? MAX_BASELINE_JPEG_PIXEL_COUNT : MAX_PIXEL_COUNT,
  })
    .timeout({ seconds: DECODE_TIMEOUT_SECONDS })
    .autoOrient()
    .resize(maxSize, maxSize, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 75, effort: 2 })
    .toBuffer();
}

/**
 * Returns a WebP copy without metadata, at most `maxSize` pixels a side. Returns null unless
 * `source` is a valid JPEG, PNG or WebP image within the pixel limits.
 */
export async function scaleImage(source: Uint8Array, maxSize: number): Promise<Buffer | null> {
  if (!SIGNATURE_PATTERN.test(Buffer.from(source.subarray(0, 12)).toString('hex'))) return null;
  return runExclusively(encodeImage, source, maxSize).catch(() => null);
}
