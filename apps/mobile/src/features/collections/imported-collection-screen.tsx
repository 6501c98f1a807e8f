import { defineStorageKey } from '@weeknight/client/storage/storage-key.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/use-account.ts';
import { useDelayedValue } from '../../hooks/use-delayed-value.ts';
import { useClientState } from '../../hooks/use-client.ts';
import { useImportedRecipes } from '../../hooks/use-imported-recipes.ts';
import { useStoredState } from '../../hooks/use-stored-state.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Scene } from '../../ui/scene.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useOpenImport } from '../browse/use-open-import.ts';
import { useRecipeSearch } from '../browse/use-recipe-search.ts';
import { CollectionList } from './collection-list.tsx';
import { ExportButton } from './export-button.tsx';
import { ImportedControls } from './imported-controls.tsx';
import {
  NO_IMPORTED_FILTERS,
  selectImportedRecipes,
  type SortOrder,
} from './select-imported-recipes.ts';

const SORT_ORDER_KEY = defineStorageKey<SortOrder>('importedSortOrder');

export function ImportedCollectionScreen(): ReactElement {
  const recipeCount = useImportedRecipes().length;
  return recipeCount > 0 ? <ImportedRecipes recipeCount={recipeCount} /> : <NoImportedRecipes />;
}

function ImportedRecipes({ recipeCount }: { recipeCount: number }): ReactElement {
  const openImport = useOpenImport();
  const { defaultServings: servings } = useAccount().user;
  const feedback = useClientState((state) => state.sharedRows.recipeFeedback);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_IMPORTED_FILTERS);
  const [sortOrder, updateSortOrder] = useStoredState(SORT_ORDER_KEY, 'newest');
  const deferredQuery = useDelayedValue(query.trim());
  const queryMatches = useRecipeSearch(deferredQuery);
  const recipes = useMemo(() => {
    const importedMatches = queryMatches.filter(({ source }) => source === 'import');
    return selectImportedRecipes(importedMatches, feedback, { ...filters, servings }, sortOrder);
  }, [queryMatches, feedback, filters, servings, sortOrder]);

  function clearSearch(): void {
    setQuery('');
    setFilters(NO_IMPORTED_FILTERS);
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <View>
          <NavigationHeader
            trailing={
              <>
                <ExportButton />
                <IconButton
                  icon={Plus}
                  tone="primary"
                  label="Import a recipe"
                  onPress={openImport}
                />
              </>
            }
          />
          <View style={styles.heading}>
            <LargeTitle eyebrow={formatCount(recipeCount, 'recipe')} title="Imported" />
            <SearchField
              label="Search imported recipes"
              placeholder="Dish or ingredient"
              value={query}
              onChangeText={setQuery}
            />
          </View>
          <ImportedControls
            filters={filters}
            sortOrder={sortOrder}
            onChangeFilters={setFilters}
            onChangeSortOrder={(choice) => updateSortOrder(() => choice)}
          />
        </View>
      }
    >
      <CollectionList
        recipes={recipes}
        scrollResetKey={JSON.stringify([deferredQuery, filters, sortOrder])}
        emptyState={
          <EmptyState
            icon={SearchX}
            title="No recipes found"
            message="Try one ingredient, or fewer filters."
          >
            <Button label="Show all" variant="secondary" onPress={clearSearch} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

function NoImportedRecipes(): ReactElement {
  const openImport = useOpenImport();
  return (
    <Screen
      header={<NavigationHeader />}
      footer={
        <>
          <Button label="Import a recipe" icon={Link} onPress={openImport} />
          <Button
            label="Bring a whole collection"
            variant="text"
            onPress={() => router.push('/import-archive')}
          />
        </>
      }
    >
      <LargeTitle eyebrow="Your own recipes" title="Imported" />
      <EmptyState
        illustration={<Scene name="recipeImport" />}
        title="Bring your own recipes"
        message="Share a post, a video or a blog to Weeknight, and get clean steps with timers."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
});
