import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useDelayedValue } from '../../hooks/use-delayed-value.ts';
import { TabScreen } from '../../ui/tab-screen.tsx';
import { RecipeGrid } from './recipe-grid.tsx';
import { SearchBar } from './search-bar.tsx';

/** The title's height at the default text size, which applies until it is measured. */
const ESTIMATED_TITLE_HEIGHT = 68;

/** Native tabs all mount at launch, so the content waits for the tab's first visit. */
export function BrowseScreen(): ReactElement {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return <TabScreen>{hasBeenFocused && <BrowseContent />}</TabScreen>;
}

function BrowseContent(): ReactElement {
  const [query, setQuery] = useState('');
  const [titleHeight, setTitleHeight] = useState(ESTIMATED_TITLE_HEIGHT);
  const scrollOffset = useSharedValue(0);
  // The field shows each keystroke before the grid renders its results.
  const deferredQuery = useDelayedValue(query.trim());

  return (
    <>
      <SearchBar
        query={query}
        onChangeQuery={setQuery}
        contentOffset={titleHeight}
        scrollOffset={scrollOffset}
      />
      <RecipeGrid
        query={deferredQuery}
        scrollOffset={scrollOffset}
        onChangeQuery={setQuery}
        onMeasureTitle={setTitleHeight}
      />
    </>
  );
}
