import type { GroceryItem } from '@weeknight/core/grocery/grocery-item.ts';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../../hooks/use-account.ts';
import { Chip, ChipGroup } from '../../../ui/chip.tsx';
import { PinnedContent } from '../../../ui/font-scale.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { LargeTitle } from '../../../ui/large-title.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { AccountButton } from '../../../components/account-button.tsx';
import { ListedEntriesChip } from '../entries/listed-entries-chip.tsx';
import { UnavailableBanner } from '../entries/unavailable-banner.tsx';
import { useGroceryList } from '../use-grocery-list.ts';
import { useItemActions } from '../use-item-actions.ts';

function describeProgress(items: GroceryItem[]): string {
  const uncheckedCount = items.filter((item) => !item.checked).length;
  return uncheckedCount === 0 ? 'All checked' : `${uncheckedCount} to buy`;
}

/** "Clear checked" is disabled rather than hidden, so that the first check does not move the rows. */
export function ListHeader(): ReactElement {
  const { household } = useAccount();
  const { items } = useGroceryList();
  const { clearCheckedItems } = useItemActions();
  return (
    <View style={styles.header}>
      <LargeTitle
        title="Groceries"
        eyebrow={items.length > 0 ? describeProgress(items) : (household?.name ?? 'Your list')}
        trailing={
          <>
            <IconButton
              icon={Ellipsis}
              label="List options"
              size={36}
              onPress={() => router.push('/grocery-options')}
            />
            <AccountButton />
          </>
        }
      />
      <PinnedContent>
        <ChipGroup>
          <ListedEntriesChip />
          {items.length > 0 && (
            <Chip
              label="Clear checked"
              disabled={!items.some((item) => item.checked)}
              onPress={() => clearCheckedItems(items)}
            />
          )}
        </ChipGroup>
        <UnavailableBanner />
      </PinnedContent>
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.xs } });
