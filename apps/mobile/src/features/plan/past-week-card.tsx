import { formatDateRange } from '@weeknight/core/time/format-date.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { CheckCircle } from '../../ui/check-circle.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { NightThumbnail } from './night-thumbnail.tsx';
import { getNightTitle, type PlannedNight } from './planned-night.ts';

interface PastWeekCardProps {
  nights: PlannedNight[];
  isSelected: boolean;
  onSelect: () => void;
}

export function PastWeekCard({ nights, isSelected, onSelect }: PastWeekCardProps): ReactElement {
  const plannedNights = nights.filter((night) => night.entry);
  return (
    <Pressable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <Card style={styles.card}>
        <SectionHeader
          size="small"
          title={formatDateRange(nights.map((night) => night.date))}
          trailing={<CheckCircle isChecked={isSelected} />}
        />
        <View style={styles.thumbnails}>
          {plannedNights.map((night) => (
            <NightThumbnail key={night.date} night={night} size={40} isRound />
          ))}
        </View>
        <Text variant="small" color="textSecondary" numberOfLines={2}>
          {plannedNights.map(getNightTitle).join(', ')}
        </Text>
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
