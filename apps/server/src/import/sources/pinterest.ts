import { findMetaContent } from '../html/page.ts';
import { parsePage } from '../html/parse-page.ts';
import type { PostSource } from './post.ts';

export const pinterestSource: PostSource = {
  hostPattern: /(?:^|\.)(?:pinterest\.[a-z]{2,3}(?:\.[a-z]{2})?|pin\.it)$/,

  async fetchPost(url, fetchText) {
    const page = await parsePage((await fetchText(url.href))?.text ?? '');
    const sourceLink =
      findMetaContent(page, 'og:see_also') ?? findMetaContent(page, 'pinterestapp:source');
    return {
      title: findMetaContent(page, 'og:title') ?? '',
      caption: [sourceLink, findMetaContent(page, 'og:description')].join('\n'),
      imageUrl: findMetaContent(page, 'og:image'),
    };
  },
};
