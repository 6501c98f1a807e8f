import {
  addCalendarDays,
  DAYS_PER_WEEK,
  listWeekDates,
  parseCalendarDate,
  type CalendarDate,
} from '@weeknight/core/time/calendar-date.ts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckCircle } from '../../ui/check-circle.tsx';
import { playSelectionHaptic } from '../../ui/haptics.ts';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { getDateAppearance } from './entry-appearance.ts';
import { EntryThumbnail } from './entry-thumbnail.tsx';
import { formatDateLabel } from './format-plan-date.ts';
import type { Plan } from './use-plan.ts';
import { WeekSwitcher } from './week-switcher.tsx';

interface PlanDatePickerProps {
  plan: Plan;
  selectedDate: CalendarDate | null;
  onSelectDate: (date: CalendarDate) => void;
}

/** Shows what each date holds, in pages of seven dates. The first page starts today. */
export function PlanDatePicker({
  plan,
  selectedDate,
  onSelectDate,
}: PlanDatePickerProps): ReactElement {
  const { today } = plan;
  const [visibleDate, setVisibleDate] = useState(
    selectedDate !== null && selectedDate > today ? selectedDate : today,
  );
  const dates = listWeekDates(visibleDate, parseCalendarDate(today).getDay());

  function renderDate(date: CalendarDate): ReactElement {
    const appearance = getDateAppearance(plan, date);
    return (
      <ListRow
        key={date}
        role="radio"
        aria-checked={date === selectedDate}
        title={formatDateLabel(date, today)}
        subtitle={appearance.title}
        leading={<EntryThumbnail appearance={appearance} size={40} isRound />}
        trailing={<CheckCircle isChecked={date === selectedDate} />}
        onPress={() => {
          playSelectionHaptic();
          onSelectDate(date);
        }}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label="Night" style={styles.picker}>
      <WeekSwitcher
        dates={dates}
        hasPreviousWeek={!dates.includes(today)}
        onChangeWeek={(weekOffset) =>
          setVisibleDate(addCalendarDays(visibleDate, weekOffset * DAYS_PER_WEEK))
        }
      />
      <ListGroup>{dates.map(renderDate)}</ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: SPACING.sm } });
