import { isUpcoming } from '@weeknight/core/plan/plan-groups.ts';
import { listDateGroups } from '@weeknight/core/plan/plan-queries.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { formatDateRange } from '@weeknight/core/time/format-date.ts';
import { router } from 'expo-router';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-provider.tsx';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { getEntryAppearance } from '../plan/entry-appearance.ts';
import { EntryThumbnail } from '../plan/entry-thumbnail.tsx';
import type { Plan } from '../plan/use-plan.ts';

interface AcceptedStepProps {
  plan: Plan;
  weekDates: CalendarDate[];
}

export function AcceptedStep({ plan, weekDates }: AcceptedStepProps): ReactElement {
  const { generateId } = useServices();
  const groups = weekDates
    .flatMap((date) => listDateGroups(plan, date))
    .filter((group) => group.kind === 'recipe' && isUpcoming(group, plan.today));

  function showWeekOnHome(): void {
    const date = groups[0]?.date ?? plan.today;
    router.dismissTo({ pathname: '/', params: { date, requestId: generateId() } });
  }

  function openGroceries(): void {
    showWeekOnHome();
    router.navigate('/groceries');
  }

  return (
    <Screen
      footer={
        <>
          <Button label="See the grocery list" icon={ShoppingBasket} onPress={openGroceries} />
          <Button label="Done" variant="text" onPress={showWeekOnHome} />
        </>
      }
    >
      <EmptyState
        title="Your week is set"
        message={`${formatCount(groups.length, 'dinner')} planned for ${formatDateRange(weekDates)}, and the grocery list is written.`}
        illustration={
          <View style={styles.dishes}>
            {groups.map((group) => (
              <EntryThumbnail
                key={group.id}
                appearance={getEntryAppearance(plan, group)}
                size={80}
              />
            ))}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  dishes: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
