import { getCookedText } from '../plan/mark-cooked.ts';
import { buildCreateMutation } from '../plan/plan-edits.ts';
import type { PlanMutation } from '../plan/plan-mutations.ts';
import type { StrategyName } from '../recipes/recipe.ts';
import { getDatePart, getLocalDateTime } from '../time/local-date-time.ts';

/** An ended cook session, as a device stored it. */
export interface Format1CookingRecord {
  id: string;
  recipeId: string;
  recipeTitle: string;
  strategyName: StrategyName;
  servings: number;
  status: 'done' | 'abandoned';
  /** Milliseconds since the Unix epoch. */
  finishedAt: number;
}

/** The entry is unlisted, so it uses no stock. Its id is the record's, so a repeat adds nothing. */
function convertRecord(record: Format1CookingRecord): PlanMutation {
  const cookedAt = getLocalDateTime(record.finishedAt);
  return buildCreateMutation(
    {
      now: cookedAt,
      defaultServings: record.servings,
      generateId: () => record.id,
      getSubstitutions: () => [],
    },
    {
      date: getDatePart(cookedAt),
      kind: 'recipe',
      recipeId: record.recipeId,
      text: getCookedText(record.recipeTitle),
      strategy: record.strategyName,
      isListed: false,
      cookedAt,
    },
  );
}

/** Adds a cooked plan entry for each finished session. */
export function convertCookingHistory(records: Format1CookingRecord[]): PlanMutation[] {
  return records.filter(({ status }) => status === 'done').map(convertRecord);
}
