import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { formatNightLabel, NIGHT_APPEARANCES } from '../plan/planned-night.ts';
import type { Plan } from '../plan/use-plan.ts';
import { SuggestedDinners } from './suggested-dinners.tsx';

export function EmptyNightCard({ plan, date }: { plan: Plan; date: CalendarDate }): ReactElement {
  const isPast = date < plan.today;
  return (
    <Card style={styles.card}>
      <View style={styles.labels}>
        <Text variant="eyebrow" color="textSecondary">
          {formatNightLabel(date, plan.today)}
        </Text>
        <Text role="heading" variant="title">
          {NIGHT_APPEARANCES.empty.title}
        </Text>
        <Text color="textSecondary">
          {isPast ? 'You can still note what you had.' : 'Cook, have leftovers or go out.'}
        </Text>
      </View>
      {!isPast && <SuggestedDinners plan={plan} date={date} />}
      <Button label="Choose a dinner" onPress={() => router.push(`/plan/choose?date=${date}`)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  labels: { gap: 2, paddingTop: SPACING.xs },
});
