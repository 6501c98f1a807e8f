import { afterAll, expect, test } from 'vitest';
import {
  FakePageFetcher,
  type FakeResponse,
} from '../../../../dev/fakes/server/fake-page-fetcher.ts';
import { findRecipe } from './find-recipe.ts';
import { loadResource } from './load-resource.ts';
import { ParserPool } from '../parsing/parser-pool.ts';

const CAPTION = 'Pea toast\n100 g peas\n2 slices rye bread\nBoil the peas for 3 minutes.';
const CAPTION_INGREDIENTS = ['100 g peas', '2 slices rye bread'];
const WATCH_URL = 'https://www.youtube.com/watch?v=abcdefghijk';
const TIKTOK_URL = 'https://www.tiktok.com/@example/video/1';
const TIKTOK_OEMBED = {
  [`https://www.tiktok.com/oembed?url=${encodeURIComponent(TIKTOK_URL)}`]: JSON.stringify({
    title: CAPTION,
  }),
};
const BLOG_URL = 'https://example.com/leek-soup';
const BLOG_PAGE =
  '<h1>Leek soup</h1><ul><li>2 leeks<li>2 cups stock</ul><p>Simmer the leeks in the stock.</p>';

const parserPool = new ParserPool();
afterAll(() => parserPool.close());

function searchLink(link: string, responses: Record<string, FakeResponse>, youtubeApiKey?: string) {
  const { signal } = new AbortController();
  const options = { signal, logger: { info() {} } };
  const pageFetcher = new FakePageFetcher(responses);
  return findRecipe(
    {
      parserPool,
      signal,
      youtubeApiKey,
      loadResource: (url) => loadResource(pageFetcher, url, options),
    },
    link,
  );
}

async function fetchRecipe(...parameters: Parameters<typeof searchLink>) {
  return (await searchLink(...parameters)).recipe;
}

function buildInitialData(attributedDescriptionBodyText: object) {
  const videoDescriptionHeaderRenderer = { title: { runs: [{ text: 'Leeks' }] } };
  return JSON.stringify({
    panels: [{ videoDescriptionHeaderRenderer }, { body: { attributedDescriptionBodyText } }],
  });
}

function buildWatchPage(shortDescription: string, captionTracks: object[] = []) {
  const playerResponse = {
    videoDetails: { title: 'Dinner video', shortDescription },
    captions: { playerCaptionsTracklistRenderer: { captionTracks } },
  };
  return `<script>var ytInitialPlayerResponse = ${JSON.stringify(playerResponse)};</script>`;
}

test.each([
  'https://youtu.be/abcdefghijk?si=1',
  'https://m.youtube.com/shorts/abcdefghijk',
  WATCH_URL,
])('reads the description of %s', async (link) => {
  const recipe = await fetchRecipe(link, { [WATCH_URL]: buildWatchPage(CAPTION) });
  expect(recipe).toMatchObject({ title: 'Dinner video', ingredientLines: CAPTION_INGREDIENTS });
});

test('follows the link that a description calls the recipe before its other links', async () => {
  const description = `Pans https://example.com/1 https://example.com/2 https://example.com/3\nRecipe: ${BLOG_URL}`;
  const recipe = await fetchRecipe(WATCH_URL, {
    [WATCH_URL]: buildWatchPage(description),
    [BLOG_URL]: BLOG_PAGE,
  });
  expect(recipe?.title).toBe('Leek soup');
});

test("ignores a linked recipe that lacks the food in the video's title", async () => {
  const watchPage = buildWatchPage(`More dinners: ${BLOG_URL}`).replace(
    'Dinner video',
    'Fried chicken',
  );
  expect(
    await fetchRecipe(WATCH_URL, { [WATCH_URL]: watchPage, [BLOG_URL]: BLOG_PAGE }),
  ).toBeNull();
});

test('reads the captions when the description has no recipe', async () => {
  const baseUrl = 'https://www.youtube.com/api/timedtext';
  const recipe = await fetchRecipe(WATCH_URL, {
    [WATCH_URL]: buildWatchPage('Enjoy!', [{ baseUrl, languageCode: 'en' }]),
    [baseUrl]:
      '<transcript><text>I&amp;#39;m going to boil 100 grams</text><text>of peas then add two eggs</text></transcript>',
  });
  expect(recipe?.stepTexts).toEqual(['Boil 100 grams of peas.', 'Add two eggs.']);
});

test('finds nothing in a video without a description or captions', async () => {
  expect(await fetchRecipe(WATCH_URL, { [WATCH_URL]: buildWatchPage('') })).toBeNull();
});

test.each([
  WATCH_URL,
  'https://vm.tiktok.com/a/',
  'https://www.instagram.com/p/a/',
  'https://pin.it/a',
  'https://www.facebook.com/reel/1',
])('a sign-in page at %s is a rejection', async (link) => {
  expect(await searchLink(link, { [link]: '<h1>Sign in to continue</h1>' })).toMatchObject({
    failure: { reason: 'rejected', url: link },
  });
});

test('reads the description from the Data API when a key is configured', async () => {
  const apiUrl = 'https://www.googleapis.com/youtube/v3/videos?part=snippet&id=abcdefghijk&key=k1';
  const videoList = { items: [{ snippet: { title: 'Toast video', description: CAPTION } }] };
  const responses = { [apiUrl]: JSON.stringify(videoList), [WATCH_URL]: { statusCode: 429 } };
  expect(await fetchRecipe(WATCH_URL, responses, 'k1')).toMatchObject({
    title: 'Toast video',
    ingredientLines: CAPTION_INGREDIENTS,
  });
});

test('reads the watch page when the Data API is unavailable', async () => {
  const recipe = await fetchRecipe(WATCH_URL, { [WATCH_URL]: buildWatchPage(CAPTION) }, 'k1');
  expect(recipe?.ingredientLines).toEqual(CAPTION_INGREDIENTS);
});

test('reads the description panel of a page without videoDetails', async () => {
  const recipe = await fetchRecipe(WATCH_URL, {
    [WATCH_URL]: `<script>var ytInitialPlayerResponse = {"playabilityStatus":{}};</script>
      <script>var ytInitialData = ${buildInitialData({ content: CAPTION })};</script>`,
  });
  expect(recipe).toMatchObject({ title: 'Leeks', ingredientLines: CAPTION_INGREDIENTS });
});

test("reads the mobile site's hex-escaped description panel", async () => {
  const literal = buildInitialData({ content: CAPTION })
    .replaceAll('\\', '\\\\')
    .replace(/[{}"[\]]/g, (character) => `\\x${character.charCodeAt(0).toString(16)}`);
  const recipe = await fetchRecipe(WATCH_URL, {
    [WATCH_URL]: `<script>var ytInitialData = '${literal}';</script>`,
  });
  expect(recipe?.ingredientLines).toEqual(CAPTION_INGREDIENTS);
});

test('follows a link that the description panel truncates', async () => {
  const url = `https://www.youtube.com/redirect?q=${encodeURIComponent(BLOG_URL)}`;
  const data = buildInitialData({
    content: 'Recipe: https://example.com/le...',
    commandRuns: [
      { startIndex: 8, length: 25, onTap: { innertubeCommand: { urlEndpoint: { url } } } },
    ],
  });
  const recipe = await fetchRecipe(WATCH_URL, {
    [WATCH_URL]: `<script>var ytInitialData = ${data};</script>`,
    [BLOG_URL]: BLOG_PAGE,
  });
  expect(recipe?.title).toBe('Leek soup');
});

test.each([
  [`Recipe: ${BLOG_URL}`, { reason: 'rejected', url: BLOG_URL }],
  [`My pans: ${BLOG_URL}`, { reason: 'no_recipe', url: WATCH_URL }],
])('a rejected link in the description "%s" fails with %j', async (description, failure) => {
  const responses = { [WATCH_URL]: buildWatchPage(description), [BLOG_URL]: { statusCode: 403 } };
  expect(await searchLink(WATCH_URL, responses)).toEqual({ recipe: null, failure });
});

test.each([TIKTOK_URL, 'https://www.tiktok.com/@example/photo/1?_r=1'])(
  'reads the oEmbed caption of %s',
  async (link) => {
    expect((await fetchRecipe(link, TIKTOK_OEMBED))?.ingredientLines).toEqual(CAPTION_INGREDIENTS);
  },
);

test.each([{ statusCode: 403 }, { location: 'https://www.tiktok.com/login' }])(
  "keeps a short link's resolved address when that address answers %j",
  async (response) => {
    const link = 'https://vm.tiktok.com/a/';
    const responses = {
      ...TIKTOK_OEMBED,
      [link]: { location: TIKTOK_URL },
      [TIKTOK_URL]: response,
    };
    expect((await fetchRecipe(link, responses))?.ingredientLines).toEqual(CAPTION_INGREDIENTS);
  },
);

test.each(['https://www.facebook.com/share/p/1/', 'https://example.com/post'])(
  'reads the Open Graph description of %s as a caption',
  async (link) => {
    const page = `<meta property="og:description" content="${CAPTION}">`;
    expect((await fetchRecipe(link, { [link]: page }))?.ingredientLines).toEqual(
      CAPTION_INGREDIENTS,
    );
  },
);

test('reads the whole caption from the Open Graph title of a Facebook reel', async () => {
  const link = 'https://www.facebook.com/reel/1';
  const recipe = await fetchRecipe(link, {
    [link]: `<meta property="og:title" content="9 views | ${CAPTION} | Example Kitchen">
      <meta property="og:description" content="Pea toast 100 g...">`,
  });
  expect(recipe).toMatchObject({ title: 'Pea toast', ingredientLines: CAPTION_INGREDIENTS });
});

test("a Facebook post's recipe is not titled with its author's name", async () => {
  const link = 'https://www.facebook.com/share/p/1/';
  const page = `<meta property="og:title" content="Example Kitchen">
    <meta property="og:description" content="${CAPTION}">`;
  expect((await fetchRecipe(link, { [link]: page }))?.title).toBe('Pea toast');
});

test('ignores a truncated Open Graph description', async () => {
  const page = `<meta property="og:description" content="${CAPTION}\nMash with...">`;
  expect(await fetchRecipe(BLOG_URL, { [BLOG_URL]: page })).toBeNull();
});

test("reads an Instagram embed without the author's name", async () => {
  const recipe = await fetchRecipe('https://www.instagram.com/reel/abc/?igsh=1', {
    'https://www.instagram.com/p/abc/embed/captioned/': `<div class="Caption"><a class="CaptionUsername">example</a><br>${CAPTION.replaceAll('\n', '<br>')}</div>`,
  });
  expect(recipe).toMatchObject({ title: 'Pea toast', ingredientLines: CAPTION_INGREDIENTS });
});

test("reads an Instagram post's link preview when the embed is unavailable", async () => {
  const link = 'https://www.instagram.com/p/abc/';
  const recipe = await fetchRecipe(link, {
    [link]: `<meta property="og:description" content='9 likes - example: "${CAPTION}".'>`,
  });
  expect(recipe?.ingredientLines).toEqual(CAPTION_INGREDIENTS);
});

test("follows a pin's source link", async () => {
  const link = 'https://www.pinterest.co.uk/pin/1/';
  const recipe = await fetchRecipe(link, {
    [link]: `<meta property="og:see_also" content="${BLOG_URL}">`,
    [BLOG_URL]: BLOG_PAGE,
  });
  expect(recipe?.title).toBe('Leek soup');
});
