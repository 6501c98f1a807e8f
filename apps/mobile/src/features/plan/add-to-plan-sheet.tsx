import { servingsSchema } from '@weeknight/core/recipes/servings-schema.ts';
import { findListedConflicts } from '@weeknight/core/eaters/find-eater-conflicts.ts';
import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { findFirstEmptyDate, listDateGroups } from '@weeknight/core/plan/plan-queries.ts';
import { STRATEGY_NAMES } from '@weeknight/core/recipes/recipe.ts';
import { listSubstitutions } from '@weeknight/core/substitutions/substitution.ts';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useEaters } from '../../hooks/use-eaters.ts';
import { Button } from '../../ui/button.tsx';
import { NoticeSheet } from '../../ui/notice-sheet.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { ConflictBanner } from './conflict-banner.tsx';
import { describeGroups, getEntryAppearance } from './entry-appearance.ts';
import { formatDateName } from './format-plan-date.ts';
import { PlanDatePicker } from './plan-date-picker.tsx';
import { useRouteVariant } from './use-route-variant.ts';
import { usePlanEditor } from './use-plan-editor.ts';
import { usePlanSheet } from './use-plan-sheet.ts';

export function AddToPlanSheet(): ReactElement {
  const params = useLocalSearchParams<{ recipeId: string; servings?: string; strategy?: string }>();
  const { plan, submitSheet } = usePlanSheet();
  const { addEntry } = usePlanEditor();
  const eaters = useEaters();
  const [date, setDate] = useState(() => findFirstEmptyDate(plan.groups, plan.today));
  const householdRecipe = plan.recipesById.get(params.recipeId);
  const recipe = useRouteVariant(householdRecipe) ?? householdRecipe;

  if (!recipe || recipe.requiresEntitlement) {
    return (
      <NoticeSheet
        title="This recipe is gone"
        message="It’s no longer available. Choose another in Browse."
      />
    );
  }

  const substitutions = listSubstitutions(recipe);

  function addRecipe(replacedGroups: PlanGroup[]): void {
    const servings = Number(params.servings);
    const strategy = STRATEGY_NAMES.find((name) => name === params.strategy);
    const settings = {
      substitutions,
      ...(strategy && { strategy }),
      ...(servingsSchema.isValidSync(servings) && { servings }),
    };
    submitSheet(() =>
      addEntry({ date, kind: 'recipe', recipeId: params.recipeId, ...settings }, replacedGroups),
    );
  }

  const conflicts = findListedConflicts(recipe, eaters);
  const replaceableGroups = listDateGroups(plan, date).filter(
    (group) => group.cookedAt === null && getEntryAppearance(plan, group).recipe?.id !== recipe.id,
  );
  const isOccupied = replaceableGroups.length > 0;
  const dateName = formatDateName(date, plan.today);
  const footer = (
    <>
      {isOccupied && (
        <Button
          label={`Replace ${describeGroups(plan, replaceableGroups)}`}
          onPress={() => addRecipe(replaceableGroups)}
        />
      )}
      <Button
        label={
          isOccupied
            ? `Add to ${dateName} as well`
            : `Add to ${dateName}${conflicts.length > 0 ? ' anyway' : ''}`
        }
        variant={isOccupied ? 'secondary' : 'primary'}
        onPress={() => addRecipe([])}
      />
    </>
  );
  return (
    <Sheet title="Add to plan" subtitle={recipe.title} footer={footer}>
      <ConflictBanner conflicts={conflicts} />
      <PlanDatePicker plan={plan} selectedDate={date} onSelectDate={setDate} />
    </Sheet>
  );
}
