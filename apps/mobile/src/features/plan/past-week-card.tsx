import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { formatDateRange } from '@weeknight/core/time/format-date.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { CheckCircle } from '../../ui/check-circle.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { getDateAppearance } from './entry-appearance.ts';
import { EntryThumbnail } from './entry-thumbnail.tsx';
import type { Plan } from './use-plan.ts';

interface PastWeekCardProps {
  plan: Plan;
  dates: CalendarDate[];
  isSelected: boolean;
  onSelect: () => void;
}

export function PastWeekCard({
  plan,
  dates,
  isSelected,
  onSelect,
}: PastWeekCardProps): ReactElement {
  const plannedDates = dates.filter((date) => plan.groupsByDate.has(date));
  return (
    <Pressable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <Card style={styles.card}>
        <SectionHeader
          size="small"
          title={formatDateRange(dates)}
          trailing={<CheckCircle isChecked={isSelected} />}
        />
        <View style={styles.thumbnails}>
          {plannedDates.map((date) => (
            <EntryThumbnail
              key={date}
              appearance={getDateAppearance(plan, date)}
              size={40}
              isRound
            />
          ))}
        </View>
        <Text variant="small" color="textSecondary" numberOfLines={2}>
          {plannedDates.map((date) => getDateAppearance(plan, date).title).join(', ')}
        </Text>
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
