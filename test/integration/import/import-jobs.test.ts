import { listStepTimers } from '@weeknight/core/import/steps/timed-steps.ts';
import { expect, test } from 'vitest';
import { SAMPLE_LINKS } from '../../../dev/fakes/sample-links.ts';
import { FakePageFetcher } from '../../../dev/fakes/server/fake-page-fetcher.ts';
import { SAMPLE_PAGES } from '../../../dev/server/sample-pages.ts';
import { runImport } from '../../support/import-requests.ts';
import { startTestServer } from '../../support/test-server.ts';

const PEA_PAGE = `<meta property="og:image" content="/drawing.svg"><h1>Peas</h1>
  <ul><li>½ cup peas<li>1 tbsp butter</ul><p>Boil the peas for 3 minutes.</p>`;

const server = await startTestServer({
  // The first import also starts a parser thread.
  importTimeoutMs: 10_000,
  pageFetcher: new FakePageFetcher({
    ...SAMPLE_PAGES,
    'https://example.com/utf-8': PEA_PAGE,
    'https://example.com/latin-1': Buffer.from(`<meta charset="iso-8859-1">${PEA_PAGE}`, 'latin1'),
    'https://example.com/drawing.svg':
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  }),
});

test('a recipe page becomes a draft with timers', async () => {
  const { draft } = await runImport(server, SAMPLE_LINKS.blog);
  expect(draft).toMatchObject({
    title: 'Garlic Shrimp Pesto Linguine',
    servings: 4,
    totalMinutes: 25,
    sourceUrl: SAMPLE_LINKS.blog,
  });
  expect(draft!.steps.flatMap(listStepTimers)).toEqual([180, 540, 120]);
});

test('a video description gives its ingredients and steps without chapter markers', async () => {
  const { draft } = await runImport(server, SAMPLE_LINKS.video);
  expect(draft!.ingredients.map(({ text }) => text)).toEqual([
    '2 cups marinara',
    '4 eggs',
    '2 oz feta',
  ]);
  expect(draft!.steps.flatMap(listStepTimers)).toEqual([300, 360]);
});

test.each([
  ['a page without a recipe', SAMPLE_LINKS.pageWithoutRecipe],
  ['a sign-in page', SAMPLE_LINKS.signInWall],
  ['an unreachable page', 'https://example.com/missing'],
  ['a page that does not respond before the timeout', SAMPLE_LINKS.unresponsivePage],
])('%s fails and keeps its URL', async (_description, url) => {
  expect(await runImport(server, url)).toMatchObject({
    url,
    status: 'failed',
    error: "Couldn't find a recipe here",
    draft: null,
  });
});

test.each(['utf-8', 'latin-1'])('a fraction survives in a %s page', async (encoding) => {
  const { draft } = await runImport(server, `https://example.com/${encoding}`);
  expect(draft!.ingredients[0]?.text).toBe('½ cup peas');
});

test("the source's image is served from our origin as an immutable WebP file", async () => {
  const { draft } = await runImport(server, SAMPLE_LINKS.blog);
  const { headers } = await fetch(server.url + draft!.imagePath);
  expect(headers.get('content-type')).toBe('image/webp');
  expect(headers.get('cache-control')).toContain('immutable');
});

test('an SVG image is left out and the import succeeds', async () => {
  const { draft } = await runImport(server, 'https://example.com/utf-8');
  expect(draft).toMatchObject({ title: 'Peas', imagePath: null });
});
