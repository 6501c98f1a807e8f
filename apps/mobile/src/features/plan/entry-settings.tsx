import { listDoubleBatches } from '@weeknight/core/plan/cook-double.ts';
import { listLeftovers } from '@weeknight/core/plan/leftovers.ts';
import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import {
  MAX_SERVINGS,
  MIN_SERVINGS,
  STRATEGY_LABELS,
  STRATEGY_NAMES,
  type CatalogRecipe,
} from '@weeknight/core/recipes/recipe.ts';
import { getStrategySummary } from '@weeknight/core/recipes/scale-strategy.ts';
import { formatList } from '@weeknight/core/text/format-text.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ControlRow } from '../../ui/control-row.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { RecipeMeta } from '../../ui/recipes/recipe-meta.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { Stepper } from '../../ui/stepper.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { CookDoubleRows } from './cook-double-rows.tsx';
import { formatDateName } from './format-plan-date.ts';
import { usePlanEditor } from './use-plan-editor.ts';
import type { Plan } from './use-plan.ts';

const STRATEGY_OPTIONS = STRATEGY_NAMES.map((value) => ({ value, label: STRATEGY_LABELS[value] }));

interface EntrySettingsProps {
  plan: Plan;
  group: PlanGroup;
  recipe: CatalogRecipe;
  submitSheet: (applyAction: () => void) => void;
}

/** How the recipe is cooked: strategy, servings and "Cook double". */
export function EntrySettings({
  plan,
  group,
  recipe,
  submitSheet,
}: EntrySettingsProps): ReactElement {
  const { groups, today } = plan;
  const { updateGroup } = usePlanEditor();
  const batches = listDoubleBatches(groups, group, today);
  const leftoversDateNames = listLeftovers(groups, group).flatMap(({ date }) =>
    date === null ? [] : formatDateName(date, today),
  );

  return (
    <ListGroup
      footnote={
        leftoversDateNames.length > 0
          ? `Includes the leftovers for ${formatList(leftoversDateNames)}.`
          : undefined
      }
    >
      <View style={styles.strategy}>
        <SegmentedControl
          label="Cooking strategy"
          options={STRATEGY_OPTIONS}
          value={group.strategy}
          onChange={(strategy) => updateGroup(group, { strategy })}
        />
        <View style={styles.meta}>
          <RecipeMeta strategy={getStrategySummary(recipe, group.strategy, group.servings)} />
        </View>
      </View>
      <ControlRow title="Servings">
        <Stepper
          label="servings"
          value={group.servings}
          min={MIN_SERVINGS}
          max={MAX_SERVINGS}
          onChange={(servings) => updateGroup(group, { servings })}
        />
      </ControlRow>
      {batches.length > 0 && (
        <CookDoubleRows plan={plan} group={group} batches={batches} submitSheet={submitSheet} />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  strategy: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  meta: { alignItems: 'center' },
});
