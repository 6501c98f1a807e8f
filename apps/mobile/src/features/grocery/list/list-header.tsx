import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccountButton } from '../../../components/account-button.tsx';
import { useAccount } from '../../../hooks/use-account.ts';
import { Chip } from '../../../ui/chip.tsx';
import { PinnedContent } from '../../../ui/font-scale.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { LargeTitle } from '../../../ui/large-title.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { ListedEntriesChip } from '../entries/listed-entries-chip.tsx';
import { UnavailableBanner } from '../entries/unavailable-banner.tsx';
import { useGroceryList, useGroceryListValue } from '../use-grocery-list.ts';
import { useItemActions } from '../use-item-actions.ts';
import { useUncheckedItemCount } from '../use-unchecked-item-count.ts';

const CLEAR_LABEL = 'Clear checked';

/** It does not subscribe to the list itself, so a check renders only the parts that it changes. */
export function ListHeader(): ReactElement {
  return (
    <View style={styles.header}>
      <ListTitle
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
        <View style={styles.chips}>
          <ListedEntriesChip />
          <ClearChip />
        </View>
        <UnavailableBanner />
      </PinnedContent>
    </View>
  );
}

function ListTitle({ trailing }: { trailing: ReactNode }): ReactElement {
  const { household } = useAccount();
  const hasItems = useGroceryListValue(({ items }) => items.length > 0);
  const uncheckedCount = useUncheckedItemCount();
  const progressText = uncheckedCount === 0 ? 'All checked' : `${uncheckedCount} to buy`;
  const eyebrow = hasItems ? progressText : (household?.name ?? 'Your list');
  return <LargeTitle title="Groceries" eyebrow={eyebrow} trailing={trailing} />;
}

/** Until the first check an invisible chip reserves its space, so that the check moves no row. */
function ClearChip(): ReactNode {
  const { items } = useGroceryList();
  const { clearCheckedItems } = useItemActions();
  if (items.length === 0) return null;
  if (items.some((item) => item.checked))
    return <Chip label={CLEAR_LABEL} onPress={() => clearCheckedItems(items)} />;
  return (
    <View style={styles.reservedSpace}>
      <View aria-hidden style={styles.invisibleChip}>
        <Chip label={CLEAR_LABEL} disabled />
      </View>
      <Text variant="small" color="textSecondary" style={styles.status}>
        Nothing checked
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs },
  chips: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  reservedSpace: { justifyContent: 'center' },
  invisibleChip: { opacity: 0 },
  status: { position: 'absolute', left: SPACING.xs },
});
