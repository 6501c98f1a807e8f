import { applySubstitutions } from '@weeknight/core/eaters/apply-substitutions.ts';
import { buildUpdateMutation } from '@weeknight/core/plan/plan-edits.ts';
import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { STRATEGY_LABELS } from '@weeknight/core/recipes/recipe.ts';
import { listSubstitutions } from '@weeknight/core/substitutions/substitution.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useToday } from '../../hooks/use-today.ts';
import { Banner } from '../../ui/banner.tsx';
import { MIN_TARGET_SIZE } from '../../ui/theme/tokens.ts';
import { formatDateName } from '../plan/format-plan-date.ts';
import { usePlanEditor } from '../plan/use-plan-editor.ts';
import type { RecipeSelection } from './use-recipe-selection.ts';

/** Shows the date of an uncooked plan entry, and offers to save changed servings or strategy to it. */
export function PlanEntryBanner({
  selection,
}: {
  selection: RecipeSelection;
}): ReactElement | null {
  const { applyEdit } = usePlanEditor();
  const today = useToday();
  const { recipe, planEntry, servings, strategyName: strategy } = selection;
  if (!planEntry || planEntry.cookedAt !== null) return null;

  function updatePlanEntry(group: PlanGroup): void {
    const substitutions = recipe.requiresEntitlement ? undefined : listSubstitutions(recipe);
    applyEdit(
      () => [buildUpdateMutation(group, { servings, strategy, substitutions })],
      `Plan updated: ${STRATEGY_LABELS[strategy]}, ${formatCount(servings, 'serving')}`,
    );
  }

  const { date } = planEntry;
  const hasChanges =
    servings !== planEntry.servings ||
    strategy !== planEntry.strategy ||
    recipe !== applySubstitutions(recipe, planEntry.substitutions);
  return (
    <Banner
      tone="neutral"
      icon={CalendarCheck}
      message={
        date === null ? 'In your plan, no night yet' : `Planned for ${formatDateName(date, today)}`
      }
      action={
        hasChanges ? { label: 'Update plan', onPress: () => updatePlanEntry(planEntry) } : undefined
      }
      style={{ minHeight: MIN_TARGET_SIZE }}
    />
  );
}
