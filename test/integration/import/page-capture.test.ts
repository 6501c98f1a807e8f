import { chromium, type Page } from '@playwright/test';
import {
  CAPTURE_PAGE_EXPRESSION,
  parseCapturedPage,
} from '@weeknight/client/import/capture-page.ts';
import { uploadPage } from '@weeknight/client/import/import-page.ts';
import { afterAll, expect, test } from 'vitest';
import playwrightConfig from '../../acceptance/playwright.config.ts';
import { runImport } from '../../support/import-requests.ts';
import { startLoopbackWeb } from '../../support/loopback-web.ts';
import { createSignedInDevice } from '../../support/test-device.ts';
import { startTestServer } from '../../support/test-server.ts';

const RECIPE_HTML =
  '<h1>Leek soup</h1><ul><li>2 leeks<li>2 cups stock</ul><p>Simmer the leeks in the stock.</p>';
const CAPTION = 'Pea toast\n100 g peas\n2 slices rye bread\nBoil the peas for 3 minutes.';
const SCRIPTED_URL = 'https://example.com/scripted';
const MEMBERS_URL = 'https://example.com/members';
const POST_URL = 'https://www.instagram.com/p/abc/';
const VIDEO_URL = 'https://www.youtube.com/watch?v=abcdefghijk';

/** Builds a page that adds `html` when its button is pressed. */
function buildExpandablePage(html: string) {
  return `<template>${html}</template><p>Sign up for more</p>
    <button onclick="document.body.append(document.querySelector('template').content)">more</button>`;
}

function buildSegment(text: string) {
  return `<transcript-segment-view-model><div>0:05</div><div>5 seconds</div><span>${text}</span></transcript-segment-view-model>`;
}

const web = await startLoopbackWeb({
  [SCRIPTED_URL]: `<body><script>document.body.innerHTML = ${JSON.stringify(RECIPE_HTML)}</script>`,
  [POST_URL]: buildExpandablePage(
    `<div><span style="white-space: pre-wrap">${CAPTION}</span></div>`,
  ),
  [VIDEO_URL]: buildExpandablePage(
    ['boil 100 grams of peas', 'then add two eggs'].map(buildSegment).join(''),
  ),
  [MEMBERS_URL]: ({ headers }, response) =>
    response.writeHead(200, { 'content-type': 'text/html' }).end(
      headers.cookie
        ? `<meta name="csrf" content="secret-meta"><script>token = 'secret-script'</script>
          ${RECIPE_HTML}<a href="/out?secret-link" data-id="secret-data">Sign out</a>
          <form><input type="hidden" value="secret-hidden"><textarea>secret-draft</textarea>
          <input aria-label="Email"><div contenteditable>secret-comment</div></form>`
        : `<button onclick="document.cookie = 'id=secret-cookie'; location.reload()">Sign in</button>`,
    ),
});
const server = await startTestServer({ pageFetcher: web.pageFetcher });
const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
afterAll(() => browser.close());

async function capturePage(url: string, interact?: (page: Page) => Promise<void>) {
  const page = await browser.newPage();
  await page.goto(web.getLoopbackUrl(url));
  await interact?.(page);
  return { ...parseCapturedPage(await page.evaluate<string>(CAPTURE_PAGE_EXPRESSION)), url };
}

async function importCapturedPage(...parameters: Parameters<typeof capturePage>) {
  const { client } = await createSignedInDevice(server, { isSubscribed: true });
  return (await uploadPage(client.api, await capturePage(...parameters))).draft;
}

function pressButton(page: Page) {
  return page.getByRole('button').click();
}

async function signIn(page: Page) {
  await pressButton(page);
  await page.getByLabel('Email').fill('secret-typed');
}

test('the server finds no recipe in a page that JavaScript builds', async () => {
  expect((await runImport(server, SCRIPTED_URL)).failure?.reason).toBe('no_recipe');
});

test('a page that JavaScript builds is imported from its capture', async () => {
  expect((await importCapturedPage(SCRIPTED_URL))?.title).toBe('Leek soup');
});

test('a page behind a sign-in is imported from its capture', async () => {
  expect((await importCapturedPage(MEMBERS_URL, signIn))?.title).toBe('Leek soup');
});

test('a capture has no cookie, token or form value', async () => {
  const { content } = await capturePage(MEMBERS_URL, signIn);
  expect(new TextDecoder().decode(content)).not.toContain('secret');
});

test('a caption that the user has opened is imported', async () => {
  expect(await importCapturedPage(POST_URL, pressButton)).toMatchObject({
    title: 'Pea toast',
    ingredients: [{ text: '100 g peas' }, { text: '2 slices rye bread' }],
  });
});

test('a transcript that the user has opened is imported without its times', async () => {
  const draft = await importCapturedPage(VIDEO_URL, pressButton);
  expect(draft?.steps.map(({ text }) => text)).toEqual([
    'Boil 100 grams of peas.',
    'Add two eggs.',
  ]);
});
