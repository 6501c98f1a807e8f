import { parseCalendarDate, type CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useClient } from '../../hooks/use-client.ts';
import { playSelectionHaptic } from '../../ui/haptics.ts';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { createThemedStyles } from '../../ui/theme/create-themed-styles.ts';
import { MIN_TARGET_SIZE, RADII } from '../../ui/theme/tokens.ts';
import { toggleItem } from '../../ui/toggle-item.ts';
import { useWeekRowMargin } from '../../ui/use-week-row-margin.ts';
import type { WeekContext } from '../recipe-picker/use-week-context.ts';

/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.1;
const COLUMN_PADDING = 2;

/** Edits the household's cooking weekdays, which apply to every week. */
export function WeekdayPicker({
  context: { weekDates, cookingWeekdays },
}: {
  context: WeekContext;
}): ReactElement {
  const styles = useStyles();
  const client = useClient();
  const marginHorizontal = useWeekRowMargin(-COLUMN_PADDING);

  function toggleWeekday(weekday: number): void {
    playSelectionHaptic();
    client.applyMutations([
      { type: 'setCookingWeekdays', cookingWeekdays: toggleItem(cookingWeekdays, weekday) },
    ]);
  }

  function renderWeekday(date: CalendarDate): ReactElement {
    const weekday = parseCalendarDate(date).getDay();
    const isSelected = cookingWeekdays.includes(weekday);
    return (
      <Pressable
        key={date}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={`Cook on ${formatCalendarDate(date, 'weekday')}s`}
        style={styles.target}
        onPress={() => toggleWeekday(weekday)}
      >
        <View style={[styles.pill, isSelected && styles.selectedPill]}>
          <Text
            variant="captionStrong"
            color={isSelected ? 'accent' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatCalendarDate(date, 'shortWeekday')}
          </Text>
        </View>
      </Pressable>
    );
  }

  return (
    <View>
      <Text role="heading" variant="eyebrow" color="textSecondary">
        Nights we cook
      </Text>
      <View style={[styles.row, { marginHorizontal }]}>{weekDates.map(renderWeekday)}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  target: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: COLUMN_PADDING,
  },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 32,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedPill: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
}));
