import { buildRecipeImage } from '@weeknight/core/import/recipe-image.ts';
import { listActiveRows } from '@weeknight/core/rows/table.ts';
import { useEffect, useRef } from 'react';
import { useClientState } from '../../hooks/use-client.ts';
import { useIsOnline } from '../../hooks/use-is-online.ts';
import { useServices } from '../../services/services-provider.tsx';

/** Caches every recipe's small image, so that a recipe first opened offline has one. */
export function useImagePrefetch(): void {
  const { apiUrl, imageCache } = useServices();
  const catalog = useClientState((state) => state.catalog);
  const importedRecipes = useClientState((state) => state.sharedRows.importedRecipes);
  const isOnline = useIsOnline();
  const requestedUrlsRef = useRef(new Set<string>());

  useEffect(() => {
    const images = [
      ...catalog.map(({ image }) => image),
      ...listActiveRows(importedRecipes).map(buildRecipeImage),
    ];
    // Going offline empties the set, so that a download that it interrupted is requested again.
    const urls = isOnline
      ? images.flatMap((image) => (image?.smallPath ? apiUrl + image.smallPath : []))
      : [];
    const newUrls = urls.filter((url) => !requestedUrlsRef.current.has(url));
    requestedUrlsRef.current = new Set(urls);
    if (newUrls.length > 0) imageCache.prefetchImages(newUrls);
  }, [apiUrl, catalog, imageCache, importedRecipes, isOnline]);
}
