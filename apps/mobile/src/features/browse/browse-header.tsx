import { DIETS } from '@weeknight/core/diets/diets.ts';
import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/use-account.ts';
import { PinnedContent } from '../../ui/font-scale.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useBrowseFilters } from './browse-filters-provider.tsx';
import { DietChips, LimitChips } from './filter-chips.tsx';
import { useOpenImport } from './use-open-import.ts';

interface BrowseHeaderProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function BrowseHeader({ query, onChangeQuery }: BrowseHeaderProps): ReactElement {
  const { diets } = useAccount().user;
  const { activeFilterCount } = useBrowseFilters();
  const openImport = useOpenImport();

  function openFilterSheet(): void {
    Keyboard.dismiss();
    router.push({ pathname: '/filters', params: { query } });
  }

  return (
    <View>
      <PinnedContent>
        <View style={styles.top}>
          <LargeTitle
            eyebrow="30 minutes or less"
            title="Browse"
            trailing={
              <>
                <IconButton icon={Link} label="Import from a link" onPress={openImport} />
                <IconButton
                  icon={SlidersHorizontal}
                  label={activeFilterCount > 0 ? `Filters, ${activeFilterCount} on` : 'Filters'}
                  tone={activeFilterCount > 0 ? 'inverse' : 'neutral'}
                  onPress={openFilterSheet}
                />
              </>
            }
          />
          <SearchField
            label="Search recipes"
            placeholder="Dish or ingredient"
            value={query}
            onChangeText={onChangeQuery}
          />
        </View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          <DietChips diets={diets} />
          <LimitChips filterName="maxMinutes" />
          <LimitChips filterName="maxEquipmentCount" />
          <DietChips diets={DIETS.filter((diet) => !diets.includes(diet))} />
        </ScrollView>
      </PinnedContent>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
});
