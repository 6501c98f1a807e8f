import { FlashList } from '@shopify/flash-list';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { CheckCircle } from '../../ui/check-circle.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { RecipeImage } from '../../ui/recipes/recipe-image.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { RADII, SPACING } from '../../ui/theme/tokens.ts';
import { useRecipeSearch } from '../browse/use-recipe-search.ts';
import { useScrollReset } from '../browse/use-scroll-reset.ts';
import { MissingCollectionSheet } from './missing-collection-sheet.tsx';
import { useCollectionEditor } from './use-collection-editor.ts';
import { includesRecipe, useCollection, type ResolvedCollection } from './use-collections.ts';

export function AddRecipesSheet(): ReactElement {
  const { collectionId } = useLocalSearchParams<{ collectionId: string }>();
  const collection = useCollection(collectionId);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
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
          placeholder="Dish, ingredient or cuisine"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        ref={listRef}
        data={recipes}

        renderItem={({ item }) => <RecipeOption recipe={item} collection={collection} />}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.noResults}>
            Nothing matches “{deferredQuery}”. Try one ingredient, or a cuisine.
          </Text>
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
  const { setRecipeIncluded } = useCollectionEditor();
  const isIncluded = includesRecipe(collection, recipe.id);
  return (
    <View style={styles.option}>
      <ListRow
        role="checkbox"
        aria-checked={isIncluded}
        title={recipe.title}
        subtitle={recipe.cuisine ?? 'Imported'}
        leading={<RecipeImage image={recipe.image} style={styles.image} />}
        // The key keeps a recycled row from animating its check.
        trailing={<CheckCircle key={recipe.id} isChecked={isIncluded} />}
        onPress={() => setRecipeIncluded(collection, recipe.id, !isIncluded)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
  option: { paddingHorizontal: SPACING.xs },
  image: { width: 56, height: 56, borderRadius: RADII.control },
  noResults: { padding: SPACING.xxl },
});
