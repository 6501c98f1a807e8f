import { findMetaContent, type Page } from '../html/page.ts';
import type { Post } from './post.ts';

/** Reads the text of a page's link preview as a post. Its fields are empty if there is none. */
export function readOpenGraphPost(page: Page): Post {
  const title = findMetaContent(page, 'og:title') ?? '';
  const description = findMetaContent(page, 'og:description') ?? '';
  const post = { imageUrl: findMetaContent(page, 'og:image'), isComplete: false };
  // Facebook truncates the description, and has "12 views | whole caption | author" as the title.
  const [longestPart = ''] = title.split(' | ').sort((left, right) => right.length - left.length);
  return longestPart.length > description.length
    ? { ...post, title: '', caption: longestPart }
    : { ...post, title, caption: description };
}
