import { listUpcomingDates } from '@weeknight/core/plan/upcoming-dates.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../ui/section-header.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { getPlannedNight } from '../plan/planned-night.ts';
import type { Plan } from '../plan/use-plan.ts';
import { NightRow } from './night-row.tsx';
import { PlanWeekButton } from './plan-week-button.tsx';
import type { DateSelection } from './use-selected-date.ts';

interface ComingUpProps {
  plan: Plan;
  selection: DateSelection;
}

/** The week's other dinners. For the current week, those of the seven nights from today. */
export function ComingUp({
  plan,
  selection: { selectedDate, weekDates },
}: ComingUpProps): ReactElement {
  const { today } = plan;
  const isPastWeek = weekDates.every((date) => date < today);
  const dates = isPastWeek ? weekDates : listUpcomingDates(weekDates[0] ?? today, today);
  const plannedDates = dates.filter(
    (date) => date !== selectedDate && plan.entriesByDate.has(date),
  );

  return (
    <View style={styles.section}>
      <SectionHeader
        title={isPastWeek ? 'Also that week' : 'Coming up'}
        trailing={
          !isPastWeek && (
            <PlanWeekButton
              date={selectedDate}
              variant="subtle"
              size="small"
              icon={CalendarCheck}
            />
          )
        }
      />
      {plannedDates.length === 0 && (
        <Text color="textSecondary">
          {isPastWeek ? 'No other dinners were planned.' : 'Tap + on any night to add a dinner.'}
        </Text>
      )}
      {plannedDates.map((date) => (
        <NightRow
          key={date}
          night={getPlannedNight(plan, date)}
          eyebrow={date === today ? 'Tonight' : formatCalendarDate(date, 'weekday')}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.md, paddingVertical: SPACING.sm } });
