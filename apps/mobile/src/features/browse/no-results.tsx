import { formatCount } from '@weeknight/core/text/format-text.ts';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import Link from 'lucide-react-native/icons/link';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClientState } from '../../hooks/use-client.ts';
import { useImportedRecipes } from '../../hooks/use-imported-recipes.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useBrowseFilters } from './browse-filters-provider.tsx';
import { useHiddenRecipesMessage } from './browse-notices.tsx';
import { QuerySuggestions } from './query-suggestions.tsx';
import type { BrowseResults } from './use-browse-results.ts';
import { useOpenImport } from './use-open-import.ts';

interface NoResultsProps {
  query: string;
  results: BrowseResults;
  onChangeQuery: (query: string) => void;
}

/** Names the cause of an empty result. */
export function NoResults(props: NoResultsProps): ReactElement {
  return (
    <View style={styles.content}>
      <NoResultsMessage {...props} />
    </View>
  );
}

function NoResultsMessage({ query, results, onChangeQuery }: NoResultsProps): ReactElement {
  const { filters, clearFilters } = useBrowseFilters();
  const openImport = useOpenImport();
  const hiddenRecipesMessage = useHiddenRecipesMessage(results.queryMatchCount);
  const feedback = useClientState((state) => state.sharedRows.recipeFeedback);
  const hasImports = useImportedRecipes().length > 0;

  if (filters.isFavorite && ![...feedback.values()].some(({ rating }) => rating === 'loved')) {
    return (
      <EmptyState
        icon={Heart}
        title="No favorites yet"
        message="Choose “Loved it” after cooking, or on any recipe, and it shows up here."
      >
        <Button label="Clear filters" onPress={clearFilters} />
      </EmptyState>
    );
  }
  if (filters.isImported && !hasImports) {
    return (
      <EmptyState
        icon={Link}
        title="None of your own yet"
        message="Bring one in from a link, or type it in."
      >
        <Button label="Import your own recipe" onPress={openImport} />
        <Button label="Clear filters" variant="text" onPress={clearFilters} />
      </EmptyState>
    );
  }
  if (results.unfilteredCount > 0) {
    return (
      <EmptyState
        icon={SlidersHorizontal}
        title="No dinners fit"
        message={`Clear the filters to see ${formatCount(results.unfilteredCount, 'dinner')}.`}
      >
        <Button label="Clear filters" onPress={clearFilters} />
      </EmptyState>
    );
  }
  if (results.queryMatchCount > 0) {
    return (
      <EmptyState
        icon={EyeOff}
        tone="success"
        title="Ruled out by allergies"
        message={hiddenRecipesMessage}
      >
        <QuerySuggestions onSelect={onChangeQuery} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title="No dinners found"
      message={`Nothing matches “${query}”. Try one ingredient, or a cuisine.`}
    >
      <QuerySuggestions onSelect={onChangeQuery} />
      <Button label="Import your own recipe" variant="text" icon={Link} onPress={openImport} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.screen },
});
