import { suitsEaters } from '@weeknight/core/eaters/find-eater-conflicts.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEaters } from '../../hooks/use-eaters.ts';
import { useRecipes } from '../../hooks/use-recipes.ts';
import { Banner } from '../../ui/banner.tsx';
import { RecipeImage } from '../../ui/recipes/recipe-image.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { RADII, SPACING } from '../../ui/theme/tokens.ts';

const IMAGE_COUNT = 6;
/** Fewer recipes cannot fill a week. */
const MIN_RECIPE_COUNT = 7;

/** Shows how many of the available recipes suit every eater, so that each edit has a visible result. */
export function SuitableRecipes(): ReactElement | null {
  const eaters = useEaters();
  const allRecipes = useRecipes();
  const recipes = useMemo(
    () => allRecipes.filter((recipe) => !recipe.requiresEntitlement && suitsEaters(recipe, eaters)),
    [allRecipes, eaters],
  );
  if (allRecipes.length === 0) return null;
  if (recipes.length < MIN_RECIPE_COUNT) {
    return (
      <Banner message="Too few dinners suit everyone to fill a week. Try removing a food that’s easy to pick out." />
    );
  }

  const adaptedCount = recipes.filter(({ adaptation }) => adaptation).length;
  const stride = Math.floor(recipes.length / IMAGE_COUNT);
  const samples = recipes.filter((_, index) => index % stride === 0).slice(0, IMAGE_COUNT);
  return (
    <View style={styles.section}>
      <SectionHeader
        size="small"
        title={`${formatCount(recipes.length, 'dinner')} suit ${eaters.length > 1 ? 'everyone' : 'you'}`}
        subtitle={
          adaptedCount > 0 ? `We adapt ${adaptedCount} of them with a simple swap.` : undefined
        }
      />
      <View style={styles.images}>
        {samples.map(({ id, image }) => (
          <RecipeImage key={id} image={image} style={styles.image} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingTop: SPACING.xs },
  images: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  image: { flexGrow: 1, flexBasis: '30%', aspectRatio: 1, borderRadius: RADII.control },
});
