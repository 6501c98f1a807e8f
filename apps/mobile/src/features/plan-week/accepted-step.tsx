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
import { NightThumbnail } from '../plan/night-thumbnail.tsx';
import { getPlannedNight } from '../plan/planned-night.ts';
import type { Plan } from '../plan/use-plan.ts';

interface AcceptedStepProps {
  plan: Plan;
  weekDates: CalendarDate[];
}

/** Reads the live plan, so a night that the server rejects is shown as it really is. */
export function AcceptedStep({ plan, weekDates }: AcceptedStepProps): ReactElement {
  const { generateId } = useServices();
  const nights = weekDates
    .map((date) => getPlannedNight(plan, date))
    .filter(({ date, recipe }) => recipe && date >= plan.today);

  function showWeekOnHome(): void {
    router.dismissTo({ pathname: '/', params: { date: nights[0]?.date, requestId: generateId() } });
  }

  function openGroceryReview(): void {
    showWeekOnHome();
    router.push(`/grocery-review?weekStart=${weekDates[0]}`);
  }

  return (
    <Screen
      footer={
        <>
          <Button
            label="Add this week to the list"
            icon={ShoppingBasket}
            onPress={openGroceryReview}
          />
          <Button label="Not now" variant="text" onPress={showWeekOnHome} />
        </>
      }
    >
      <EmptyState
        title="Your week is set"
        message={`${formatCount(nights.length, 'dinner')} planned for ${formatDateRange(weekDates)}. Next, turn the plan into one grocery list.`}
        illustration={
          <View style={styles.dishes}>
            {nights.map((night) => (
              <NightThumbnail key={night.date} night={night} size={80} />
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
