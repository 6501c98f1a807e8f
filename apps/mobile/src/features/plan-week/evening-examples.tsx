import { MAX_BUSY_TOTAL_MINUTES } from '@weeknight/core/proposal/hard-rules.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { DishTile } from '../../ui/recipes/dish-tile.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { NightLoadBadge } from './night-load-badge.tsx';

const EXAMPLES = [
  {
    dishName: 'tacos',
    nightLoad: 'busy',
    caption: `Dinner in ${MAX_BUSY_TOTAL_MINUTES} minutes or less`,
  },
  { dishName: 'shakshuka', nightLoad: 'light', caption: 'Time to let something simmer' },
] as const;

/** A legend for the badges of the proposal that follows. */
export function EveningExamples(): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <ListGroup title="How a night is planned">
      {EXAMPLES.map(({ dishName, nightLoad, caption }) => (
        <View key={dishName} accessible style={styles.row}>
          {!hasLargeText && <DishTile name={dishName} style={styles.dish} />}
          <View style={styles.labels}>
            <NightLoadBadge nightLoad={nightLoad} />
            <Text variant="bodyMedium">{caption}</Text>
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  dish: { width: 64 },
  labels: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
});
