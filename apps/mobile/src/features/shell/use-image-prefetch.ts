import { useEffect } from 'react';
import { useClientState } from '../../hooks/use-client.ts';
import { useIsOnline } from '../../hooks/use-is-online.ts';
import { useServices } from '../../services/services-provider.tsx';

/** Caches every catalog recipe's small picture, so that a recipe first opened offline has one. */
export function useImagePrefetch(): void {
  const { apiUrl, imageCache } = useServices();
  const catalog = useClientState((state) => state.catalog);
  const isOnline = useIsOnline();

  useEffect(() => {
    const urls = catalog.flatMap(({ image }) => (image ? [apiUrl + image.smallPath] : []));
    if (isOnline && urls.length > 0) imageCache.prefetchImages(urls);
  }, [apiUrl, catalog, imageCache, isOnline]);
}
