import type { PlanEntry } from '@weeknight/core/plan/plan-entry.ts';
import {
  MAX_SERVINGS,
  MIN_SERVINGS,
  STRATEGY_LABELS,
  STRATEGY_NAMES,
  type CatalogRecipe,
} from '@weeknight/core/recipes/recipe.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClient } from '../../hooks/use-client.ts';
import { ControlRow } from '../../ui/control-row.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { RecipeMeta } from '../../ui/recipes/recipe-meta.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { Stepper } from '../../ui/stepper.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';

const STRATEGY_OPTIONS = STRATEGY_NAMES.map((value) => ({ value, label: STRATEGY_LABELS[value] }));

interface EntrySettingsProps {
  entry: PlanEntry;
  recipe: CatalogRecipe;
}

export function EntrySettings({ entry, recipe }: EntrySettingsProps): ReactElement {
  const client = useClient();

  function updateEntry(changes: Mutation<'updatePlanEntry'>['changes']): void {
    client.applyMutations([{ type: 'updatePlanEntry', id: entry.id, changes }]);
  }

  return (
    <ListGroup>
      <View style={styles.strategy}>
        <SegmentedControl
          label="Cooking strategy"
          options={STRATEGY_OPTIONS}
          value={entry.strategy}
          onChange={(strategy) => updateEntry({ strategy })}
        />
        <View style={styles.meta}>
          <RecipeMeta strategy={recipe.strategies[entry.strategy]} />
        </View>
      </View>
      <ControlRow title="Servings">
        <Stepper
          label="servings"
          value={entry.servings}
          min={MIN_SERVINGS}
          max={MAX_SERVINGS}
          onChange={(servings) => updateEntry({ servings })}
        />
      </ControlRow>
      <SwitchRow
        title="Lock this night"
        subtitle="Plan my week won’t replace it."
        value={entry.locked}
        onChange={(locked) => updateEntry({ locked })}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  strategy: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  meta: { alignItems: 'center' },
});
