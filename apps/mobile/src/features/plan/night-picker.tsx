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
import { NightThumbnail } from './night-thumbnail.tsx';
import { formatNightLabel, getNightTitle, getPlannedNight } from './planned-night.ts';
import type { Plan } from './use-plan.ts';
import { WeekSwitcher } from './week-switcher.tsx';

interface NightPickerProps {
  plan: Plan;
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

/** Shows what each night holds, in pages of seven nights. The first page starts today. */
export function NightPicker({ plan, selectedDate, onSelectDate }: NightPickerProps): ReactElement {
  const { today } = plan;
  const [visibleDate, setVisibleDate] = useState(selectedDate < today ? today : selectedDate);
  const dates = listWeekDates(visibleDate, parseCalendarDate(today).getDay());
  const nights = dates.map((date) => getPlannedNight(plan, date));

  return (
    <View role="radiogroup" aria-label="Night" style={styles.picker}>
      <WeekSwitcher
        dates={dates}
        hasPreviousWeek={!dates.includes(today)}
        onChangeWeek={(weekOffset) =>
          setVisibleDate(addCalendarDays(visibleDate, weekOffset * DAYS_PER_WEEK))
        }
      />
      <ListGroup>
        {nights.map((night) => (
          <ListRow
            key={night.date}
            role="radio"
            aria-checked={night.date === selectedDate}
            title={formatNightLabel(night.date, today)}
            subtitle={getNightTitle(night)}
            leading={<NightThumbnail night={night} size={40} isRound />}
            trailing={<CheckCircle isChecked={night.date === selectedDate} />}
            onPress={() => {
              playSelectionHaptic();
              onSelectDate(night.date);
            }}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: SPACING.sm } });
