import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Text } from '../../ui/text.tsx';
import { MAX_CONTROL_FONT_SCALE } from '../../ui/theme/typography.ts';

interface Statistic {
  value: number;
  label: string;
  /** Replaces `label` when `value` is 1. */
  singularLabel?: string;
}

export function StatisticsCard({ statistics }: { statistics: Statistic[] }): ReactElement {
  return (
    <Card style={styles.card}>
      {statistics.map(({ value, label, singularLabel = label }) => (
        <View key={label} accessible style={styles.statistic}>
          <Text variant="title" color="accent">
            {value}
          </Text>
          <Text
            variant="small"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {value === 1 ? singularLabel : label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignSelf: 'stretch' },
  statistic: { flex: 1, alignItems: 'center' },
});
