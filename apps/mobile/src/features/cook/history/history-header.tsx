import type { CookingRecord } from '@weeknight/core/cooking/cooking-record.ts';
import { parseCalendarDate, type CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { isSameMonth } from 'date-fns/isSameMonth';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LargeTitle } from '../../../ui/large-title.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { StatisticsCard } from '../statistics-card.tsx';

interface HistoryHeaderProps {
  records: CookingRecord[];
  today: CalendarDate;
}

export function HistoryHeader({ records, today }: HistoryHeaderProps): ReactElement {
  const recipeCount = new Set(records.map((record) => record.recipeId)).size;
  const monthRecords = records.filter((record) =>
    isSameMonth(parseCalendarDate(record.cookedDate), parseCalendarDate(today)),
  );
  return (
    <View style={styles.header}>
      <LargeTitle title="Cooking history" subtitle="Every dinner that was marked cooked." />
      <StatisticsCard
        statistics={[
          { value: records.length, label: 'dinners', singularLabel: 'dinner' },
          { value: recipeCount, label: 'recipes', singularLabel: 'recipe' },
          { value: monthRecords.length, label: 'this month' },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.lg, marginBottom: SPACING.md } });
