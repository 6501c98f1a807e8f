import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useWeekRowMargin } from '../../ui/use-week-row-margin.ts';
import { useHasLoadedPlan, type Plan } from '../plan/use-plan.ts';
import { DayButton } from './day-button.tsx';
import type { DateSelection } from './use-selected-date.ts';

const ACTIVATION_DISTANCE = 16;
const PAGING_DISTANCE = 56;
/** The strip is fully transparent at this offset, from which the next week slides in. */
const FADE_DISTANCE = 160;

interface WeekStripProps {
  plan: Plan;
  selection: DateSelection;
}

/** The seven dates of the selected week. A horizontal swipe changes the week. */
export function WeekStrip({ plan, selection }: WeekStripProps): ReactElement {
  const { selectedDate, weekDates, selectDate, changeWeek } = selection;
  const hasLoadedPlan = useHasLoadedPlan();
  const marginHorizontal = useWeekRowMargin(-SPACING.xs);
  const offsetX = useSharedValue(0);
  const swipeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offsetX.get()) / FADE_DISTANCE),
    transform: [{ translateX: offsetX.get() }],
  }));
  const swipeGesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => offsetX.set(translationX),
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) > PAGING_DISTANCE) {
        const weekOffset = translationX < 0 ? 1 : -1;
        scheduleOnRN(changeWeek, weekOffset);
        offsetX.set(weekOffset * FADE_DISTANCE);
      }
      offsetX.set(withTiming(0, { duration: 220 }));
    },
  });

  const canAdd = (date: CalendarDate): boolean =>
    hasLoadedPlan && date >= plan.today && !plan.groupsByDate.has(date);

  return (
    <GestureDetector gesture={swipeGesture}>
      <Animated.View style={[styles.strip, { marginHorizontal }, swipeStyle]}>
        {weekDates.map((date) => (
          <DayButton
            key={date}
            plan={plan}
            date={date}
            isSelected={date === selectedDate}
            canAdd={canAdd(date)}
            onPress={() => {
              selectDate(date);
              if (canAdd(date)) router.push(`/plan/choose?date=${date}`);
            }}
          />
        ))}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
});
