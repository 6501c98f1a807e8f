import type { GroceryList } from '@weeknight/core/grocery/grocery-item.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/card.tsx';
import { IconCircle } from '../../../ui/icon-circle.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { useGroceryListValue } from '../use-grocery-list.ts';

function describeCause({ items, laterItems, unavailableGroups }: GroceryList): string {
  if (unavailableGroups.length > 0) return 'That leaves out the ingredients we couldn’t list.';
  if (items.length > 0) return `${formatCount(items.length, 'checked item')} hidden.`;
  return laterItems.length > 0
    ? 'The rest can wait for a later trip.'
    : 'Everything for your dinners is at home.';
}

/** Replaces the aisles of a list that shows no item to buy. */
export function NoItemsCard(): ReactElement {
  const causeText = useGroceryListValue(describeCause);
  return (
    <View style={styles.cell}>
      <Card style={styles.card}>
        <IconCircle icon={ShoppingBasket} tone="success" size={56} />
        <Text role="heading" variant="heading" align="center">
          Nothing to buy
        </Text>
        <Text color="textSecondary" align="center">
          {causeText}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingTop: SPACING.md },
  card: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xl },
});
