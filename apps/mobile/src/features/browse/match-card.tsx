import type { RecipeMatch } from '@weeknight/core/search/filter-recipes.ts';
import {
  listSubstitutions,
  serializeSubstitutions,
} from '@weeknight/core/substitutions/substitution.ts';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { memo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { IconButton } from '../../ui/icon-button.tsx';
import { HouseholdRecipeCard } from './household-recipe-card.tsx';

/** A card that shows, opens and plans the strategy that satisfied the filters. */
export const MatchCard = memo(function MatchCard({
  recipe,
  strategyName,
}: RecipeMatch): ReactElement {
  function planMatch(): void {
    Keyboard.dismiss();
    const substitutions = serializeSubstitutions(listSubstitutions(recipe));
    router.push({
      pathname: '/plan/add',
      params: { recipeId: recipe.id, strategy: strategyName, substitutions },
    });
  }

  return (
    <HouseholdRecipeCard
      recipe={recipe}
      strategyName={strategyName}
      action={
        !recipe.requiresEntitlement && (
          <IconButton
            icon={CalendarPlus}
            label={`Plan ${recipe.title}`}
            tone="surface"
            size={34}
            onPress={planMatch}
          />
        )
      }
    />
  );
});
