import { formatGroceryItem, joinItemText } from '@weeknight/core/grocery/format-grocery-item.ts';
import type { ReviewItem } from '@weeknight/core/grocery/grocery-review.ts';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../../hooks/use-account.ts';
import { CheckCircle } from '../../../ui/check-circle.tsx';
import { playSelectionHaptic } from '../../../ui/haptics.ts';
import { Pressable } from '../../../ui/pressable.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { ItemLabel } from '../item-label.tsx';
import type { SetSelected } from './use-review.ts';

interface ReviewRowProps {
  item: ReviewItem;
  isSelected: boolean;
  setSelected: SetSelected;
}

export const ReviewRow = memo(function ReviewRow({
  item,
  isSelected,
  setSelected,
}: ReviewRowProps): ReactElement {
  const text = formatGroceryItem(item, useAccount().user.units);
  const description = (
    <View style={styles.description}>
      <ItemLabel text={text} />
      <Text
        variant="bodyStrong"
        color={isSelected ? 'textPrimary' : 'textSecondary'}
        style={styles.amount}
      >
        {text.amountText}
      </Text>
    </View>
  );

  function toggleSelection(): void {
    playSelectionHaptic();
    setSelected([item], !isSelected);
  }

  if (item.status === 'listed') {
    return (
      <View accessible style={styles.row}>
        {description}
      </View>
    );
  }
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={joinItemText(text)}
      style={styles.row}
      onPress={toggleSelection}
    >
      <CheckCircle isChecked={isSelected} />
      {description}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  amount: { marginLeft: 'auto' },
  description: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
