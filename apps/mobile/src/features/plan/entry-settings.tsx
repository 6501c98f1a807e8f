import {
  buildCookDoubleMutations,
  findDoubleBatch,
  type DoubleBatch,
} from '@weeknight/core/plan/cook-double.ts';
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
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ControlRow } from '../../ui/control-row.tsx';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { RecipeMeta } from '../../ui/recipes/recipe-meta.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { Stepper } from '../../ui/stepper.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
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
  plan: { groups, today },
  group,
  recipe,
  submitSheet,
}: EntrySettingsProps): ReactElement {
  const { applyEdit, updateGroup } = usePlanEditor();
  const doubleBatch = findDoubleBatch(groups, group, today);
  const leftoversDateNames = listLeftovers(groups, group).flatMap(({ date }) =>
    date === null ? [] : formatDateName(date, today),
  );

  function renderCookDouble({ servings, leftoversDate }: DoubleBatch): ReactElement {
    const summary = `${servings} servings, with leftovers on ${formatDateName(leftoversDate, today)}`;
    const cookDouble = (): void =>
      void applyEdit((context) => buildCookDoubleMutations(context, group), summary);
    return (
      <ListRow
        title={servings === 2 * group.servings ? 'Cook double' : 'Cook extra'}
        subtitle={summary}
        trailing={<IconCircle icon={CopyPlus} size={36} />}
        onPress={() => submitSheet(cookDouble)}
      />
    );
  }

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
      {doubleBatch && renderCookDouble(doubleBatch)}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  strategy: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  meta: { alignItems: 'center' },
});
