import { formatAllergens } from '@weeknight/core/diets/describe-diets.ts';
import { DIETS } from '@weeknight/core/diets/diets.ts';
import { MAIN_PROTEINS } from '@weeknight/core/foods/main-protein.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import { useLocalSearchParams } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { ChipGroup } from '../../ui/chip.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { SectionHeader } from '../../ui/section-header.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useBrowseFilters } from './browse-filters-provider.tsx';
import { DietChips, FlagChips, LimitChips, ProteinChips } from './filter-chips.tsx';
import { useBrowseResults } from './use-browse-results.ts';

export function FilterSheet(): ReactElement {
  const { query = '' } = useLocalSearchParams<{ query?: string }>();
  const { filters, activeFilterCount, clearFilters } = useBrowseFilters();
  const { matches } = useBrowseResults(query);

  return (
    <Sheet
      title="Filters"
      footer={
        <View style={styles.buttons}>
          <Button
            label="Clear"
            variant="secondary"
            disabled={activeFilterCount === 0}
            onPress={clearFilters}
          />
          <Button
            label={
              matches.length > 0
                ? `Show ${formatCount(matches.length, 'dinner')}`
                : 'No dinners match'
            }
            disabled={matches.length === 0}
            style={styles.mainButton}
            onPress={navigateBack}
          />
        </View>
      }
    >
      <ChipGroup>
        <FlagChips />
      </ChipGroup>
      <FilterGroup title="Time" subtitle="From the first chop to the plate">
        <LimitChips filterName="maxMinutes" />
      </FilterGroup>
      <FilterGroup title="Dishes" subtitle="Pans, boards and bowls">
        <LimitChips filterName="maxEquipmentCount" />
      </FilterGroup>
      <FilterGroup title="Protein">
        <ProteinChips proteins={MAIN_PROTEINS} />
      </FilterGroup>
      <FilterGroup title="Diet">
        <DietChips diets={DIETS} />
      </FilterGroup>
      {filters.allergens.length > 0 && (
        <Banner
          tone="neutral"
          icon={EyeOff}
          message={`Dinners with ${formatAllergens(filters.allergens, 'or')} stay hidden. Allergies are in Settings.`}
        />
      )}
    </Sheet>
  );
}

function FilterGroup({
  children,
  ...headerProps
}: PropsWithChildren<{ title: string; subtitle?: string }>): ReactElement {
  return (
    <View style={styles.group}>
      <SectionHeader size="small" {...headerProps} />
      <ChipGroup>{children}</ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  mainButton: { flex: 1, paddingHorizontal: SPACING.md },
});
