import { STRATEGY_LABELS } from '@weeknight/core/recipes/recipe.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useToday } from '../../hooks/use-today.ts';
import { useClient } from '../../hooks/use-client.ts';
import { Banner } from '../../ui/banner.tsx';
import { MIN_TARGET_SIZE } from '../../ui/theme/tokens.ts';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';
import { formatNightName } from '../plan/planned-night.ts';
import type { RecipeSelection } from './use-recipe-selection.ts';

/** Shows the date of the plan entry, and offers to save changed servings or strategy to it. */
export function PlanEntryBanner({
  selection,
}: {
  selection: RecipeSelection;
}): ReactElement | null {
  const client = useClient();
  const showToast = useShowToast();
  const today = useToday();
  const { planEntry, servings, strategyName: strategy } = selection;
  if (!planEntry) return null;

  function updatePlanEntry(id: string): void {
    client.applyMutations([{ type: 'updatePlanEntry', id, changes: { servings, strategy } }]);
    showToast({
      message: `Plan updated: ${STRATEGY_LABELS[strategy]}, ${formatCount(servings, 'serving')}`,
    });
  }

  const hasChanges = servings !== planEntry.servings || strategy !== planEntry.strategy;
  return (
    <Banner
      tone="neutral"
      icon={CalendarCheck}
      message={`Planned for ${formatNightName(planEntry.date, today)}`}
      action={
        hasChanges
          ? { label: 'Update plan', onPress: () => updatePlanEntry(planEntry.id) }
          : undefined
      }
      style={{ minHeight: MIN_TARGET_SIZE }}
    />
  );
}
