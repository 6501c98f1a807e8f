import { DAYS_PER_WEEK } from '@weeknight/core/time/calendar-date.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { createThemedStyles } from '../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING, type ColorName } from '../../ui/theme/tokens.ts';
import { NightThumbnail } from '../plan/night-thumbnail.tsx';
import { getNightTitle, type PlannedNight } from '../plan/planned-night.ts';

const MAX_THUMBNAIL_SIZE = 42;
/** Seven columns leave no room for larger text. The night's card repeats the date at full size. */
const MAX_FONT_SCALE = 1.2;

interface DayButtonProps {
  night: PlannedNight;
  isSelected: boolean;
  isToday: boolean;
  canAdd: boolean;
  onPress: () => void;
}

export function DayButton({
  night,
  isSelected,
  isToday,
  canAdd,
  onPress,
}: DayButtonProps): ReactElement {
  const styles = useStyles();
  const columnWidth = (useWindowDimensions().width - 2 * SPACING.lg) / DAYS_PER_WEEK;
  const thumbnailSize = Math.min(MAX_THUMBNAIL_SIZE, Math.floor(columnWidth) - 2 * SPACING.xs);

  function getTextColor(defaultColor: ColorName): ColorName {
    if (isSelected) return 'background';
    return isToday ? 'accent' : defaultColor;
  }

  return (
    <Pressable
      aria-label={`${formatCalendarDate(night.date, 'full')}: ${getNightTitle(night)}`}
      aria-selected={isSelected}
      style={styles.column}
      onPress={onPress}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Text
          variant="caption"
          color={getTextColor('textSecondary')}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatCalendarDate(night.date, 'shortWeekday')}
        </Text>
        <Text
          variant="bodyStrong"
          color={getTextColor('textPrimary')}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.day}
        >
          {formatCalendarDate(night.date, 'day')}
        </Text>
        <NightThumbnail night={night} size={thumbnailSize} isRound canAdd={canAdd} />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { flex: 1, alignItems: 'center' },
  pill: {
    alignItems: 'center',
    padding: SPACING.xs,
    paddingTop: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
  selectedPill: { backgroundColor: colors.textPrimary },
  day: { marginBottom: SPACING.xs },
}));
