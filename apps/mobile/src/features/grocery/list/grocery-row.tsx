import { formatGroceryItem, joinItemText } from '@weeknight/core/grocery/format-grocery-item.ts';
import type { GroceryItem } from '@weeknight/core/grocery/grocery-item.ts';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../../hooks/use-account.ts';
import { CheckCircle } from '../../../ui/check-circle.tsx';
import { useHasLargeText } from '../../../ui/font-scale.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Pressable } from '../../../ui/pressable.tsx';
import { Text } from '../../../ui/text.tsx';
import { MIN_TARGET_SIZE, SPACING } from '../../../ui/theme/tokens.ts';
import { useItemActions } from '../use-item-actions.ts';
import { RowFrame, type RowPosition } from './row-frame.tsx';
import { SwipeActions } from './swipe-actions.tsx';

const DELETE_ACTION = { name: 'delete', label: 'Delete' };
const IN_STOCK_ACTION = { name: 'markInStock', label: 'I have this' };
/** A row's text stops growing at about the largest size of body text, so that a word fits on a line. */
const MAX_NAME_FONT_SCALE = 1.75;

interface GroceryRowProps {
  item: GroceryItem;
  position: RowPosition;
  /** Whether the item has an edit that is waiting for a connection. */
  isPending: boolean;
}

/** Neither a check nor `isPending` changes the layout, so the rows below stay where they are. */
export function GroceryRow({ item, position, isPending }: GroceryRowProps): ReactElement {
  const { toggleItem, deleteItem, markInStock } = useItemActions();
  const hasLargeText = useHasLargeText();
  const text = formatGroceryItem(item, useAccount().user.units);
  const color = item.checked ? 'textSecondary' : 'textPrimary';
  const canMarkInStock = !item.checked && item.plannedAmount !== null;

  return (
    <RowFrame position={position}>
      <SwipeActions
        onDelete={() => deleteItem(item)}
        onMarkInStock={canMarkInStock ? () => markInStock(item) : undefined}
      >
        <View style={styles.row}>
          <Pressable
            role="checkbox"
            aria-checked={item.checked}
            aria-label={joinItemText(text)}
            accessibilityActions={
              canMarkInStock ? [IN_STOCK_ACTION, DELETE_ACTION] : [DELETE_ACTION]
            }
            onAccessibilityAction={({ nativeEvent: { actionName } }) => {
              if (actionName === DELETE_ACTION.name) deleteItem(item);
              if (actionName === IN_STOCK_ACTION.name) markInStock(item);
            }}
            onPress={() => toggleItem(item)}
            style={styles.checkbox}
          >
            {/* The key keeps a recycled row from animating to its new item's state. */}
            <CheckCircle key={item.id} isChecked={item.checked} />
            <View style={[styles.content, !hasLargeText && styles.inlineContent]}>
              <View style={styles.labels}>
                <Text
                  variant="listItem"
                  maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
                  color={color}
                  style={item.checked && styles.checkedName}
                >
                  {text.name}
                </Text>
                {text.detailText !== '' && (
                  <Text variant="small" color="textSecondary">
                    {text.detailText}
                  </Text>
                )}
              </View>
              {text.amountText !== '' && (
                <Text
                  variant="listItemStrong"
                  maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
                  color={color}
                  style={!hasLargeText && styles.amount}
                >
                  {text.amountText}
                </Text>
              )}
            </View>
          </Pressable>
          <EditButton itemId={item.id} name={text.name} isPending={isPending} />
        </View>
      </SwipeActions>
    </RowFrame>
  );
}

interface EditButtonProps {
  itemId: string;
  name: string;
  isPending: boolean;
}

const EditButton = memo(function EditButton({
  itemId,
  name,
  isPending,
}: EditButtonProps): ReactElement {
  return (
    <Pressable
      aria-label={isPending ? `Edit ${name}, not synced yet` : `Edit ${name}`}
      onPress={() => router.push({ pathname: '/grocery-item', params: { itemId } })}
      style={styles.editButton}
    >
      {isPending ? (
        <Icon icon={CloudUpload} size={18} color="highlight" />
      ) : (
        <Icon icon={ChevronRight} size={18} color="borderStrong" />
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: 56 },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  content: { flex: 1 },
  inlineContent: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  labels: { flexShrink: 1 },
  checkedName: { textDecorationLine: 'line-through' },
  amount: { flexShrink: 0, maxWidth: '55%', textAlign: 'right' },
  editButton: { alignItems: 'center', justifyContent: 'center', width: MIN_TARGET_SIZE },
});
