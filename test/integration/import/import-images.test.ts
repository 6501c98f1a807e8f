import { IMPORT_ENDPOINTS } from '@weeknight/core/import/import-endpoints.ts';
import { buildRecipeImage } from '@weeknight/core/import/recipe-image.ts';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { runImport } from '../../support/import-requests.ts';
import { buildCreateRecipe } from '../../support/imported-recipes.ts';
import { startLoopbackWeb } from '../../support/loopback-web.ts';
import {
  createMemberDevice,
  createOwnerDevice,
  createSignedInDevice,
  type TestDevice,
} from '../../support/test-device.ts';
import { startTestServer } from '../../support/test-server.ts';

const PAGE_URL = 'https://example.com/peas';

function createImage(size: number) {
  return sharp({ create: { width: size, height: size, channels: 3, background: 'tomato' } });
}

const web = await startLoopbackWeb({
  [PAGE_URL]: `<meta property="og:image" content="/peas.jpg"><h1>Peas</h1>
    <ul><li>1 cup peas<li>1 tbsp butter</ul><p>Boil the peas for 3 minutes.</p>`,
  'https://example.com/peas.jpg': await createImage(6000)
    .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
    .toBuffer(),
});
const server = await startTestServer({ pageFetcher: web.pageFetcher });

async function uploadImage(image: Buffer, device?: TestDevice) {
  const { client } = device ?? (await createOwnerDevice(server, { isSubscribed: true }));
  const body = { content: new Uint8Array(image) };
  const { imagePath } = await client.api.requestJson(IMPORT_ENDPOINTS.uploadImage, { body });
  return buildRecipeImage({ imagePath, title: '' });
}

async function fetchMetadata(path: string | undefined) {
  return sharp(await (await fetch(server.url + path)).arrayBuffer()).metadata();
}

test('eight concurrent imports with a 36-megapixel JPEG succeed within 150 MB of added memory', async () => {
  // The first import starts a parser thread, whose memory is not that of the images.
  await runImport(server, PAGE_URL);
  const residentSizes = [process.memoryUsage.rss()];
  const timer = setInterval(() => residentSizes.push(process.memoryUsage.rss()), 10);
  const jobs = await Promise.all(Array.from({ length: 8 }, () => runImport(server, PAGE_URL)));
  clearInterval(timer);
  expect(jobs.map(({ status }) => status)).toEqual(Array(8).fill('draft'));
  expect(Math.max(...residentSizes) - residentSizes[0]!).toBeLessThan(150_000_000);
});

test('an image is served at 1080 pixels, with a thumbnail of 540', async () => {
  const { smallPath, largePath } = await uploadImage(await createImage(1440).jpeg().toBuffer());
  expect((await fetchMetadata(largePath)).width).toBe(1080);
  expect((await fetchMetadata(smallPath)).width).toBe(540);
});

test("an image's EXIF data is not served", async () => {
  const image = await createImage(100)
    .withExif({ IFD0: { Artist: 'A cook' } })
    .jpeg()
    .toBuffer();
  expect((await fetchMetadata((await uploadImage(image)).largePath)).exif).toBeUndefined();
});

test('a file that is not an image is rejected with its cause', async () => {
  await expect(uploadImage(Buffer.from('%PDF-1.7'))).rejects.toThrow(
    'We couldn’t read that photo.',
  );
});

test('a free user with a saved recipe can upload an image', async () => {
  const subscriber = await createOwnerDevice(server, { isSubscribed: true });
  const device = await createMemberDevice(server, subscriber);
  await device.commitMutations(buildCreateRecipe());
  await device.client.households.leaveHousehold();
  const { largePath } = await uploadImage(await createImage(100).jpeg().toBuffer(), device);
  expect((await fetchMetadata(largePath)).width).toBe(100);
});

test('a free user without a saved recipe cannot upload an image', async () => {
  const image = await createImage(100).jpeg().toBuffer();
  await expect(uploadImage(image, await createSignedInDevice(server))).rejects.toMatchObject({
    code: 'entitlement_required',
  });
});
