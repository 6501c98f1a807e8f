import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import { formatCalendarDate, formatDateRange } from '@weeknight/core/time/format-date.ts';
import { router } from 'expo-router';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Chip } from '../../../ui/chip.tsx';
import { useGroceryListValue } from '../use-grocery-list.ts';
import { useUpcomingGroups } from './use-upcoming-groups.ts';

/** The least window width, at the default text size, at which the dates fit beside "Clear checked". */
const MIN_WIDTH_WITH_DATES = 370;

/** Example: "5 dinners, Jan 11 – 15". */
function describeGroups(groups: PlanGroup[], includesDates: boolean): string {
  const countText = groups.length === 0 ? 'No dinners' : formatCount(groups.length, 'dinner');
  const dates = [...new Set(groups.flatMap((group) => group.date ?? []))];
  if (!dates[0] || !includesDates) return countText;
  return `${countText}, ${dates.length > 1 ? formatDateRange(dates) : formatCalendarDate(dates[0], 'monthAndDay')}`;
}

export function ListedEntriesChip(): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= MIN_WIDTH_WITH_DATES;
  const label = useGroceryListValue(({ listedGroups }) => describeGroups(listedGroups, isWide));
  const fullLabel = useGroceryListValue(({ listedGroups }) => describeGroups(listedGroups, true));
  if (useUpcomingGroups().length === 0) return null;
  return (
    <Chip
      label={label}
      aria-label={fullLabel}
      icon={fontScale > 1 ? undefined : Utensils}
      style={styles.chip}
      onPress={() => router.push('/grocery-entries')}
    />
  );
}

const styles = StyleSheet.create({ chip: { flexShrink: 1 } });
