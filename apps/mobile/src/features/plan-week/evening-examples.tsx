import { buildEvening } from '@weeknight/core/plan/night-load.ts';
import { MAX_BUSY_TOTAL_MINUTES } from '@weeknight/core/proposal/hard-rules.ts';
import { getLocalTime } from '@weeknight/core/time/calendar-date.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/use-today.ts';
import { ListGroup } from '../../ui/list-group.tsx';
import { DishTile } from '../../ui/recipes/dish-tile.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { EveningBar } from './evening-bar.tsx';
import { NightLoadBadge } from './night-load-badge.tsx';

const EXAMPLES = [
  {
    dishName: 'tacos',
    eventStart: '17:00',
    eventEnd: '19:30',
    caption: `Dinner in ${MAX_BUSY_TOTAL_MINUTES} minutes or less`,
  },
  {
    dishName: 'shakshuka',
    eventStart: '16:00',
    eventEnd: '16:45',
    caption: 'Time to let something simmer',
  },
] as const;

/** A legend for the badges and bars of the proposal that follows. */
export function EveningExamples(): ReactElement {
  const today = useToday();
  return (
    <ListGroup title="How a night is planned">
      {EXAMPLES.map(({ dishName, eventStart, eventEnd, caption }) => {
        const evening = buildEvening(today, [
          { startTime: getLocalTime(today, eventStart), endTime: getLocalTime(today, eventEnd) },
        ]);
        return (
          <View key={dishName} accessible style={styles.row}>
            <DishTile name={dishName} style={styles.dish} />
            <View style={styles.labels}>
              <View style={styles.evening}>
                <NightLoadBadge nightLoad={evening.nightLoad} />
                <EveningBar evening={evening} />
              </View>
              <Text variant="bodyMedium">{caption}</Text>
            </View>
          </View>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  dish: { width: 64 },
  labels: { flex: 1, gap: SPACING.xs },
  evening: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
