import { findMetaContent, type Page, type PageElement } from '../html/page.ts';
import type { Post, PostSource } from './post.ts';

const POST_PATH_PATTERN = /^(?!\/share\/).*?\/(?:p|reels?|tv)\/([\w-]+)/;

function findByClass(page: Page, className: string): PageElement | undefined {
  return page.elements.find(({ attributes }) => attributes.class?.split(' ').includes(className));
}

/** The caption element starts with the author's name and ends with a link to the comments. */
function readEmbed(page: Page): Post | null {
  const caption = findByClass(page, 'Caption');
  if (!caption) return null;
  const startOffset = findByClass(page, 'CaptionUsername')?.endOffset ?? caption.startOffset;
  const endOffset = findByClass(page, 'CaptionComments')?.startOffset ?? caption.endOffset;
  const imageUrl = findByClass(page, 'EmbeddedMediaImage')?.attributes.src ?? null;
  return {
    title: '',
    caption: page.text.slice(startOffset, endOffset),
    imageUrl,
    isComplete: true,
  };
}

/** The description has the form `12 likes - name on May 1: "caption".` */
function readLinkPreview(page: Page): Post | null {
  const description = findMetaContent(page, 'og:description') ?? '';
  const startIndex = description.indexOf(': "');
  if (startIndex < 0) return null;
  const caption = description.slice(startIndex + ': "'.length).replace(/"\.?$/, '');
  return { title: '', caption, imageUrl: findMetaContent(page, 'og:image'), isComplete: true };
}

export const instagramSource: PostSource = {
  hostPattern: /(?:^|\.)instagram\.com$/,

  listResourceUrls(url) {
    const shortcode = POST_PATH_PATTERN.exec(url.pathname)?.[1];
    // The embed is often readable when the post itself asks for a sign-in.
    return shortcode ? [`https://www.instagram.com/p/${shortcode}/embed/captioned/`, url.href] : [];
  },

  readPost: (_text, page) => readEmbed(page) ?? readLinkPreview(page),
};
