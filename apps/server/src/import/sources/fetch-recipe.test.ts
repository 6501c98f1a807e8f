import { expect, test } from 'vitest';
import { fetchRecipe } from './fetch-recipe.ts';

const CAPTION = 'Pea toast\n100 g peas\n2 slices rye bread\nBoil the peas for 3 minutes.';
const CAPTION_INGREDIENTS = ['100 g peas', '2 slices rye bread'];
const WATCH_URL = 'https://www.youtube.com/watch?v=abcdefghijk';
const BLOG_URL = 'https://example.com/leek-soup';
const BLOG_PAGE =
  '<h1>Leek soup</h1><ul><li>2 leeks<li>2 cups stock</ul><p>Simmer the leeks in the stock.</p>';

function fetchFrom(link: string, textsByUrl: Record<string, string>) {
  return fetchRecipe(link, async (url) =>
    url in textsByUrl ? { url, text: textsByUrl[url]! } : null,
  );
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
  const recipe = await fetchFrom(link, { [WATCH_URL]: buildWatchPage(CAPTION) });
  expect(recipe).toMatchObject({ title: 'Dinner video', ingredientLines: CAPTION_INGREDIENTS });
});

test('follows the link that a description calls the recipe before its other links', async () => {
  const description = `Pans https://example.com/1 https://example.com/2 https://example.com/3\nRecipe: ${BLOG_URL}`;
  const recipe = await fetchFrom(WATCH_URL, {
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
  expect(await fetchFrom(WATCH_URL, { [WATCH_URL]: watchPage, [BLOG_URL]: BLOG_PAGE })).toBeNull();
});

test('reads the captions when the description has no recipe', async () => {
  const baseUrl = 'https://www.youtube.com/api/timedtext';
  const recipe = await fetchFrom(WATCH_URL, {
    [WATCH_URL]: buildWatchPage('Enjoy!', [{ baseUrl, languageCode: 'en' }]),
    [baseUrl]:
      '<transcript><text>I&amp;#39;m going to boil 100 grams</text><text>of peas then add two eggs</text></transcript>',
  });
  expect(recipe?.stepTexts).toEqual(['Boil 100 grams of peas.', 'Add two eggs.']);
});

test('finds nothing in a video without a description or captions', async () => {
  expect(await fetchFrom(WATCH_URL, { [WATCH_URL]: buildWatchPage('') })).toBeNull();
});

test.each([
  WATCH_URL,
  'https://vm.tiktok.com/a/',
  'https://www.instagram.com/p/a/',
  'https://pin.it/a',
])('finds nothing when %s asks for a sign-in', async (link) => {
  expect(await fetchFrom(link, { [link]: '<h1>Sign in to continue</h1>' })).toBeNull();
});

test("reads a TikTok video's caption", async () => {
  const link = 'https://www.tiktok.com/@example/video/1';
  const recipe = await fetchFrom(link, {
    [`https://www.tiktok.com/oembed?url=${encodeURIComponent(link)}`]: JSON.stringify({
      title: CAPTION,
    }),
  });
  expect(recipe?.ingredientLines).toEqual(CAPTION_INGREDIENTS);
});

test("reads an Instagram embed without the author's name", async () => {
  const recipe = await fetchFrom('https://www.instagram.com/reel/abc/?igsh=1', {
    'https://www.instagram.com/p/abc/embed/captioned/': `<div class="Caption"><a class="CaptionUsername">example</a><br>${CAPTION.replaceAll('\n', '<br>')}</div>`,
  });
  expect(recipe).toMatchObject({ title: 'Pea toast', ingredientLines: CAPTION_INGREDIENTS });
});

test("reads an Instagram post's link preview when the embed is unavailable", async () => {
  const link = 'https://www.instagram.com/p/abc/';
  const recipe = await fetchFrom(link, {
    [link]: `<meta property="og:description" content='9 likes - example: "${CAPTION}".'>`,
  });
  expect(recipe?.ingredientLines).toEqual(CAPTION_INGREDIENTS);
});

test("follows a pin's source link", async () => {
  const link = 'https://www.pinterest.co.uk/pin/1/';
  const recipe = await fetchFrom(link, {
    [link]: `<meta property="og:see_also" content="${BLOG_URL}">`,
    [BLOG_URL]: BLOG_PAGE,
  });
  expect(recipe?.title).toBe('Leek soup');
});
