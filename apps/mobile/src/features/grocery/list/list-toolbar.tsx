import { formatCount } from '@weeknight/core/text/format-text.ts';
import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../ui/button.tsx';
import { Chip } from '../../../ui/chip.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Text } from '../../../ui/text.tsx';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../../ui/theme/tokens.ts';
import { useGroceryItems } from '../use-grocery-items.ts';
import { useRemoveItems } from '../use-remove-items.ts';
import { OfflineBanner } from './offline-banner.tsx';
import { useWeekReviewAction } from './use-week-review-action.ts';

/** "Clear checked" is disabled rather than hidden, so that the first check does not move the rows. */
export function ListToolbar(): ReactElement {
  const styles = useStyles();
  const items = useGroceryItems();
  const removeItems = useRemoveItems();
  const weekReviewAction = useWeekReviewAction();
  const checkedItems = items.filter((item) => item.checked);

  function clearCheckedItems(): void {
    removeItems(checkedItems, `${formatCount(checkedItems.length, 'item')} cleared`);
  }

  return (
    <View style={styles.toolbar}>
      <OfflineBanner />
      {checkedItems.length === items.length ? (
        <CompletionCard onClear={clearCheckedItems} />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.chips}
        >
          {weekReviewAction && <Chip icon={CalendarPlus} {...weekReviewAction} />}
          <Chip
            label="Clear checked"
            icon={ListChecks}
            disabled={checkedItems.length === 0}
            onPress={clearCheckedItems}
          />
          <IconButton
            label="Reorder aisles"
            size={36}
            icon={ArrowUpDown}
            onPress={() => router.push('/grocery-aisles')}
          />
        </ScrollView>
      )}
    </View>
  );
}

function CompletionCard({ onClear }: { onClear: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Icon icon={PartyPopper} size={32} color="success" strokeWidth={1.8} />
      <Text role="heading" variant="heading" align="center">
        That’s everything
      </Text>
      <Text variant="small" color="success" align="center">
        The shopping is done. Time to cook.
      </Text>
      <Button label="Clear checked" size="small" style={styles.cardButton} onPress={onClear} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: { gap: SPACING.xs },
  scrollView: { marginHorizontal: -SPACING.screen },
  chips: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.screen },
  card: {
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
    padding: SPACING.screen,
    borderRadius: RADII.card,
    backgroundColor: colors.successSubtle,
  },
  cardButton: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
}));
