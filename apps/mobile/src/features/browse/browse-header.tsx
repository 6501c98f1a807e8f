import { DIETS } from '@weeknight/core/diets/diets.ts';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/use-account.ts';
import { PinnedContent } from '../../ui/font-scale.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useBrowseFilters } from './browse-filters-provider.tsx';
import { DietChips, FlagChips, LimitChips, ProteinChips } from './filter-chips.tsx';
import { SEARCH_BAR_HEIGHT } from './search-bar.tsx';
import { useOpenImport } from './use-open-import.ts';

/** The title and the filter chips, which scroll with the list, around a gap for `SearchBar`. */
export function BrowseHeader({
  onMeasureTitle,
}: {
  onMeasureTitle: (height: number) => void;
}): ReactElement {
  const { diets } = useAccount().user;
  const { filters } = useBrowseFilters();
  const openImport = useOpenImport();
  return (
    <PinnedContent>
      <View
        style={styles.title}
        onLayout={(event) => onMeasureTitle(event.nativeEvent.layout.height)}
      >
        <LargeTitle
          eyebrow="Weeknight dinners"
          title="Browse"
          trailing={<IconButton icon={Link} label="Import from a link" onPress={openImport} />}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <DietChips diets={diets} />
        <ProteinChips proteins={filters.mainProteins} />
        <FlagChips />
        <LimitChips filterName="maxMinutes" />
        <LimitChips filterName="maxEquipmentCount" />
        <DietChips diets={DIETS.filter((diet) => !diets.includes(diet))} />
      </ScrollView>
    </PinnedContent>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: SEARCH_BAR_HEIGHT, paddingHorizontal: SPACING.screen },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.sm },
});
