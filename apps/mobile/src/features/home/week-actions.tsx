import { listDateGroups } from '@weeknight/core/plan/plan-queries.ts';
import { addCalendarDays } from '@weeknight/core/time/calendar-date.ts';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Copy from 'lucide-react-native/icons/copy';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useUncheckedItemCount } from '../grocery/use-unchecked-item-count.ts';
import { buildEntryHref } from '../plan/build-entry-href.ts';
import { getEntryAppearance } from '../plan/entry-appearance.ts';
import type { Plan } from '../plan/use-plan.ts';
import type { DateSelection } from './use-selected-date.ts';

interface WeekActionsProps {
  plan: Plan;
  selection: DateSelection;
}

export function WeekActions({
  plan,
  selection: { weekDates, pageIndex },
}: WeekActionsProps): ReactElement {
  const { groupsByDate, today } = plan;
  const uncheckedItemCount = useUncheckedItemCount();
  const hasEmptyDate = weekDates.some((date) => date >= today && !groupsByDate.has(date));
  const skippedGroup = listDateGroups(plan, addCalendarDays(today, -1)).find(
    (group) => group.cookedAt === null && getEntryAppearance(plan, group).recipe,
  );

  return (
    <ListGroup>
      <ListRow
        icon={ShoppingBasket}
        title="Grocery list"
        subtitle={uncheckedItemCount > 0 ? `${uncheckedItemCount} to buy` : undefined}
        onPress={() => router.navigate('/groceries')}
      />
      {pageIndex === 0 && skippedGroup && (
        <ListRow
          icon={CalendarClock}
          title="Skipped last night?"
          subtitle={`Move ${getEntryAppearance(plan, skippedGroup).title}`}
          onPress={() => router.push(buildEntryHref('move', skippedGroup))}
        />
      )}
      {hasEmptyDate && (
        <ListRow
          icon={Copy}
          title="Copy a past week"
          onPress={() => router.push(`/plan/copy?date=${weekDates[0]}`)}
        />
      )}
    </ListGroup>
  );
}
