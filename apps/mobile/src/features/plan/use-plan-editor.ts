import { buildUnlinkMutations } from '@weeknight/core/grocery/recipe-entries.ts';
import {
  buildAddEntryMutations,
  buildRestoreEntryMutation,
  createManualEntry,
} from '@weeknight/core/plan/plan-edits.ts';
import type { PlanEntry } from '@weeknight/core/plan/plan-entry.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { useServices } from '../../services/services-provider.tsx';
import { playImpactHaptic } from '../../ui/haptics.ts';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';
import { formatNightName } from './planned-night.ts';
import type { Plan } from './use-plan.ts';

type NewEntry = Omit<Parameters<typeof createManualEntry>[0], 'id'>;

interface PlanEditor {
  /** Each entry replaces the one on its date. */
  addEntries: (newEntries: NewEntry[]) => void;
  /** Swaps with the entry on `date`, if there is one. */
  moveEntry: (entry: PlanEntry, date: CalendarDate) => void;
  removeEntry: (entry: PlanEntry) => void;
}

/** Returns the manual edits of the plan. Each shows a toast with Undo. */
export function usePlanEditor({ entriesByDate, recipesById, today }: Plan): PlanEditor {
  const { client, generateId } = useServices();
  const showToast = useShowToast();

  function applyEdit(message: string, mutations: Mutation[], undoMutations: Mutation[]): void {
    client.applyMutations(mutations);
    playImpactHaptic();
    showToast({
      message,
      action: { label: 'Undo', onPress: () => client.applyMutations(undoMutations) },
    });
  }

  function addEntries(newEntries: NewEntry[]): void {
    const { sharedRows } = client.store.getState();
    const entries = newEntries.map((entry) => createManualEntry({ ...entry, id: generateId() }));
    const mutations = entries.flatMap((entry) =>
      buildAddEntryMutations(sharedRows, entry, recipesById.get(entry.recipeId ?? '') ?? null),
    );
    const undoMutations = entries.map(({ id, date }): Mutation => {
      const replacedEntry = entriesByDate.get(date);
      return replacedEntry
        ? buildRestoreEntryMutation(replacedEntry, id)
        : { type: 'deletePlanEntry', id };
    });
    const unlinkMutations = entries.flatMap(({ recipeId }) => {
      const recipe = recipesById.get(recipeId ?? '');
      return recipe && !recipe.requiresEntitlement ? buildUnlinkMutations(sharedRows, recipe) : [];
    });
    const names = entries.map(({ date }) => formatNightName(date, today));
    const message = `Planned for ${names.length === 1 ? names[0] : `${names.length} nights`}`;
    applyEdit(message, mutations, [...undoMutations, ...unlinkMutations]);
  }

  function moveEntry({ id, date: previousDate }: PlanEntry, date: CalendarDate): void {
    const swappedEntryId = entriesByDate.get(date)?.id ?? null;
    applyEdit(
      `Moved to ${formatNightName(date, today)}`,
      [{ type: 'movePlanEntry', id, date, swappedEntryId }],
      [{ type: 'movePlanEntry', id, date: previousDate, swappedEntryId }],
    );
  }

  function removeEntry(entry: PlanEntry): void {
    applyEdit(
      `Removed from ${formatNightName(entry.date, today)}`,
      [{ type: 'deletePlanEntry', id: entry.id }],
      [buildRestoreEntryMutation(entry, null)],
    );
  }

  return { addEntries, moveEntry, removeEntry };
}
