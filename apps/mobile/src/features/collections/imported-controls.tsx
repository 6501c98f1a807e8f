import { DIETS, getDietLabel } from '@weeknight/core/diets/diets.ts';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useServices } from '../../services/services-provider.tsx';
import { Chip } from '../../ui/chip.tsx';
import { playSelectionHaptic } from '../../ui/haptics.ts';
import { SPACING } from '../../ui/theme/tokens.ts';
import { toggleItem } from '../../ui/toggle-item.ts';
import {
  type ImportedFilters,
  SORT_ORDER_LABELS,
  type SortOrder,
} from './select-imported-recipes.ts';

const MINUTE_LIMITS = [30, 60];
const SORT_ORDERS = Object.keys(SORT_ORDER_LABELS) as SortOrder[];

interface ImportedControlsProps {
  filters: ImportedFilters;
  sortOrder: SortOrder;
  onChangeFilters: (filters: ImportedFilters) => void;
  onChangeSortOrder: (sortOrder: SortOrder) => void;
}

export function ImportedControls({
  filters,
  sortOrder,
  onChangeFilters,
  onChangeSortOrder,
}: ImportedControlsProps): ReactElement {
  const { dialogPresenter } = useServices();

  function changeFilters(changes: Partial<ImportedFilters>): void {
    playSelectionHaptic();
    onChangeFilters({ ...filters, ...changes });
  }

  async function chooseSortOrder(): Promise<void> {
    const actions = SORT_ORDERS.filter((value) => value !== sortOrder).map((value) => ({
      value,
      label: SORT_ORDER_LABELS[value],
    }));
    const choice = await dialogPresenter.showDialog({
      title: 'Sort by',
      actions,
      cancelLabel: 'Cancel',
    });
    if (choice) onChangeSortOrder(choice);
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      <Chip
        icon={ArrowUpDown}
        label={SORT_ORDER_LABELS[sortOrder]}
        aria-label={`Sort: ${SORT_ORDER_LABELS[sortOrder]}`}
        onPress={chooseSortOrder}
      />
      <Chip
        icon={Heart}
        label="Favorites"
        isSelected={filters.isFavorite}
        onPress={() => changeFilters({ isFavorite: !filters.isFavorite })}
      />
      {MINUTE_LIMITS.map((limit) => (
        <Chip
          key={limit}
          label={`≤${limit} min`}
          isSelected={filters.maxMinutes === limit}
          onPress={() => changeFilters({ maxMinutes: filters.maxMinutes === limit ? null : limit })}
        />
      ))}
      {DIETS.map((diet) => (
        <Chip
          key={diet}
          label={getDietLabel(diet)}
          isSelected={filters.diets.includes(diet)}
          onPress={() => changeFilters({ diets: toggleItem(filters.diets, diet) })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
});
