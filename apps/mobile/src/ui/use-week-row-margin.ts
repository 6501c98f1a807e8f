import { DAYS_PER_WEEK } from '@weeknight/core/time/calendar-date.ts';
import { useWindowDimensions } from 'react-native';
import { MIN_TARGET_SIZE, SPACING } from './theme/tokens.ts';

/** Returns `margin`, or the smaller horizontal margin that a row of seven full-size targets needs. */
export function useWeekRowMargin(margin: number): number {
  const contentWidth = useWindowDimensions().width - 2 * SPACING.screen;
  return Math.min(margin, (contentWidth - DAYS_PER_WEEK * MIN_TARGET_SIZE) / 2);
}
