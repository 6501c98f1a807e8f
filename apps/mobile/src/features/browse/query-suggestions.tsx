import { filterRecipes, type RecipeMatch } from '@weeknight/core/search/filter-recipes.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecipes } from '../../hooks/use-recipes.ts';
import { Chip } from '../../ui/chip.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useBrowseFilters } from './browse-filters-provider.tsx';

const SUGGESTION_COUNT = 5;

function listCommonCuisines(matches: RecipeMatch[]): string[] {
  const countsByCuisine = new Map<string, number>();
  for (const { recipe } of matches) {
    if (recipe.cuisine)
      countsByCuisine.set(recipe.cuisine, (countsByCuisine.get(recipe.cuisine) ?? 0) + 1);
  }
  return [...countsByCuisine]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, SUGGESTION_COUNT)
    .map(([cuisine]) => cuisine);
}

/** Offers queries that have results under the current filters. */
export function QuerySuggestions({
  onSelect,
}: {
  onSelect: (query: string) => void;
}): ReactElement {
  const recipes = useRecipes();
  const { filters } = useBrowseFilters();
  return (
    <View style={styles.chips}>
      {listCommonCuisines(filterRecipes(recipes, filters)).map((cuisine) => (
        <Chip key={cuisine} label={cuisine} onPress={() => onSelect(cuisine)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
