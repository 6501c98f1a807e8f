import { FlashList } from '@shopify/flash-list';
import { LIMITS } from '@weeknight/core/api/limits.ts';
import { findListedConflicts } from '@weeknight/core/eaters/find-eater-conflicts.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDelayedValue } from '../../hooks/use-delayed-value.ts';
import { useEaters } from '../../hooks/use-eaters.ts';
import { Chip } from '../../ui/chip.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { ListCell } from '../../ui/list-cell.tsx';
import { RecipeRow } from '../../ui/recipes/recipe-row.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useRecipeSearch } from '../browse/use-recipe-search.ts';
import { useScrollReset } from '../browse/use-scroll-reset.ts';
import { openPaywall } from '../../navigation/open-paywall.ts';
import { ConflictLine } from '../plan/conflict-line.tsx';
import { useDietaryWarning } from '../plan/use-dietary-warning.ts';
import type { Suggestion } from './list-suggestions.ts';
import { useRecipeSources } from './use-recipe-sources.ts';

interface RecipePickerProps {
  suggestions: Suggestion[];
  /** The servings for which each time is shown. */
  servings: number;
  /** Renders the choices that are not recipes. */
  renderHeader: (query: string) => ReactNode;
  /** Receives an accessible recipe, once the user has confirmed its conflicts. */
  onChoose: (recipe: CatalogRecipe) => void;
}

/** Fills a full-height sheet with a search field, suggestions, favorites and collections. */
export function RecipePicker({
  suggestions,
  servings,
  renderHeader,
  onChoose,
}: RecipePickerProps): ReactElement {
  const { confirmRecipes } = useDietaryWarning();
  const eaters = useEaters();
  const [searchText, setSearchText] = useState('');
  const [sourceId, setSourceId] = useState<string | null>(null);
  const query = useDelayedValue(searchText.trim());
  const matches = useRecipeSearch(query);
  const sources = useRecipeSources();
  const listRef = useScrollReset<Suggestion>(query);
  const source = sources.find(({ id }) => id === sourceId);
  const recipes = query === '' ? source?.recipes : matches;

  async function chooseRecipe(recipe: CatalogRecipe): Promise<void> {
    if (recipe.requiresEntitlement) openPaywall();
    else if (await confirmRecipes([recipe])) onChoose(recipe);
  }

  const sourceSelector = (
    <View style={styles.sources}>
      <SectionHeader title={source?.name ?? 'Good with your week'} size="small" />
      {sources.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.chipFrame}
          contentContainerStyle={styles.chips}
        >
          <Chip
            role="radio"
            label="Suggested"
            isSelected={!source}
            onPress={() => setSourceId(null)}
          />
          {sources.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              isSelected={id === sourceId}
              onPress={() => setSourceId(id)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );

  return (
    <>
      <View style={styles.section}>
        <SearchField
          label="Search dinners"
          placeholder="Dish or ingredient"
          autoCapitalize="sentences"
          maxLength={LIMITS.nameLength}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlashList<Suggestion>
        ref={listRef}
        data={recipes?.map((recipe) => ({ recipe })) ?? suggestions}
        keyExtractor={({ recipe }) => recipe.id}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.section}
        CellRendererComponent={ListCell}
        renderItem={({ item: { recipe, reason, undatedGroup } }) => (
          <RecipeRow
            recipe={recipe}
            servings={undatedGroup?.servings ?? servings}
            strategyName={undatedGroup?.strategy}
            eyebrow={reason}
            warning={<ConflictLine conflicts={findListedConflicts(recipe, eaters)} />}
            style={styles.row}
            onPress={() => void chooseRecipe(recipe)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {renderHeader(query)}
            {query === '' && sourceSelector}
          </View>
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
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs },
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  sources: { gap: SPACING.xs },
  chipFrame: { marginHorizontal: -SPACING.screen },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
  row: { paddingVertical: 6 },
});
