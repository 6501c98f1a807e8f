import type { ListedFood } from '@weeknight/core/grocery/grocery-rows.ts';
import { listRecipeNeeds } from '@weeknight/core/grocery/recipe-needs.ts';
import { buildExclusionMutation } from '@weeknight/core/plan/plan-edits.ts';
import { isUpcoming, type PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import type { CatalogRecipe, Recipe } from '@weeknight/core/recipes/recipe.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../ui/chip.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { usePlanEditor } from './use-plan-editor.ts';

/** Omits the inherited exclusions that `recipe` does not use. */
function listExcludedFoods({ excludedFoodKeys }: PlanGroup, recipe: Recipe): ListedFood[] {
  const foods = listRecipeNeeds(recipe).map((need) => need.food);
  return excludedFoodKeys.flatMap((key) => foods.find((food) => food.foodKey === key) ?? []);
}

interface ExcludedFoodsProps {
  group: PlanGroup;
  recipe: CatalogRecipe;
  today: CalendarDate;
}

/** The recipe's foods that were deleted from the grocery list. A tap restores one. */
export function ExcludedFoods({ group, recipe, today }: ExcludedFoodsProps): ReactElement | null {
  const { applyEdit } = usePlanEditor();
  if (!group.isListed || !isUpcoming(group, today) || recipe.requiresEntitlement) return null;
  const foods = listExcludedFoods(group, recipe);
  if (foods.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionHeader size="small" title="Left off the list" subtitle="Tap one to put it back." />
      <ChipGroup>
        {foods.map(({ foodKey, name }) => (
          <Chip
            key={foodKey}
            icon={Plus}
            label={name}
            aria-label={`Put ${name} back on the list`}
            onPress={() => applyEdit(() => [buildExclusionMutation(group, foodKey, false)])}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.xs } });
