import { array, number, object } from 'yup';
import { defineMutation } from '../rows/define-mutation.ts';
import { createRow, updateRow, type SyncedRow } from '../rows/synced-row.ts';
import type { Table } from '../rows/table.ts';
import { DAYS_PER_WEEK } from '../time/calendar-date.ts';

const PLAN_SETTINGS_ID = 'default';

export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export interface PlanSettings extends SyncedRow {
  /** The weekdays that a proposal fills, with 0 for Sunday. */
  cookingWeekdays: number[];
}

export const PLAN_SETTINGS_MUTATIONS = {
  setCookingWeekdays: defineMutation({
    tableName: 'planSettings',
    schema: object({
      cookingWeekdays: array(number().oneOf(ALL_WEEKDAYS).required()).max(DAYS_PER_WEEK).required(),
    }),
    listTargetIds: () => [PLAN_SETTINGS_ID],
    apply(planSettings: Table<PlanSettings>, { cookingWeekdays }, context) {
      const settings =
        planSettings.get(PLAN_SETTINGS_ID) ??
        createRow({ id: PLAN_SETTINGS_ID, cookingWeekdays }, context);
      return [updateRow(settings, { cookingWeekdays }, context)];
    },
  }),
};

export function getCookingWeekdays(planSettings: Table<PlanSettings>): number[] {
  return planSettings.get(PLAN_SETTINGS_ID)?.cookingWeekdays ?? ALL_WEEKDAYS;
}
