import { formatGroceryList } from '@weeknight/core/grocery/format-grocery-item.ts';
import type { GroceryItem } from '@weeknight/core/grocery/grocery-item.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../../hooks/use-account.ts';
import { useServices } from '../../../services/services-provider.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { LargeTitle } from '../../../ui/large-title.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { AccountButton } from '../../shell/account-button.tsx';
import { useGroceryItems } from '../use-grocery-items.ts';

function describeRemainingItems(uncheckedItems: GroceryItem[]): string {
  if (uncheckedItems.length === 0) return 'All done';
  const recipeCount = new Set(uncheckedItems.flatMap((item) => item.sourceRecipeIds)).size;
  const itemText = `${uncheckedItems.length} to buy`;
  return recipeCount === 0 ? itemText : `${itemText} · ${formatCount(recipeCount, 'dinner')}`;
}

export function GroceryTitle(): ReactElement {
  const { textSharer } = useServices();
  const { user, household } = useAccount();
  const items = useGroceryItems();
  const uncheckedItems = items.filter((item) => !item.checked);

  return (
    <LargeTitle
      title="Groceries"
      eyebrow={
        items.length === 0
          ? (household?.name ?? 'Your list')
          : describeRemainingItems(uncheckedItems)
      }
      style={styles.title}
      trailing={
        <>
          {uncheckedItems.length > 0 && (
            <IconButton
              icon={Share}
              label="Share list"
              size={36}
              onPress={() => void textSharer.shareText(formatGroceryList(items, user.units))}
            />
          )}
          <AccountButton />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingBottom: SPACING.sm },
});
