import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { PinnedContent, useHasLargeText } from '../../ui/font-scale.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useIsShortWindow } from '../../ui/use-is-short-window.ts';
import { WeekSwitcher } from '../plan/week-switcher.tsx';
import { AccountButton } from '../../components/account-button.tsx';
import type { DateSelection } from './use-selected-date.ts';

function getWeekTitle({ pageIndex, weekDates, selectedDate }: DateSelection): string {
  if (pageIndex === 0) return 'This Week';
  if (pageIndex === 1) return 'Next Week';
  if (pageIndex === -1) return 'Last Week';
  // The middle date is in the month that holds most of the week.
  return formatCalendarDate(weekDates[3] ?? selectedDate, 'month');
}

/** In a short window, the title is between the arrows and "Today" replaces the avatars. */
export function HomeHeader({ selection }: { selection: DateSelection }): ReactElement {
  const { weekDates, pageIndex, selectToday, changeWeek } = selection;
  const hasLargeText = useHasLargeText();
  const isShort = useIsShortWindow();
  const title = getWeekTitle(selection);
  const todayButton = pageIndex !== 0 && (
    <Button
      label="Today"
      variant="text"
      size="small"
      style={styles.todayButton}
      onPress={selectToday}
    />
  );

  if (isShort) {
    return (
      <View style={[styles.row, styles.singleRow]}>
        <PinnedContent>
          <WeekSwitcher dates={weekDates} title={title} onChangeWeek={changeWeek} />
          {todayButton || <AccountButton />}
        </PinnedContent>
      </View>
    );
  }
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.navigation}>
          <PinnedContent>
            <WeekSwitcher dates={weekDates} onChangeWeek={changeWeek} />
            {todayButton}
          </PinnedContent>
        </View>
        {hasLargeText && <AccountButton />}
      </View>
      <LargeTitle
        title={title}
        trailing={!hasLargeText && <AccountButton />}
        style={styles.title}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  singleRow: { minHeight: 52 },
  navigation: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  todayButton: { marginVertical: -SPACING.xs, paddingHorizontal: SPACING.xs },
  title: { paddingTop: 0 },
});
