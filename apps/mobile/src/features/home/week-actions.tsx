import { listUpcomingDates } from '@weeknight/core/plan/upcoming-dates.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useUncheckedItemCount } from '../grocery/use-unchecked-item-count.ts';
import type { Plan } from '../plan/use-plan.ts';

interface WeekActionsProps {
  plan: Plan;
  weekDates: CalendarDate[];
}

export function WeekActions({
  plan: { entriesByDate, today },
  weekDates,
}: WeekActionsProps): ReactElement {
  const uncheckedItemCount = useUncheckedItemCount();
  const [weekStart = today] = weekDates;
  const hasUpcomingRecipe = listUpcomingDates(weekStart, today).some(
    (date) => entriesByDate.get(date)?.kind === 'recipe',
  );
  const hasOpenNight = weekDates.some((date) => date >= today && !entriesByDate.has(date));

  return (
    <ListGroup>
      <ListRow
        icon={ShoppingBasket}
        title="Grocery list"
        value={uncheckedItemCount > 0 ? `${uncheckedItemCount} to buy` : undefined}
        onPress={() => router.navigate('/groceries')}
      />
      {hasUpcomingRecipe && (
        <ListRow
          icon={ListPlus}
          title="Add this week to the list"
          onPress={() => router.push(`/grocery-review?weekStart=${weekStart}`)}
        />
      )}
      {hasOpenNight && (
        <ListRow
          icon={Copy}
          title="Copy a past week"
          onPress={() => router.push(`/plan/copy?date=${weekStart}`)}
        />
      )}
    </ListGroup>
  );
}
