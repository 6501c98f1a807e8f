import { findEaterConflicts } from '@weeknight/core/eaters/find-eater-conflicts.ts';
import { listUpcomingRecipeGroups } from '@weeknight/core/plan/plan-queries.ts';
import { getEquipmentCount } from '@weeknight/core/recipes/equipment.ts';
import type { Recipe } from '@weeknight/core/recipes/recipe.ts';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Droplets from 'lucide-react-native/icons/droplets';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { useEaters } from '../../hooks/use-eaters.ts';
import { useRecipe } from '../../hooks/use-recipes.ts';
import { useToday } from '../../hooks/use-today.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { AdaptedBanner } from '../plan/adaptation-banners.tsx';
import { ConflictBanner } from '../plan/conflict-banner.tsx';
import { formatDateName } from '../plan/format-plan-date.ts';
import { useListRecipe } from '../plan/use-list-recipe.ts';
import { usePlanGroups } from '../plan/use-plan.ts';
import { RecipePreview } from './recipe-preview.tsx';

export function SavedScreen({ recipe: savedRecipe }: { recipe: Recipe }): ReactElement {
  const hasLargeText = useHasLargeText();
  const { id: recipeId, strategies } = savedRecipe;
  const { defaultServings } = useAccount().user;
  const listRecipe = useListRecipe();
  const today = useToday();
  const householdRecipe = useRecipe(recipeId) ?? savedRecipe;
  const conflicts = findEaterConflicts(householdRecipe, useEaters());
  const groups = listUpcomingRecipeGroups(usePlanGroups(), recipeId, today);
  const plannedDate = groups.find(({ date }) => date !== null)?.date;
  const isListed = groups.some((group) => group.isListed);
  const savedEquipmentCount =
    getEquipmentCount(strategies.quickest.equipment) -
    getEquipmentCount(strategies.dishSaver.equipment);
  return (
    <Screen
      header={<NavigationHeader variant="close" />}
      footer={
        <>
          {plannedDate ? (
            <Button label="Done" onPress={navigateBack} />
          ) : (
            <Button
              label="Add to plan"
              icon={CalendarPlus}
              onPress={() => router.push(`/plan/add?recipeId=${recipeId}`)}
            />
          )}
          {!isListed && (
            <Button
              label="Add to grocery list"
              variant="secondary"
              icon={ShoppingBasket}
              onPress={() =>
                listRecipe({ recipeId, servings: defaultServings, strategy: 'quickest' })
              }
            />
          )}
          <Button
            label="View recipe"
            variant="text"
            onPress={() => router.replace(`/recipe/${recipeId}`)}
          />
        </>
      }
    >
      <LargeTitle
        title="Recipe saved"
        subtitle="Find it in Collections, under Imported."
        trailing={!hasLargeText && <IconCircle icon={Check} tone="success" />}
      />
      {plannedDate && (
        <Banner
          icon={CalendarCheck}
          tone="success"
          message={`Planned for ${formatDateName(plannedDate, today)}.`}
        />
      )}
      {isListed && !plannedDate && (
        <Banner icon={ShoppingBasket} tone="success" message="Its ingredients are on your list." />
      )}
      <ConflictBanner conflicts={conflicts} />
      <AdaptedBanner recipe={householdRecipe} />
      <RecipePreview recipe={savedRecipe} />
      {savedEquipmentCount > 0 && (
        <Banner
          icon={Droplets}
          tone="success"
          message={`Dish Saver leaves ${savedEquipmentCount} fewer to wash.`}
        />
      )}
    </Screen>
  );
}
