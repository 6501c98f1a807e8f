import { buildGroupCookedMutation } from '@weeknight/core/plan/mark-cooked.ts';
import { isUpcoming, type PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import type { ReactElement } from 'react';
import { ListGroup } from '../../ui/list-group.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { usePlanEditor } from './use-plan-editor.ts';

interface EntrySwitchesProps {
  group: PlanGroup;
  recipe: CatalogRecipe;
  today: CalendarDate;
}

export function EntrySwitches({ group, recipe, today }: EntrySwitchesProps): ReactElement {
  const { applyEdit, updateGroup } = usePlanEditor();

  function setCooked(isCooked: boolean): void {
    if (isCooked) applyEdit((context) => [buildGroupCookedMutation(context, group, recipe.title)]);
    else updateGroup(group, { cookedAt: null });
  }

  const isCooked = group.cookedAt !== null;
  const isDue = group.date !== null && group.date <= today;
  return (
    <ListGroup>
      {(isDue || isCooked) && <SwitchRow title="Cooked" value={isCooked} onChange={setCooked} />}
      {isUpcoming(group, today) && !recipe.requiresEntitlement && (
        <SwitchRow
          title="Needs shopping"
          subtitle={group.isListed ? 'It’s on the grocery list.' : 'It adds nothing to the list.'}
          value={group.isListed}
          onChange={(isListed) => updateGroup(group, { isListed })}
        />
      )}
      {isUpcoming(group, today) && group.date !== null && (
        <SwitchRow
          title="Lock this dinner"
          subtitle="Plan my week won’t replace it."
          value={group.locked}
          onChange={(locked) => updateGroup(group, { locked })}
        />
      )}
    </ListGroup>
  );
}
