import type { Recipe } from '@weeknight/core/recipes/recipe.ts';
import {
  listSubstitutions,
  serializeSubstitutions,
} from '@weeknight/core/substitutions/substitution.ts';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useStartCooking } from '../cook/use-start-cooking.ts';
import { useListRecipe } from '../plan/use-list-recipe.ts';
import type { RecipeSelection } from './use-recipe-selection.ts';

const ICON_BUTTON_SIZE = 54;

export function RecipeActions({
  recipe,
  selection,
}: {
  recipe: Recipe;
  selection: RecipeSelection;
}): ReactElement {
  const startCooking = useStartCooking();
  const listRecipe = useListRecipe();
  const { isCooking, servings, strategyName } = selection;
  const substitutions = listSubstitutions(recipe);

  function openAddToPlan(): void {
    router.push({
      pathname: '/plan/add',
      params: {
        recipeId: recipe.id,
        servings,
        strategy: strategyName,
        substitutions: serializeSubstitutions(substitutions),
      },
    });
  }

  return (
    <View style={styles.actions}>
      <IconButton
        icon={CalendarPlus}
        label="Add to plan"
        size={ICON_BUTTON_SIZE}
        onPress={openAddToPlan}
      />
      <IconButton
        icon={ShoppingBasket}
        label="Add to grocery list"
        size={ICON_BUTTON_SIZE}
        onPress={() =>
          listRecipe({ recipeId: recipe.id, servings, strategy: strategyName, substitutions })
        }
      />
      {recipe.strategies[strategyName].steps.length === 0 ? (
        <Button
          label="Add steps"
          style={styles.mainButton}
          onPress={() => router.push({ pathname: '/import', params: { recipeId: recipe.id } })}
        />
      ) : (
        <Button
          label={isCooking ? 'Resume cooking' : 'Start cooking'}
          style={styles.mainButton}
          onPress={() => startCooking({ recipe, strategyName, servings })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  mainButton: { flex: 1, paddingHorizontal: SPACING.sm },
});
