import type { RecipeMatch } from '@weeknight/core/search/filter-recipes.ts';
import {
  listSubstitutions,
  serializeSubstitutions,
} from '@weeknight/core/substitutions/substitution.ts';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { memo, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/icon-button.tsx';
import { RecipeCard } from '../../ui/recipes/recipe-card.tsx';
import { openRecipe } from '../../navigation/open-recipe.ts';

/** A card that shows, opens and plans the strategy that satisfied the filters. */
export const MatchCard = memo(function MatchCard({
  recipe,
  strategyName,
}: RecipeMatch): ReactElement {
  function openMatch(): void {
    Keyboard.dismiss();
    openRecipe(recipe, { strategy: strategyName });
  }

  function planMatch(): void {
    Keyboard.dismiss();
    const substitutions = serializeSubstitutions(listSubstitutions(recipe));
    router.push({
      pathname: '/plan/add',
      params: { recipeId: recipe.id, strategy: strategyName, substitutions },
    });
  }

  return (
    <View>
      <RecipeCard recipe={recipe} strategyName={strategyName} onPress={openMatch} />
      {!recipe.requiresEntitlement && (
        <View style={styles.imageOverlay}>
          <IconButton
            icon={CalendarPlus}
            label={`Plan ${recipe.title}`}
            tone="surface"
            size={34}
            onPress={planMatch}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  imageOverlay: {
    position: 'absolute',
    width: '100%',
    aspectRatio: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: 2,
    pointerEvents: 'box-none',
  },
});
