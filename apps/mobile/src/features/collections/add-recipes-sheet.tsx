import { FlashList } from '@shopify/flash-list';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/use-account.ts';
import { useDelayedValue } from '../../hooks/use-delayed-value.ts';
import { Button } from '../../ui/button.tsx';
import { CheckCircle } from '../../ui/check-circle.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { ListCell } from '../../ui/list-cell.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { RecipeRow } from '../../ui/recipes/recipe-row.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useRecipeSearch } from '../browse/use-recipe-search.ts';
import { useScrollReset } from '../browse/use-scroll-reset.ts';
import { MissingCollectionSheet } from './missing-collection-sheet.tsx';
import { useCollectionEditor } from './use-collection-editor.ts';
import { includesRecipe, useCollection, type ResolvedCollection } from './use-collections.ts';

export function AddRecipesSheet(): ReactElement {
  const { collectionId } = useLocalSearchParams<{ collectionId: string }>();
  const collection = useCollection(collectionId);
  const [query, setQuery] = useState('');
  const deferredQuery = useDelayedValue(query.trim());
  const recipes = useRecipeSearch(deferredQuery);
  const listRef = useScrollReset<CatalogRecipe>(deferredQuery);
  if (!collection) return <MissingCollectionSheet />;

  return (
    <Sheet
      title="Add dinners"
      subtitle={`${formatCount(collection.recipes.length, 'dinner')} in ${collection.name}`}
      isScrollable={false}
      footer={<Button label="Done" onPress={navigateBack} />}
    >
      <View style={styles.search}>
        <SearchField
          label="Search dinners to add"
          placeholder="Dish or ingredient"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        ref={listRef}
        data={recipes}
        CellRendererComponent={ListCell}
        renderItem={({ item }) => <RecipeOption recipe={item} collection={collection} />}
        ListEmptyComponent={
          <View style={styles.empty}>
            <EmptyState
              icon={SearchX}
              title="No dinners found"
              message={`Nothing matches “${deferredQuery}”. Try one ingredient, or a cuisine.`}
            />
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        nestedScrollEnabled
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
}

function RecipeOption({
  recipe,
  collection,
}: {
  recipe: CatalogRecipe;
  collection: ResolvedCollection;
}): ReactElement {
  const { defaultServings } = useAccount().user;
  const { setRecipeIncluded } = useCollectionEditor();
  const isIncluded = includesRecipe(collection, recipe.id);
  return (
    <RecipeRow
      role="checkbox"
      aria-checked={isIncluded}
      recipe={recipe}
      servings={defaultServings}
      // The key keeps a recycled row from animating its check.
      indicator={<CheckCircle key={recipe.id} isChecked={isIncluded} />}
      style={styles.option}
      onPress={() => setRecipeIncluded(collection, recipe.id, !isIncluded)}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
  empty: { paddingHorizontal: SPACING.screen },
  option: { paddingHorizontal: SPACING.screen, paddingVertical: 6 },
});
