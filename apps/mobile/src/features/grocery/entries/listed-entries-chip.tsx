import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import { formatCalendarDate, formatDateRange } from '@weeknight/core/time/format-date.ts';
import { router } from 'expo-router';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { Chip } from '../../../ui/chip.tsx';
import { useGroceryList } from '../use-grocery-list.ts';
import { useUpcomingGroups } from './use-upcoming-groups.ts';

/** Example: "5 dinners, Jan 11 – 15". */
function describeGroups(groups: PlanGroup[]): string {
  const countText = groups.length === 0 ? 'No dinners' : formatCount(groups.length, 'dinner');
  const dates = [...new Set(groups.flatMap((group) => group.date ?? []))];
  if (!dates[0]) return countText;
  return `${countText}, ${dates.length > 1 ? formatDateRange(dates) : formatCalendarDate(dates[0], 'monthAndDay')}`;
}

export function ListedEntriesChip(): ReactNode {
  const { listedGroups } = useGroceryList();
  if (useUpcomingGroups().length === 0) return null;
  return (
    <Chip
      label={describeGroups(listedGroups)}
      icon={Utensils}
      onPress={() => router.push('/grocery-entries')}
    />
  );
}
