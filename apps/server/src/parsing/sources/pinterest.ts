import { findMetaContent } from '../html/page.ts';
import type { PostSource } from './post.ts';

export const pinterestSource: PostSource = {
  hostPattern: /(?:^|\.)(?:pinterest\.[a-z]{2,3}(?:\.[a-z]{2})?|pin\.it)$/,

  listResourceUrls: () => [],

  readPost(_text, page) {
    const sourceLink =
      findMetaContent(page, 'og:see_also') ?? findMetaContent(page, 'pinterestapp:source');
    if (!sourceLink) return null;
    return {
      title: findMetaContent(page, 'og:title') ?? '',
      caption: [`Recipe: ${sourceLink}`, findMetaContent(page, 'og:description')].join('\n'),
      imageUrl: findMetaContent(page, 'og:image'),
      isComplete: true,
    };
  },
};
