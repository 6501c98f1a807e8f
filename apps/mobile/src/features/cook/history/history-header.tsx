import type { CookingRecord } from '@weeknight/core/cooking/cooking-record.ts';
import { isSameMonth } from 'date-fns/isSameMonth';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LargeTitle } from '../../../ui/large-title.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { StatisticsCard } from '../statistics-card.tsx';

interface HistoryHeaderProps {
  records: CookingRecord[];
  currentTime: number;
}

export function HistoryHeader({ records, currentTime }: HistoryHeaderProps): ReactElement {
  const recipeCount = new Set(records.map((record) => record.recipeId)).size;
  const monthRecords = records.filter((record) => isSameMonth(record.finishedAt, currentTime));
  return (
    <View style={styles.header}>
      <LargeTitle title="Cooking history" subtitle="Dinners you cooked with this phone." />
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
