import { listActiveRows, type Table } from '../rows/table.ts';
import { mergeSubstitutions } from '../substitutions/substitution.ts';
import { compareText } from '../text/compare-text.ts';
import { addCalendarDays, type CalendarDate } from '../time/calendar-date.ts';
import { getDatePart, getEndOfDate, type LocalDateTime } from '../time/local-date-time.ts';
import type { PlanEntry } from './plan-entry.ts';

const UNDATED_ENTRY_LIFETIME_DAYS = 7;

/** Equal entries, which show and count once. Its other fields are those of the oldest dated entry. */
export interface PlanGroup extends PlanEntry {
  ids: string[];
  consumedAt: LocalDateTime;
}

const groupsByTable = new WeakMap<Table<PlanEntry>, PlanGroup[]>();

function getConsumptionTime({ date, plannedAt, cookedAt }: PlanEntry): LocalDateTime {
  const endTime = getEndOfDate(
    date ?? addCalendarDays(getDatePart(plannedAt), UNDATED_ENTRY_LIFETIME_DAYS),
  );
  return cookedAt !== null && cookedAt < endTime ? cookedAt : endTime;
}

function createGroup(entry: PlanEntry): PlanGroup {
  return { ...entry, ids: [entry.id], consumedAt: getConsumptionTime(entry) };
}

function addDatedEntry(group: PlanGroup, entry: PlanEntry): void {
  group.ids.push(entry.id);
  group.servings = Math.max(group.servings, entry.servings);
  group.locked ||= entry.locked;
  group.isListed ||= entry.isListed;
  group.excludedFoodKeys = [...new Set([...group.excludedFoodKeys, ...entry.excludedFoodKeys])];
  group.substitutions = mergeSubstitutions(group.substitutions, entry.substitutions);
  group.text ??= entry.text;
  group.cookedAt ??= entry.cookedAt;
  group.consumedAt = getConsumptionTime(group);
}

/** Whether `group` and `entry` have the same recipe and were both upcoming at some time. */
function canJoinGroup(group: PlanGroup, entry: PlanEntry): boolean {
  return (
    group.recipeId === entry.recipeId &&
    group.kind === entry.kind &&
    entry.plannedAt < group.consumedAt &&
    group.plannedAt < getConsumptionTime(entry)
  );
}

function compareConsumptionTimes(left: PlanGroup, right: PlanGroup): number {
  return compareText(left.consumedAt, right.consumedAt) || compareAges(left, right);
}

function compareAges(left: PlanEntry, right: PlanEntry): number {
  return left.createdAt - right.createdAt || compareText(left.id, right.id);
}

function groupEntries(entries: PlanEntry[]): PlanGroup[] {
  const datedGroups = new Map<string, PlanGroup>();
  for (const entry of entries.filter(({ date }) => date !== null)) {
    const key = `${entry.date}/${entry.kind}/${entry.recipeId ?? entry.text}`;
    const group = datedGroups.get(key);
    if (group) addDatedEntry(group, entry);
    else datedGroups.set(key, createGroup(entry));
  }

  const groups = [...datedGroups.values()].sort(compareConsumptionTimes);
  for (const entry of entries.filter(({ date }) => date === null)) {
    const group = groups.find((candidate) => canJoinGroup(candidate, entry));
    if (group) group.ids.push(entry.id);
    else groups.push(createGroup(entry));
  }
  return groups.sort(compareConsumptionTimes);
}

/** Lists the plan as users see it, by consumption time. The result is cached for each table. */
export function listPlanGroups(planEntries: Table<PlanEntry>): readonly PlanGroup[] {
  const groups =
    groupsByTable.get(planEntries) ?? groupEntries(listActiveRows(planEntries).sort(compareAges));
  groupsByTable.set(planEntries, groups);
  return groups;
}

export function isUpcoming({ cookedAt, consumedAt }: PlanGroup, today: CalendarDate): boolean {
  return cookedAt === null && consumedAt > today;
}
