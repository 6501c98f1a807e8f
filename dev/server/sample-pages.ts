import { CONTENT_DIRECTORY } from '@weeknight/server/catalog/content-directory.ts';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { SAMPLE_LINKS } from '../fakes/sample-links.ts';
import type { FakeResponse } from '../fakes/server/fake-page-fetcher.ts';

function servePage(fileName: string): FakeResponse {
  return () => readFile(path.join(import.meta.dirname, 'sample-pages', fileName));
}

function serveImage(slug: string): FakeResponse {
  return () => readFile(path.join(CONTENT_DIRECTORY, 'images', `${slug}-large.webp`));
}

export const SAMPLE_PAGES: Record<string, FakeResponse> = {
  [SAMPLE_LINKS.blog]: servePage('blog.html'),
  [SAMPLE_LINKS.pageWithoutMarkup]: servePage('without-markup.html'),
  [SAMPLE_LINKS.video]: servePage('video.html'),
  [SAMPLE_LINKS.pageWithoutRecipe]: '<h1>About</h1><p>This blog is about quick dinners.</p>',
  [SAMPLE_LINKS.signInWall]: '<title>Log in</title><h1>Log in to see this post</h1>',
  [SAMPLE_LINKS.deviceOnlyPage]: { statusCode: 403 },
  [SAMPLE_LINKS.browserOnlyPage]: { statusCode: 402 },
  [SAMPLE_LINKS.unresponsivePage]: null,
  'https://blog.example.com/linguine.webp': serveImage('lemon-garlic-shrimp-linguine'),
  'https://i.ytimg.com/vi/sampleVideo/hqdefault.jpg': serveImage('shakshuka-with-feta'),
};
