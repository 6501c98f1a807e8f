import { useDeferredValue, useState, type ReactElement } from 'react';
import { useClientState } from '../../hooks/use-client.ts';
import { GridSkeleton } from '../../ui/grid-skeleton.tsx';
import { TabScreen } from '../../ui/tab-screen.tsx';
import { BrowseHeader } from './browse-header.tsx';
import { CatalogError } from './catalog-error.tsx';
import { RecipeGrid } from './recipe-grid.tsx';

export function BrowseScreen(): ReactElement {
  const [query, setQuery] = useState('');
  // The field shows each keystroke before the grid renders its results.
  const deferredQuery = useDeferredValue(query.trim());
  const catalogStatus = useClientState((state) => state.catalogStatus);

  return (
    <TabScreen>
      <BrowseHeader query={query} onChangeQuery={setQuery} />
      {catalogStatus === 'loading' && <GridSkeleton label="Loading recipes" />}
      {catalogStatus === 'failed' && <CatalogError />}
      {catalogStatus === 'ready' && <RecipeGrid query={deferredQuery} onChangeQuery={setQuery} />}
    </TabScreen>
  );
}
