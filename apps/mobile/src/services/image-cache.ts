export interface ImageCache {
  /** Downloads to disk each of `urls` that is not cached yet. */
  prefetchImages(urls: string[]): void;
}
