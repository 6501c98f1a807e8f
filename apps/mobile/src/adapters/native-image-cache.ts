import { Image } from 'expo-image';
import type { ImageCache } from '../services/image-cache.ts';

export const nativeImageCache: ImageCache = {
  prefetchImages: (urls) => void Image.prefetch(urls, 'disk'),
};
