import { getEquipmentCount } from '@weeknight/core/recipes/equipment.ts';
import type { Recipe } from '@weeknight/core/recipes/recipe.ts';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Droplets from 'lucide-react-native/icons/droplets';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useListRecipe } from '../plan/use-list-recipe.ts';
import { RecipePreview } from './recipe-preview.tsx';

export function SavedScreen({ recipe }: { recipe: Recipe }): ReactElement {
  const { defaultServings } = useAccount().user;
  const listRecipe = useListRecipe();
  const { quickest, dishSaver } = recipe.strategies;
  const savedDishCount =
    getEquipmentCount(quickest.equipment) - getEquipmentCount(dishSaver.equipment);
  return (
    <Screen
      header={<NavigationHeader variant="close" />}
      footer={
        <>
          <Button
            label="Add to plan"
            icon={CalendarPlus}
            onPress={() => router.push(`/plan/add?recipeId=${recipe.id}`)}
          />
          <Button
            label="Add to grocery list"
            variant="secondary"
            icon={ShoppingBasket}
            onPress={() =>
              listRecipe({ recipeId: recipe.id, servings: defaultServings, strategy: 'quickest' })
            }
          />
          <Button
            label="View recipe"
            variant="text"
            onPress={() => router.replace(`/recipe/${recipe.id}`)}
          />
        </>
      }
    >
      <LargeTitle
        title="Recipe saved"
        subtitle="Find it in Collections, under Imported."
        trailing={<IconCircle icon={Check} tone="success" />}
      />
      <RecipePreview recipe={recipe} />
      <Banner
        icon={Droplets}
        tone={savedDishCount > 0 ? 'success' : 'neutral'}
        message={
          savedDishCount > 0
            ? `Dish Saver leaves ${savedDishCount} fewer to wash.`
            : 'Dish Saver can save nothing here.'
        }
      />
    </Screen>
  );
}
