import { listDateGroups } from '@weeknight/core/plan/plan-queries.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { Icon } from '../../ui/icon.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { Text } from '../../ui/text.tsx';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme/tokens.ts';
import { useIsShortWindow } from '../../ui/use-is-short-window.ts';
import { formatDateName } from '../plan/format-plan-date.ts';
import type { Plan } from '../plan/use-plan.ts';
import { EntryRow, LEADING_WIDTH } from './entry-row.tsx';
import { PlanWeekButton } from './plan-week-button.tsx';
import type { DateSelection } from './use-selected-date.ts';

interface WeekListProps {
  plan: Plan;
  selection: DateSelection;
}

/** The week's dates other than the selected one, one line for each entry. */
export function WeekList({
  plan,
  selection: { selectedDate, weekDates, pageIndex },
}: WeekListProps): ReactElement | null {
  const hasLargeText = useHasLargeText();
  const isDense = useIsShortWindow() && !hasLargeText;
  const isPastWeek = pageIndex < 0;
  const dates = weekDates.filter(
    (date) => date !== selectedDate && (!isPastWeek || plan.groupsByDate.has(date)),
  );
  if (dates.length === 0) return null;

  return (
    <View style={!isDense && styles.section}>
      <SectionHeader
        size={isDense ? 'small' : 'large'}
        style={isDense && styles.denseHeader}
        title={isPastWeek ? 'Also that week' : 'Coming up'}
        trailing={
          !isPastWeek && (
            <PlanWeekButton
              weekDates={weekDates}
              variant={isDense ? 'text' : 'subtle'}
              size="small"
              icon={CalendarCheck}
            />
          )
        }
      />
      <ListGroup>
        {dates.map((date) => (
          <DateRows key={date} plan={plan} date={date} />
        ))}
      </ListGroup>
    </View>
  );
}

function DateRows({ plan, date }: { plan: Plan; date: CalendarDate }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const groups = listDateGroups(plan, date);
  const weekday = formatCalendarDate(date, 'shortWeekday');
  const renderLabel = (label: string): ReactElement => (
    <Text
      variant="eyebrow"
      color={date === plan.today ? 'accent' : 'textSecondary'}
      style={{ width: LEADING_WIDTH * fontScale }}
    >
      {label}
    </Text>
  );

  if (groups.length === 0) {
    return (
      <Pressable
        aria-label={`Add a dinner for ${formatDateName(date, plan.today)}`}
        style={styles.emptyRow}
        onPress={() => router.push(`/plan/choose?date=${date}`)}
      >
        {renderLabel(weekday)}
        <Text color="textSecondary" style={styles.emptyLabel}>
          Add a dinner
        </Text>
        <Icon icon={Plus} color="accent" />
      </Pressable>
    );
  }
  return (
    <View>
      {groups.map((group, index) => (
        <EntryRow
          key={group.id}
          plan={plan}
          group={group}
          leading={renderLabel(index === 0 ? weekday : '')}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  // The button's touch target provides the spacing.
  denseHeader: {
    alignContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    marginTop: -SPACING.sm,
    marginRight: -SPACING.md,
    rowGap: 0,
  },
  emptyRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  emptyLabel: { flex: 1 },
});
