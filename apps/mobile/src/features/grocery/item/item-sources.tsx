import type { EntryPortion, GroceryItem } from '@weeknight/core/grocery/grocery-item.ts';
import type { UnitSystem } from '@weeknight/core/quantities/amount.ts';
import { formatAmount } from '@weeknight/core/quantities/format-amount.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../../hooks/use-account.ts';
import { useClientState } from '../../../hooks/use-client.ts';
import { useRecipe } from '../../../hooks/use-recipes.ts';
import { useHasLargeText } from '../../../ui/font-scale.tsx';
import { ListGroup } from '../../../ui/list-group.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { RecipeImage } from '../../../ui/recipes/recipe-image.tsx';
import { RADII } from '../../../ui/theme/tokens.ts';

function formatShare(
  { entry, quantity }: EntryPortion,
  unitSystem: UnitSystem,
): string | undefined {
  if (!quantity) return undefined;
  const text = formatAmount({ quantity: Math.abs(quantity), unit: entry.unit }, unitSystem);
  if (entry.source.type !== 'adjustment') return text;
  return quantity < 0 ? `−${text}` : `+${text}`;
}

/** Shows how the item's amount adds up: recipes by date, then manual adds, then the edit. */
export function ItemSources({ item }: { item: GroceryItem }): ReactElement {
  const planEntries = useClientState((state) => state.sharedRows.planEntries);

  function getDate({ entry: { source } }: EntryPortion): CalendarDate | undefined {
    return source.type === 'plan' ? planEntries.get(source.planEntryId)?.date : undefined;
  }

  const recipePortions = item.portions
    .filter(({ recipeId }) => recipeId !== null)
    .sort((left, right) => (getDate(left) ?? '').localeCompare(getDate(right) ?? ''));
  const typedPortions = item.portions.filter(
    ({ recipeId, quantity }) => recipeId === null && quantity !== 0,
  );
  return (
    <ListGroup title="Needed for">
      {[...recipePortions, ...typedPortions.reverse()].map((portion) => (
        <SourceRow key={portion.entry.id} portion={portion} date={getDate(portion)} />
      ))}
    </ListGroup>
  );
}

function SourceRow({
  portion,
  date,
}: {
  portion: EntryPortion;
  date?: CalendarDate;
}): ReactElement {
  const recipe = useRecipe(portion.recipeId ?? '');
  const shareText = formatShare(portion, useAccount().user.units);
  const hasLargeText = useHasLargeText();
  const { type } = portion.entry.source;
  if (type === 'manual') return <ListRow title="Added by hand" icon={Plus} value={shareText} />;
  if (type === 'adjustment')
    return <ListRow title="Amount edited" icon={Pencil} value={shareText} />;
  return (
    <ListRow
      title={recipe?.title ?? 'A deleted recipe'}
      subtitle={date && formatCalendarDate(date, 'full')}
      leading={!hasLargeText && <RecipeImage image={recipe?.image ?? null} style={styles.image} />}
      value={shareText}
    />
  );
}

const styles = StyleSheet.create({ image: { width: 36, height: 36, borderRadius: RADII.pill } });
