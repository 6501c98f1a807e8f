const DEFAULT_WIDTH = 390;
const HEIGHTS_BY_WIDTH: Record<number, number> = { 320: 693, 375: 667, 390: 844, 430: 932 };

const width = Number(process.env.WIDTH ?? DEFAULT_WIDTH);
const height = HEIGHTS_BY_WIDTH[width];
if (height === undefined) {
  throw new Error(
    `WIDTH must be one of ${Object.keys(HEIGHTS_BY_WIDTH).join(', ')}, not ${process.env.WIDTH}.`,
  );
}

export const VIEWPORT = { width, height };

export const FONT_SCALE = Number(process.env.FONT_SCALE ?? 1);

export const OUTPUT_DIRECTORY =
  width === DEFAULT_WIDTH && FONT_SCALE === 1
    ? 'screenshots'
    : `screenshots/width-${width}-font-${FONT_SCALE}`;
