import { useIsFocused } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useClientState } from '../../hooks/use-client.ts';
import { GridSkeleton } from '../../ui/grid-skeleton.tsx';
import { TabScreen } from '../../ui/tab-screen.tsx';
import { BrowseHeader } from './browse-header.tsx';
import { DownloadError } from './download-error.tsx';
import { RecipeGrid } from './recipe-grid.tsx';

/** Native tabs all mount at launch, so the content waits for the tab's first visit. */
export function BrowseScreen(): ReactElement {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return <TabScreen>{hasBeenFocused && <BrowseContent />}</TabScreen>;
}

function BrowseContent(): ReactElement {
  const [query, setQuery] = useState('');
  // The field shows each keystroke before the grid renders its results.
  const deferredQuery = useDeferredValue(query.trim());
  const catalogStatus = useClientState((state) => state.catalogStatus);

  return (
    <>
      <BrowseHeader query={query} onChangeQuery={setQuery} />
      {catalogStatus === 'loading' && <GridSkeleton label="Loading recipes" />}
      {catalogStatus === 'failed' && <DownloadError subject="the recipes" />}
      {catalogStatus === 'ready' && <RecipeGrid query={deferredQuery} onChangeQuery={setQuery} />}
    </>
  );
}
