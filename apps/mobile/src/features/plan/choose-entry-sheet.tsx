import { FlashList } from '@shopify/flash-list';
import { LIMITS } from '@weeknight/core/api/limits.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../ui/empty-state.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { RecipeRow } from '../../ui/recipes/recipe-row.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useRecipeSearch } from '../browse/use-recipe-search.ts';
import { openPaywall } from '../paywall/open-paywall.ts';
import { buildEntryHref } from './build-entry-href.ts';
import { APPEARANCES, getEntryAppearance } from './entry-appearance.ts';
import { EntryKindChoices, type EntryContent } from './entry-kind-choices.tsx';
import { EntryThumbnail } from './entry-thumbnail.tsx';
import { formatDateLabel } from './format-plan-date.ts';
import { useDateParam } from './use-date-param.ts';
import { useDietaryWarning } from './use-dietary-warning.ts';
import { usePlanEditor } from './use-plan-editor.ts';
import { usePlanSheet } from './use-plan-sheet.ts';
import { useSuggestedRecipes, type Suggestion } from './use-suggested-recipes.ts';

const SUGGESTION_COUNT = 30;

/** Adds an entry to the route's `date`, or replaces the one with its `planEntryId`. */
export function ChooseEntrySheet(): ReactElement {
  const date = useDateParam();
  const { plan, group: replacedGroup, submitSheet } = usePlanSheet();
  const { addEntry } = usePlanEditor();
  const { confirmRecipes } = useDietaryWarning();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const matches = useRecipeSearch(query);
  const suggestions = useSuggestedRecipes(plan, date, SUGGESTION_COUNT);

  function chooseEntry(content: EntryContent): void {
    submitSheet(() => addEntry({ date, ...content }, replacedGroup ? [replacedGroup] : []));
  }

  async function chooseRecipe(recipe: CatalogRecipe): Promise<void> {
    if (recipe.requiresEntitlement) openPaywall();
    else if (await confirmRecipes([recipe])) chooseEntry({ kind: 'recipe', recipeId: recipe.id });
  }

  function openTextSheet(): void {
    router.replace(
      replacedGroup ? buildEntryHref('text', replacedGroup) : `/plan/text?date=${date}`,
    );
  }

  const labels = replacedGroup
    ? {
        title: 'Replace dinner',
        subtitle: `${formatDateLabel(date, plan.today)}: ${getEntryAppearance(plan, replacedGroup).title}`,
      }
    : {
        title: plan.groupsByDate.has(date) ? 'Add another dish' : 'Choose a dinner',
        subtitle: formatCalendarDate(date, 'full'),
      };
  const header =
    query === '' ? (
      <>
        <EntryKindChoices
          plan={plan}
          date={date}
          onChoose={chooseEntry}
          onWriteText={openTextSheet}
        />
        <SectionHeader title="Good with your week" size="small" />
      </>
    ) : (
      <ListGroup>
        <ListRow
          title={`Plan “${query}”`}
          subtitle="No recipe, nothing to buy"
          leading={<EntryThumbnail appearance={APPEARANCES.text} size={40} isRound />}
          onPress={() => chooseEntry({ kind: 'text', text: query })}
        />
      </ListGroup>
    );

  return (
    <Sheet {...labels} isScrollable={false}>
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
        data={query === '' ? suggestions : matches.map((recipe) => ({ recipe }))}
        keyExtractor={({ recipe }) => recipe.id}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.section}
        renderItem={({ item: { recipe, reason } }) => (
          <RecipeRow
            recipe={recipe}
            eyebrow={reason}
            style={styles.row}
            onPress={() => void chooseRecipe(recipe)}
          />
        )}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title="No recipes found"
            message="Search for another dish, ingredient or cuisine."
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs },
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  row: { paddingVertical: 6 },
});
