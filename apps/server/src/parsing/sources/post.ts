import type { Page } from '../html/page.ts';

/** What a video or a social post offers in place of a recipe page. */
export interface Post {
  title: string;
  /** The caption or description. It may hold the recipe, or a link to it. */
  caption: string;
  imageUrl: string | null;
  /** The address of a video's timed text. */
  captionsUrl?: string;
  /** False if the site may have withheld a part, such as the captions or the end of the text. */
  isComplete: boolean;
}

export interface SourceOptions {
  /** A key for the YouTube Data API, which answers a server that the watch page rejects. */
  youtubeApiKey?: string;
}

export interface PostSource {
  hostPattern: RegExp;
  /** Lists the resources that may hold the post at `url`, best first. Empty for a short link. */
  listResourceUrls(url: URL, options: SourceOptions): string[];
  /** Reads one of those resources, or the post's own page. `page` is `text` parsed as HTML. */
  readPost(text: string, page: Page, postUrl: URL): Post | null;
}
