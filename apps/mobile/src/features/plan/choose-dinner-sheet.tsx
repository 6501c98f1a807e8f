import { FlashList } from '@shopify/flash-list';
import type { PlanEntry } from '@weeknight/core/plan/plan-entry.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../ui/chip.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { RecipeRow } from '../../ui/recipes/recipe-row.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useRecipeSearch } from '../browse/use-recipe-search.ts';
import { openPaywall } from '../paywall/open-paywall.ts';
import { NIGHT_APPEARANCES } from './planned-night.ts';
import { useDateParam } from './use-date-param.ts';
import { useDietaryWarning } from './use-dietary-warning.ts';
import { usePlanEditor } from './use-plan-editor.ts';
import { usePlan } from './use-plan.ts';
import { useSuggestedDinners } from './use-suggested-dinners.ts';

const SUGGESTION_COUNT = 30;

export function ChooseDinnerSheet(): ReactElement {
  const date = useDateParam();
  const plan = usePlan();
  const { addEntries } = usePlanEditor(plan);
  const { confirmRecipes } = useDietaryWarning();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const matches = useRecipeSearch(query);
  const suggestions = useSuggestedDinners(plan, date, SUGGESTION_COUNT);
  const replacedEntry = plan.entriesByDate.get(date);

  function addEntry(kind: PlanEntry['kind'], recipeId: string | null): void {
    const servings = replacedEntry?.servings ?? plan.defaultServings;
    navigateBack();
    addEntries([{ date, kind, recipeId, servings, strategy: 'quickest' }]);
  }

  async function chooseRecipe(recipe: CatalogRecipe): Promise<void> {
    if (recipe.requiresEntitlement) openPaywall();
    else if (await confirmRecipes([recipe])) addEntry('recipe', recipe.id);
  }

  return (
    <Sheet
      title={replacedEntry ? 'Replace dinner' : 'Choose a dinner'}
      subtitle={formatCalendarDate(date, 'full')}
      isScrollable={false}
    >
      <View style={styles.section}>
        <SearchField
          label="Search dinners"
          placeholder="Dish or ingredient"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlashList
        data={query === '' ? suggestions : matches}
        keyExtractor={(recipe) => recipe.id}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.section}
        renderItem={({ item }) => (
          <RecipeRow recipe={item} style={styles.row} onPress={() => void chooseRecipe(item)} />
        )}
        ListHeaderComponent={
          query === '' ? <SuggestionsHeader onChoose={(kind) => addEntry(kind, null)} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title="No dinners found"
            message="Search for another dish, ingredient or cuisine."
          />
        }
      />
    </Sheet>
  );
}

function SuggestionsHeader({
  onChoose,
}: {
  onChoose: (kind: PlanEntry['kind']) => void;
}): ReactElement {
  return (
    <View style={styles.header}>
      <ChipGroup>
        {(['leftovers', 'eatingOut'] as const).map((kind) => (
          <Chip
            key={kind}
            label={NIGHT_APPEARANCES[kind].title}
            icon={NIGHT_APPEARANCES[kind].icon}
            onPress={() => onChoose(kind)}
          />
        ))}
      </ChipGroup>
      <SectionHeader title="Good with your week" size="small" />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs },
  header: { gap: SPACING.md, paddingBottom: SPACING.xs },
  row: { paddingVertical: 6 },
});
