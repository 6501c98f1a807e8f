import {
  findBetterSubstitutions,
  findGroupConflicts,
} from '@weeknight/core/plan/group-conflicts.ts';
import { buildUpdateMutation } from '@weeknight/core/plan/plan-edits.ts';
import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { findGroupRecipe } from '@weeknight/core/plan/plan-queries.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEaters } from '../../hooks/use-eaters.ts';
import { AdaptationOffer } from './adaptation-banners.tsx';
import { ConflictBanner } from './conflict-banner.tsx';
import { usePlanEditor } from './use-plan-editor.ts';
import type { Plan } from './use-plan.ts';

/** The conflicts of a planned entry, and the substitutions that would remove some. */
export function EntryWarning({
  plan,
  group,
}: {
  plan: Plan;
  group: PlanGroup;
}): ReactElement | null {
  const eaters = useEaters();
  const { applyEdit } = usePlanEditor();
  const conflicts = findGroupConflicts(plan, group, eaters);
  const recipe = findGroupRecipe(plan.recipesById, group);
  if (!recipe || conflicts.length === 0) return null;

  const substitutions = findBetterSubstitutions(plan, group, eaters);
  return (
    <View style={styles.banners}>
      <ConflictBanner conflicts={conflicts} />
      {substitutions && (
        <AdaptationOffer
          recipe={recipe}
          substitutions={substitutions}
          onAccept={() =>
            applyEdit(
              () => [buildUpdateMutation(group, { substitutions })],
              `Adapted ${recipe.title}`,
            )
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ banners: { gap: 6 } });
