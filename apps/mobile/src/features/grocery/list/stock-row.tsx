import { formatFoodName } from '@weeknight/core/grocery/format-grocery-item.ts';
import type { StockItem } from '@weeknight/core/grocery/grocery-item.ts';
import type { UnitSystem } from '@weeknight/core/quantities/amount.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../ui/chip.tsx';
import { useHasLargeText } from '../../../ui/font-scale.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { describeStock } from '../describe-stock.ts';
import { useItemActions } from '../use-item-actions.ts';
import { RowFrame, type RowPosition } from './row-frame.tsx';

interface StockRowProps extends RowPosition {
  item: StockItem;
  unitSystem: UnitSystem;
  today: CalendarDate;
}

export const StockRow = memo(function StockRow({
  item,
  unitSystem,
  today,
  ...position
}: StockRowProps): ReactElement {
  const { markOutOfStock } = useItemActions();
  const hasLargeText = useHasLargeText();
  const name = formatFoodName(item);
  return (
    <RowFrame {...position}>
      <View style={!hasLargeText && styles.row}>
        <View style={!hasLargeText && styles.labels}>
          <ListRow
            title={name}
            subtitle={describeStock(item, today, unitSystem)}
            trailing={null}
            onPress={() =>
              router.push({ pathname: '/grocery-stock', params: { foodKey: item.foodKey } })
            }
          />
        </View>
        <Chip
          label="Need it"
          aria-label={`Need it: ${name}`}
          style={hasLargeText && styles.stackedChip}
          onPress={() => markOutOfStock(item)}
        />
      </View>
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
  labels: { flex: 1 },
  stackedChip: { alignSelf: 'flex-start', marginLeft: SPACING.lg, marginBottom: SPACING.sm },
});
