import { getCookedText } from '@weeknight/core/plan/mark-cooked.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import { getEndOfDate } from '@weeknight/core/time/local-date-time.ts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { buildEntryHref } from '../plan/build-entry-href.ts';
import { APPEARANCES, getEntryAppearance } from '../plan/entry-appearance.ts';
import { EntryKindChoices, type EntryContent } from '../plan/entry-kind-choices.tsx';
import { formatDateLabel } from '../plan/format-plan-date.ts';
import { useDateParam } from '../plan/use-date-param.ts';
import { usePlanEditor } from '../plan/use-plan-editor.ts';
import { usePlanSheet } from '../plan/use-plan-sheet.ts';
import { RecipePicker } from './recipe-picker.tsx';
import { useSuggestedRecipes } from './use-suggested-recipes.ts';

/** Adds an entry to the route's `date`, or replaces the one with its `planEntryId`. */
export function ChooseEntrySheet(): ReactElement {
  const date = useDateParam();
  const { plan, group: replacedGroup, submitSheet } = usePlanSheet();
  const { addEntry } = usePlanEditor();
  const suggestions = useSuggestedRecipes(plan, date, replacedGroup);

  function chooseEntry(content: EntryContent): void {
    submitSheet(() => addEntry({ date, ...content }, replacedGroup ? [replacedGroup] : []));
  }

  /** A recipe that is noted for a past date was cooked on it. */
  function chooseRecipe({ id, title }: CatalogRecipe): void {
    const cookedFields = { cookedAt: getEndOfDate(date), text: getCookedText(title) };
    chooseEntry({ kind: 'recipe', recipeId: id, ...(date < plan.today && cookedFields) });
  }

  function openTextSheet(): void {
    router.replace(
      replacedGroup ? buildEntryHref('text', replacedGroup) : `/plan/text?date=${date}`,
    );
  }

  function renderHeader(query: string): ReactElement {
    if (query === '')
      return (
        <EntryKindChoices
          plan={plan}
          date={date}
          onChoose={chooseEntry}
          onWriteText={openTextSheet}
        />
      );
    return (
      <ListGroup>
        <ListRow
          title={`Plan “${query}”`}
          subtitle="No recipe, nothing to buy"
          icon={APPEARANCES.text.icon}
          onPress={() => chooseEntry({ kind: 'text', text: query })}
        />
      </ListGroup>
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

  return (
    <Sheet {...labels} isScrollable={false}>
      <RecipePicker
        suggestions={suggestions}
        servings={replacedGroup?.servings ?? plan.defaultServings}
        renderHeader={renderHeader}
        onChoose={chooseRecipe}
      />
    </Sheet>
  );
}
