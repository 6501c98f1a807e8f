import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useUncheckedItemCount } from '../grocery/use-unchecked-item-count.ts';
import type { Plan } from '../plan/use-plan.ts';
import type { DateSelection } from './use-selected-date.ts';

interface WeekActionsProps {
  plan: Plan;
  selection: DateSelection;
}

export function WeekActions({ plan, selection: { weekDates } }: WeekActionsProps): ReactElement {
  const { groupsByDate, today } = plan;
  const uncheckedItemCount = useUncheckedItemCount();
  const hasEmptyDate = weekDates.some((date) => date >= today && !groupsByDate.has(date));

  return (
    <ListGroup>
      <ListRow
        icon={ShoppingBasket}
        title="Grocery list"
        subtitle={uncheckedItemCount > 0 ? `${uncheckedItemCount} to buy` : undefined}
        onPress={() => router.navigate('/groceries')}
      />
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
