export interface TextResource {
  /** The address after redirects. */
  url: string;
  text: string;
}

/** Fetches and decodes a resource. Resolves to null when it cannot be fetched. */
export type TextFetcher = (url: string) => Promise<TextResource | null>;

/** What a video or a social post offers in place of a recipe page. */
export interface Post {
  title: string;
  /** The caption or description. It may hold the recipe, or a link to it. */
  caption: string;
  imageUrl: string | null;
  fetchTranscript?: () => Promise<string>;
}

export interface PostSource {
  hostPattern: RegExp;
  fetchPost(url: URL, fetchText: TextFetcher): Promise<Post | null>;
}
