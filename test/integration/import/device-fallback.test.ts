import { retryThroughDevice, uploadPage } from '@weeknight/client/import/import-page.ts';
import { MAX_RESOURCE_BYTES } from '@weeknight/core/import/import-job.ts';
import { sql } from 'kysely';
import type { RequestListener } from 'node:http';
import { PassThrough } from 'node:stream';
import { expect, test, vi } from 'vitest';
import { runImport } from '../../support/import-requests.ts';
import { isServerRequest, startLoopbackWeb } from '../../support/loopback-web.ts';
import { createSignedInDevice } from '../../support/test-device.ts';
import { startTestServer } from '../../support/test-server.ts';

const RECIPE_PAGE =
  '<h1>Leek soup</h1><ul><li>2 leeks<li>½ cup stock</ul><p>Simmer the leeks in the stock.</p>';
const CAPTIONED_VIDEO_URL = 'https://www.youtube.com/watch?v=withCaption';
const LINKING_VIDEO_URL = 'https://www.youtube.com/watch?v=withLinkOut';

function serveToDeviceOnly(
  statusCode: number,
  body: string | Buffer,
  contentType = 'text/html',
): RequestListener {
  return (request, response) =>
    isServerRequest(request)
      ? response.writeHead(statusCode).end()
      : response.writeHead(200, { 'content-type': contentType }).end(body);
}

function buildWatchPage(shortDescription: string, captionTracks: object[] = []) {
  const response = {
    videoDetails: { title: 'Leek video', shortDescription },
    captions: { playerCaptionsTracklistRenderer: { captionTracks } },
  };
  return `<script>var ytInitialPlayerResponse = ${JSON.stringify(response)};</script>`;
}

const web = await startLoopbackWeb({
  'https://example.com/402': serveToDeviceOnly(402, RECIPE_PAGE),
  'https://example.com/403': serveToDeviceOnly(403, RECIPE_PAGE),
  'https://example.com/leek-soup': serveToDeviceOnly(403, RECIPE_PAGE),
  'https://example.com/reset': (request, response) =>
    isServerRequest(request) ? request.socket.resetAndDestroy() : response.end(RECIPE_PAGE),
  'https://example.com/latin-1': serveToDeviceOnly(
    403,
    Buffer.from(RECIPE_PAGE, 'latin1'),
    'text/html; charset=iso-8859-1',
  ),
  'https://example.com/oversized': serveToDeviceOnly(403, RECIPE_PAGE.padEnd(MAX_RESOURCE_BYTES)),
  'https://example.com/members': (_request, response) => response.writeHead(403).end(),
  'https://example.com/hanging': (_request, response) => response.write('<p>'),
  'https://example.com/about': '<h1>About us</h1>',
  [CAPTIONED_VIDEO_URL]: buildWatchPage('Enjoy!', [
    { baseUrl: '/api/timedtext', languageCode: 'en' },
  ]),
  'https://www.youtube.com/api/timedtext': '',
  [LINKING_VIDEO_URL]: serveToDeviceOnly(
    429,
    buildWatchPage('Recipe: https://example.com/leek-soup'),
  ),
});
const logLines: string[] = [];
const server = await startTestServer({
  pageFetcher: web.pageFetcher,
  // The first import also starts a parser thread.
  importTimeoutMs: 10_000,
  logLevel: 'info',
  logStream: new PassThrough().on('data', (line) => logLines.push(String(line))),
});

async function importLink(url: string, downloadPage = web.downloadPage) {
  const { client } = await createSignedInDevice(server, { isSubscribed: true });
  return retryThroughDevice({ api: client.api, downloadPage }, await runImport(server, url));
}

async function uploadHtml(html: string, isSubscribed = true) {
  const { client } = await createSignedInDevice(server, { isSubscribed });
  const content = new TextEncoder().encode(html);
  return uploadPage(client.api, { url: 'https://example.com/members', contentType: '', content });
}

test.each(['402', '403', 'reset'])(
  'a site that answers the server with %s is imported through the device',
  async (path) => {
    const { draft } = await importLink(`https://example.com/${path}`);
    expect(draft).toMatchObject({ title: 'Leek soup', sourceUrl: `https://example.com/${path}` });
  },
);

test('the status of a rejection is logged without the URL', async () => {
  await runImport(server, 'https://example.com/402');
  expect(logLines).toContainEqual(
    expect.stringContaining('"failureReason":"rejected","statusCode":402'),
  );
  expect(logLines.join()).not.toContain('example.com');
});

test.each([
  ['hanging', 'timeout'],
  ['about', 'no_recipe'],
  ['missing', 'unreachable'],
])('the page /%s fails with %s, and the device does not request it', async (path, reason) => {
  const downloadPage = vi.fn();
  const { failure } = await importLink(`https://example.com/${path}`, downloadPage);
  expect(failure?.reason).toBe(reason);
  expect(downloadPage).not.toHaveBeenCalled();
});

test.each(['members', 'oversized'])(
  'the rejection stands when the device cannot get /%s',
  async (path) => {
    const url = `https://example.com/${path}`;
    expect((await importLink(url)).failure).toEqual({ reason: 'rejected', url });
  },
);

test('empty captions are a rejection', async () => {
  const { failure } = await runImport(server, CAPTIONED_VIDEO_URL);
  expect(failure).toEqual({ reason: 'rejected', url: CAPTIONED_VIDEO_URL });
});

test('the device requests a video with empty captions once', async () => {
  const downloadPage = vi.fn(web.downloadPage);
  expect((await importLink(CAPTIONED_VIDEO_URL, downloadPage)).failure?.reason).toBe('no_recipe');
  expect(downloadPage).toHaveBeenCalledOnce();
});

test('a video and its linked recipe that both reject the server are imported through the device', async () => {
  expect((await importLink(LINKING_VIDEO_URL)).draft?.title).toBe('Leek soup');
});

test("an uploaded page is decoded with its response's charset", async () => {
  const { draft } = await importLink('https://example.com/latin-1');
  expect(draft?.ingredients[1]?.text).toBe('½ cup stock');
});

test('an uploaded page is in no table and no log', async () => {
  await uploadHtml(`${RECIPE_PAGE}<footer>member-4711</footer>`);
  const { rows } = await sql<{
    dump: string;
  }>`select database_to_xml(true, true, '')::text as dump`.execute(server.context.database);
  expect(rows[0]!.dump + logLines.join()).not.toContain('member-4711');
});

test('a page upload over the size limit is rejected', async () => {
  await expect(uploadHtml(' '.repeat(MAX_RESOURCE_BYTES + 1))).rejects.toMatchObject({
    statusCode: 413,
  });
});

test("a free user's page upload is rejected", async () => {
  await expect(uploadHtml(RECIPE_PAGE, false)).rejects.toMatchObject({
    code: 'entitlement_required',
  });
});
