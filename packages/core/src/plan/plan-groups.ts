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
const groupsByEntry = new WeakMap<PlanEntry, PlanGroup>();

function getConsumptionTime({ date, plannedAt, cookedAt }: PlanEntry): LocalDateTime {
  const endTime = getEndOfDate(
    date ?? addCalendarDays(getDatePart(plannedAt), UNDATED_ENTRY_LIFETIME_DAYS),
  );
  return cookedAt !== null && cookedAt < endTime ? cookedAt : endTime;
}

/** Returns the group of `entry` alone. It keeps its identity for as long as the entry does. */
function getSingleGroup(entry: PlanEntry): PlanGroup {
  const group = groupsByEntry.get(entry) ?? {
    ...entry,
    ids: [entry.id],
    consumedAt: getConsumptionTime(entry),
  };
  groupsByEntry.set(entry, group);
  return group;
}

function addDatedEntry(group: PlanGroup, entry: PlanEntry): PlanGroup {
  const cookedAt = group.cookedAt ?? entry.cookedAt;
  return {
    ...group,
    ids: [...group.ids, entry.id],
    servings: Math.max(group.servings, entry.servings),
    locked: group.locked || entry.locked,
    isListed: group.isListed || entry.isListed,
    excludedFoodKeys: [...new Set([...group.excludedFoodKeys, ...entry.excludedFoodKeys])],
    substitutions: mergeSubstitutions(group.substitutions, entry.substitutions),
    text: group.text ?? entry.text,
    cookedAt,
    consumedAt: getConsumptionTime({ ...group, cookedAt }),
  };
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
  const singleGroups = entries.map(getSingleGroup);
  const duplicatesByKey = Map.groupBy(
    singleGroups.filter(({ date }) => date !== null),
    ({ date, kind, recipeId, text }) => `${date}/${kind}/${recipeId ?? text}`,
  );
  const groups = Array.from(duplicatesByKey.values(), (duplicates) =>
    duplicates.sort(compareAges).reduce(addDatedEntry),
  ).sort(compareConsumptionTimes);

  for (const entry of singleGroups.filter(({ date }) => date === null).sort(compareAges)) {
    const index = groups.findIndex((candidate) => canJoinGroup(candidate, entry));
    const group = groups[index];
    if (group) groups[index] = { ...group, ids: [...group.ids, entry.id] };
    else groups.push(entry);
  }
  return groups.sort(compareConsumptionTimes);
}

/** Lists the plan as users see it, by consumption time. The result is cached for each table. */
export function listPlanGroups(planEntries: Table<PlanEntry>): readonly PlanGroup[] {
  const groups = groupsByTable.get(planEntries) ?? groupEntries(listActiveRows(planEntries));
  groupsByTable.set(planEntries, groups);
  return groups;
}

export function isUpcoming({ cookedAt, consumedAt }: PlanGroup, today: CalendarDate): boolean {
  return cookedAt === null && consumedAt > today;
}
