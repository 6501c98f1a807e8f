import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { formatList } from '@weeknight/core/text/format-text.ts';
import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement, ReactNode } from 'react';
import { useClient, useClientState } from '../../../hooks/use-client.ts';
import { useRecipe } from '../../../hooks/use-recipes.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { ListGroup } from '../../../ui/list-group.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { navigateBack } from '../../../ui/navigate-back.ts';
import { Sheet } from '../../../ui/sheet.tsx';
import { SwitchRow } from '../../../ui/switch-row.tsx';
import { useGroceryList } from '../use-grocery-list.ts';
import { useGroupRow } from './use-group-row.tsx';
import { useUpcomingGroups } from './use-upcoming-groups.ts';

export function ListedEntriesSheet(): ReactElement {
  const { listedGroups, unavailableGroups } = useGroceryList();
  const otherGroups = useUpcomingGroups().filter(
    ({ id }) => !unavailableGroups.some((group) => group.id === id),
  );
  return (
    <Sheet
      title="Shopping for"
      subtitle="The list follows your plan. Turn off a dinner that needs no shopping."
      footer={<Button label="Done" onPress={navigateBack} />}
    >
      {unavailableGroups.length > 0 && (
        <ListGroup title="Ingredients missing">
          {unavailableGroups.map((group) => (
            <UnavailableRow key={group.id} group={group} />
          ))}
        </ListGroup>
      )}
      {otherGroups.length > 0 && (
        <ListGroup>
          {otherGroups.map((group) => (
            <GroupSwitch key={group.id} group={group} />
          ))}
        </ListGroup>
      )}
      <ExcludedFoods groups={listedGroups} />
    </Sheet>
  );
}

function GroupSwitch({ group }: { group: PlanGroup }): ReactElement {
  const client = useClient();
  const rowProps = useGroupRow(group);
  return (
    <SwitchRow
      {...rowProps}
      value={group.isListed}
      onChange={(isListed) =>
        client.applyMutations([
          { type: 'updatePlanEntries', ids: group.ids, changes: { isListed } },
        ])
      }
    />
  );
}

function UnavailableRow({ group }: { group: PlanGroup }): ReactElement {
  const rowProps = useGroupRow(group);
  const recipe = useRecipe(group.recipeId ?? '');
  const hasCatalog = useClientState((state) => state.catalogStatus === 'ready');
  const absenceText = hasCatalog ? 'Its recipe was deleted.' : 'Its recipe hasn’t loaded yet.';
  return (
    <ListRow
      {...rowProps}
      subtitle={`${rowProps.subtitle}\n${recipe ? 'It needs a subscription.' : absenceText}`}
      onPress={() => router.replace({ pathname: '/plan/entry', params: { planEntryId: group.id } })}
    />
  );
}

/** Offers to restore the lines that were deleted for `groups`, after their Undo has gone. */
function ExcludedFoods({ groups }: { groups: PlanGroup[] }): ReactNode {
  const client = useClient();
  const exclusions = groups.flatMap(({ ids, excludedFoodKeys }) =>
    excludedFoodKeys.map((foodKey) => ({ ids, foodKey })),
  );
  if (exclusions.length === 0) return null;

  function restoreFoods(): void {
    client.applyMutations(
      exclusions.map((exclusion) => ({ type: 'setFoodExcluded', ...exclusion, isExcluded: false })),
    );
  }

  const foodKeys = [...new Set(exclusions.map(({ foodKey }) => foodKey))];
  return (
    <Banner
      tone="neutral"
      icon={Trash2}
      message={`Deleted from the list: ${formatList(foodKeys)}.`}
      action={{ label: 'Put back', onPress: restoreFoods }}
    />
  );
}
