import { applyMutation } from '../../sync/apply-mutation.ts';
import { parseMutation } from '../../sync/parse-mutation.ts';
import { applyRowChanges, EMPTY_SCOPE_ROWS, type ScopeRows } from '../../sync/scope-rows.ts';
import { formatCalendarDate } from '../../time/format-date.ts';
import type { PlanEditContext } from '../plan-edits.ts';
import type { PlanEntryFields } from '../plan-entry.ts';
import { listPlanGroups, type PlanGroup } from '../plan-groups.ts';
import type { PlanMutation } from '../plan-mutations.ts';
import { buildUndoMutations } from '../undo-mutations.ts';
import { createEntry, createEntryTable, MONDAY } from './plan-fixtures.ts';

export const NOW = `${MONDAY}T17:00:00`;

function getGroupName({ kind, recipeId }: PlanGroup) {
  return kind === 'recipe' ? recipeId : [kind, recipeId].filter(Boolean).join(' of ');
}

/** A plan at `NOW`. Mutations pass through JSON and the server's validation. */
export class TestPlan {
  rows: ScopeRows;
  private time = 1000;

  constructor(...entries: Partial<PlanEntryFields>[]) {
    this.rows = { ...EMPTY_SCOPE_ROWS, planEntries: createEntryTable(entries.map(createEntry)) };
  }

  get groups() {
    return listPlanGroups(this.rows.planEntries);
  }

  get context(): PlanEditContext {
    const generateId = () => crypto.randomUUID();
    return {
      groups: this.groups,
      now: NOW,
      defaultServings: 4,
      generateId,
      getSubstitutions: () => [],
    };
  }

  /** Returns the mutations of Undo. */
  applyMutations(mutations: PlanMutation[]) {
    const undoMutations = buildUndoMutations(this.rows.planEntries, mutations);
    for (const json of mutations.map((mutation) => JSON.stringify(mutation))) {
      const mutation = parseMutation(JSON.parse(json));
      if (!mutation) throw new Error(`Invalid mutation: ${json}`);
      const context = { userId: 'user', deviceId: 'device', editedAt: this.time++ };
      this.rows = applyRowChanges(this.rows, applyMutation(this.rows, mutation, context));
    }
    return undoMutations;
  }

  /** `name` is a recipe id, a kind, or "leftovers of" and a recipe id. */
  getGroup(name: string) {
    const group = this.groups.find((candidate) => getGroupName(candidate) === name);
    if (!group) throw new Error(`No group "${name}" in: ${this.describeGroups().join('; ')}`);
    return group;
  }

  /** Returns lines such as "Mon 18 soup", "Tue 19 leftovers of soup" and "undated dal". */
  describeGroups() {
    return this.groups.map((group) => {
      const dateText = group.date ? formatCalendarDate(group.date, 'weekdayAndDay') : 'undated';
      return `${dateText} ${getGroupName(group)}${group.cookedAt ? ', cooked' : ''}`;
    });
  }
}
