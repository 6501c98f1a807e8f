import {
  addCalendarDays,
  DAYS_PER_WEEK,
  type CalendarDate,
} from '@weeknight/core/time/calendar-date.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { WeekSwitcher } from '../plan/week-switcher.tsx';
import { AccountButton } from '../shell/account-button.tsx';
import type { DateSelection } from './use-selected-date.ts';

function getWeekTitle(weekDates: CalendarDate[], today: CalendarDate): string {
  if (weekDates.includes(today)) return 'This Week';
  if (weekDates.includes(addCalendarDays(today, DAYS_PER_WEEK))) return 'Next Week';
  if (weekDates.includes(addCalendarDays(today, -DAYS_PER_WEEK))) return 'Last Week';
  return formatCalendarDate(weekDates[0] ?? today, 'month');
}

interface HomeHeaderProps {
  selection: DateSelection;
  today: CalendarDate;
}

export function HomeHeader({ selection, today }: HomeHeaderProps): ReactElement {
  const { weekDates, selectDate, changeWeek } = selection;
  return (
    <View>
      <View style={styles.navigation}>
        <WeekSwitcher dates={weekDates} onChangeWeek={changeWeek} />
        {!weekDates.includes(today) && (
          <Button
            label="Today"
            variant="text"
            size="small"
            style={styles.todayButton}
            onPress={() => selectDate(today)}
          />
        )}
      </View>
      <LargeTitle
        title={getWeekTitle(weekDates, today)}
        trailing={<AccountButton />}
        style={styles.title}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  navigation: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  todayButton: { marginRight: -SPACING.md, marginVertical: -SPACING.xs },
  title: { paddingTop: 0 },
});
