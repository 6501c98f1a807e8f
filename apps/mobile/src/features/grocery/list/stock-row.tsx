import { formatFoodName } from '@weeknight/core/grocery/format-grocery-item.ts';
import type { StockItem } from '@weeknight/core/grocery/grocery-item.ts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../../hooks/use-account.ts';
import { useToday } from '../../../hooks/use-today.ts';
import { Chip } from '../../../ui/chip.tsx';
import { useHasLargeText } from '../../../ui/font-scale.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { describeStock } from '../describe-stock.ts';
import { useItemActions } from '../use-item-actions.ts';
import { RowFrame, type RowPosition } from './row-frame.tsx';

interface StockRowProps {
  item: StockItem;
  position: RowPosition;
}

export function StockRow({ item, position }: StockRowProps): ReactElement {
  const { units } = useAccount().user;
  const today = useToday();
  const { markOutOfStock } = useItemActions();
  const hasLargeText = useHasLargeText();
  const name = formatFoodName(item);
  return (
    <RowFrame position={position}>
      <View style={!hasLargeText && styles.row}>
        <View style={!hasLargeText && styles.labels}>
          <ListRow
            title={name}
            subtitle={describeStock(item, today, units)}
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
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
  labels: { flex: 1 },
  stackedChip: { alignSelf: 'flex-start', marginLeft: SPACING.lg, marginBottom: SPACING.sm },
});
