import { joinItemText, type FormattedItem } from '@weeknight/core/grocery/format-grocery-item.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { CheckCircle } from '../../../ui/check-circle.tsx';
import { Divider } from '../../../ui/divider.tsx';
import { useHasLargeText } from '../../../ui/font-scale.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Pressable } from '../../../ui/pressable.tsx';
import { Text } from '../../../ui/text.tsx';
import { RADII, SPACING } from '../../../ui/theme/tokens.ts';
import { ItemLabel } from '../item-label.tsx';
import { SourceThumbnails } from './source-thumbnails.tsx';
import { SwipeToDelete } from './swipe-to-delete.tsx';
import { useRowActions } from './use-row-actions.ts';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];
const NARROW_WINDOW_WIDTH = 360;

interface GroceryRowProps {
  id: string;
  text: FormattedItem;
  checked: boolean;
  recipeIds: string[];
  /** Whether the item has an edit that is waiting for a connection. */
  isPending: boolean;
  /** The first and last rows of an aisle round the corners of its card. */
  isFirst: boolean;
  isLast: boolean;
}

function getEditLabel({ text, recipeIds, isPending }: GroceryRowProps): string {
  const sourceText = recipeIds.length > 0 && `for ${formatCount(recipeIds.length, 'dinner')}`;
  return [`Edit ${text.name}`, sourceText, isPending && 'not synced yet']
    .filter(Boolean)
    .join(', ');
}

function GroceryRowContent(props: GroceryRowProps): ReactElement {
  const { id, text, checked, recipeIds, isPending, isFirst, isLast } = props;
  const { setChecked, deleteItem, openSheet } = useRowActions(id, text.name);
  const { width } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const hasThumbnails = recipeIds.length > 0 && !hasLargeText;
  const alignsThumbnails = hasThumbnails && width > NARROW_WINDOW_WIDTH;
  return (
    <View style={[styles.frame, isFirst && styles.first, isLast && styles.last]}>
      <SwipeToDelete onDelete={deleteItem}>
        {!isFirst && <Divider style={styles.divider} />}
        <View style={[styles.row, hasLargeText && styles.wrappingRow]}>
          <Pressable
            role="checkbox"
            aria-checked={checked}
            aria-label={joinItemText(text)}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={deleteItem}
            onPress={() => setChecked(!checked)}
            style={styles.checkbox}
          >
            {/* The key keeps a recycled row from animating to its new item's state. */}
            <CheckCircle key={id} isChecked={checked} />
            <ItemLabel text={text} hasStrikethrough={checked} />
            {isPending && <Icon icon={CloudUpload} size={15} color="highlight" />}
          </Pressable>
          <Pressable
            aria-label={getEditLabel(props)}
            onPress={openSheet}
            style={[styles.editButton, !hasLargeText && styles.inlineEditButton]}
          >
            <View style={styles.summary}>
              {hasThumbnails && <SourceThumbnails recipeIds={recipeIds} />}
              <Text
                variant="bodyStrong"
                color={checked ? 'textSecondary' : 'textPrimary'}
                align="right"
                style={[styles.amount, alignsThumbnails && styles.alignedAmount]}
              >
                {text.amountText}
              </Text>
            </View>
            <Icon icon={ChevronRight} size={14} color="borderStrong" />
          </Pressable>
        </View>
      </SwipeToDelete>
    </View>
  );
}

/** Every merge creates new `text` and `recipeIds` objects, so they are compared by content. */
function arePropsEqual(
  { text: leftText, recipeIds: leftIds, ...leftProps }: GroceryRowProps,
  { text: rightText, recipeIds: rightIds, ...rightProps }: GroceryRowProps,
): boolean {
  return (
    shallow(leftProps, rightProps) && shallow(leftText, rightText) && shallow(leftIds, rightIds)
  );
}

export const GroceryRow = memo(GroceryRowContent, arePropsEqual);

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  divider: { marginLeft: 14 },
  row: { flexDirection: 'row', minHeight: 52 },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  checkbox: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingVertical: SPACING.sm,
  },
  editButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
  inlineEditButton: { maxWidth: '56%' },
  summary: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
  },
  amount: { flexShrink: 1, minWidth: SPACING.xl },
  /** Wide enough for most amounts, so that the thumbnails form a column. */
  alignedAmount: { minWidth: 64 },
});
