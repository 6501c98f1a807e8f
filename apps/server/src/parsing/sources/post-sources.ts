import { instagramSource } from './instagram.ts';
import { pinterestSource } from './pinterest.ts';
import type { PostSource } from './post.ts';
import { tiktokSource } from './tiktok.ts';
import { youtubeSource } from './youtube.ts';

/** Facebook offers only the Open Graph text, which is read for every page. */
const facebookSource: PostSource = {
  hostPattern: /(?:^|\.)(?:facebook\.com|fb\.watch)$/,
  listResourceUrls: () => [],
  readPost: () => null,
};

const POST_SOURCES = [
  youtubeSource,
  tiktokSource,
  instagramSource,
  pinterestSource,
  facebookSource,
];

export function findPostSource(url: string): PostSource | undefined {
  const hostname = URL.parse(url)?.hostname ?? '';
  return POST_SOURCES.find(({ hostPattern }) => hostPattern.test(hostname));
}
