import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { formatDateRange } from '@weeknight/core/time/format-date.ts';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/icon-button.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';

/** A larger title does not fit between the arrows at 320 points. */
const MAX_TITLE_FONT_SCALE = 1.1;

export type WeekOffset = -1 | 1;

interface WeekSwitcherProps {
  dates: CalendarDate[];
  /** A heading above the range. */
  title?: string;
  hasPreviousWeek?: boolean;
  onChangeWeek: (weekOffset: WeekOffset) => void;
}

/** The range of `dates` between two arrows. Negative margins cancel the buttons' padding. */
export function WeekSwitcher({
  dates,
  title,
  hasPreviousWeek = true,
  onChangeWeek,
}: WeekSwitcherProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label="Previous week"
        size={26}
        disabled={!hasPreviousWeek}
        onPress={() => onChangeWeek(-1)}
      />
      <View style={styles.range}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="heading"
            align="center"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </Text>
        )}
        <Text variant="eyebrow" color="textSecondary" align="center">
          {formatDateRange(dates)}
        </Text>
      </View>
      <IconButton icon={ChevronRight} label="Next week" size={26} onPress={() => onChangeWeek(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    marginHorizontal: -SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  range: { flexShrink: 1, minWidth: 88 },
});
