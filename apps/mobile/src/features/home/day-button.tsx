import { listDateGroups } from '@weeknight/core/plan/plan-queries.ts';
import { DAYS_PER_WEEK, type CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { createThemedStyles } from '../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING, type ColorName } from '../../ui/theme/tokens.ts';
import { useIsShortWindow } from '../../ui/use-is-short-window.ts';
import { getDateAppearance } from '../plan/entry-appearance.ts';
import { EntryThumbnail } from '../plan/entry-thumbnail.tsx';
import type { Plan } from '../plan/use-plan.ts';

const MAX_THUMBNAIL_SIZE = 42;
/** Seven columns leave no room for larger text. The card and the list repeat the days at full size. */
const MAX_FONT_SCALE = 1.2;

interface DayButtonProps {
  plan: Plan;
  date: CalendarDate;
  isSelected: boolean;
  canAdd: boolean;
  onPress: () => void;
}

export function DayButton({
  plan,
  date,
  isSelected,
  canAdd,
  onPress,
}: DayButtonProps): ReactElement {
  const styles = useStyles();
  const isShort = useIsShortWindow();
  const appearance = getDateAppearance(plan, date);
  const groupCount = listDateGroups(plan, date).length;
  const columnWidth = (useWindowDimensions().width - 2 * SPACING.lg) / DAYS_PER_WEEK;
  const thumbnailSize = Math.min(MAX_THUMBNAIL_SIZE, Math.floor(columnWidth) - 2 * SPACING.xs);

  function getTextColor(defaultColor: ColorName): ColorName {
    if (isSelected) return 'background';
    return date === plan.today ? 'accent' : defaultColor;
  }

  return (
    <Pressable
      aria-label={`${formatCalendarDate(date, 'full')}: ${appearance.title}`}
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
          {formatCalendarDate(date, 'shortWeekday')}
        </Text>
        {!isShort && (
          <Text
            variant="bodyStrong"
            color={getTextColor('textPrimary')}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.day}
          >
            {formatCalendarDate(date, 'day')}
          </Text>
        )}
        {groupCount > 0 || canAdd ? (
          <EntryThumbnail appearance={appearance} size={thumbnailSize} isRound />
        ) : (
          <View
            style={[
              styles.outline,
              isSelected && styles.selectedOutline,
              { width: thumbnailSize, height: thumbnailSize },
            ]}
          />
        )}
        {groupCount > 1 && (
          <View style={styles.count}>
            <Text variant="captionStrong" maxFontSizeMultiplier={1}>
              {groupCount}
            </Text>
          </View>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { flex: 1, alignItems: 'center' },
  pill: {
    alignItems: 'center',
    padding: SPACING.xs,
    paddingTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
  selectedPill: { backgroundColor: colors.textPrimary },
  day: { marginBottom: 2 },
  outline: {
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    opacity: 0.5,
  },
  selectedOutline: { borderColor: colors.background, opacity: 0.8 },
  count: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    minWidth: 18,
    alignItems: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
