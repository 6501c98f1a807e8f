import {
  buildRemoveMutations,
  buildSourceLockMutations,
  buildUpdateMutation,
  listDependentLeftovers,
} from '@weeknight/core/plan/plan-edits.ts';
import { isUpcoming, type PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { openPaywall } from '../../navigation/open-paywall.ts';
import { Banner } from '../../ui/banner.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { AdaptedBanner } from './adaptation-banners.tsx';
import { buildEntryHref } from './build-entry-href.ts';
import { EntryActions } from './entry-actions.tsx';
import { getEntryAppearance } from './entry-appearance.ts';
import { EntrySettings } from './entry-settings.tsx';
import { EntrySwitches } from './entry-switches.tsx';
import { EntryWarning } from './entry-warning.tsx';
import { ExcludedFoods } from './excluded-foods.tsx';
import { UNDATED_LABEL } from './format-plan-date.ts';
import { LeftoversSources, listLeftoversRecipes } from './leftovers-sources.tsx';
import { RemovedEntrySheet } from './removed-entry-sheet.tsx';
import { usePlanEditor } from './use-plan-editor.ts';
import { usePlanSheet } from './use-plan-sheet.ts';

export function EntrySheet(): ReactElement {
  const { plan, group, submitSheet } = usePlanSheet();
  const { applyEdit, updateGroup } = usePlanEditor();
  if (!group) return <RemovedEntrySheet />;

  const { title, recipe } = getEntryAppearance(plan, group);

  function removeGroup(removedGroup: PlanGroup): void {
    const hasLeftovers = listDependentLeftovers(plan.groups, [removedGroup]).length > 0;
    applyEdit(
      ({ groups }) => buildRemoveMutations(groups, [removedGroup]),
      `Removed ${title}${hasLeftovers ? ' and its leftovers' : ''}`,
    );
  }

  function nameLeftovers(leftovers: PlanGroup, recipeId: string | null): void {
    applyEdit(({ groups }) => [
      buildUpdateMutation(leftovers, { recipeId }),
      ...buildSourceLockMutations(groups, { ...leftovers, recipeId }),
    ]);
  }

  return (
    <Sheet
      title={title}
      subtitle={group.date === null ? UNDATED_LABEL : formatCalendarDate(group.date, 'full')}
    >
      {recipe?.requiresEntitlement && isUpcoming(group, plan.today) && (
        <Banner
          icon={Lock}
          message="This dinner needs Weeknight Plus, so it isn’t on your grocery list."
          action={{ label: 'Unlock', onPress: () => openPaywall() }}
        />
      )}
      <EntryWarning plan={plan} group={group} />
      {recipe && isUpcoming(group, plan.today) && (
        <AdaptedBanner
          recipe={recipe}
          action={{
            label: 'Use original',
            onPress: () => updateGroup(group, { substitutions: [] }),
          }}
        />
      )}
      <EntryActions group={group} onRemove={() => submitSheet(() => removeGroup(group))} />
      {recipe && (
        <>
          {!recipe.requiresEntitlement && (
            <EntrySettings plan={plan} group={group} recipe={recipe} submitSheet={submitSheet} />
          )}
          <EntrySwitches group={group} recipe={recipe} today={plan.today} />
          <ExcludedFoods group={group} recipe={recipe} today={plan.today} />
        </>
      )}
      {group.kind === 'leftovers' && group.date !== null && (
        <LeftoversSources
          recipes={listLeftoversRecipes(plan, group.date)}
          selectedRecipeId={group.recipeId}
          onSelect={(recipeId) => nameLeftovers(group, recipeId)}
        />
      )}
      {group.kind === 'text' && (
        <ListGroup>
          <ListRow
            icon={Pencil}
            title="Rename"
            onPress={() => router.replace(buildEntryHref('text', group))}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
