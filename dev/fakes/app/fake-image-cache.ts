import type { ImageCache } from '@weeknight/mobile/services/image-cache.ts';

export class FakeImageCache implements ImageCache {
  prefetchedUrls: string[] = [];

  prefetchImages(urls: string[]): void {
    this.prefetchedUrls.push(...urls);
  }
}
