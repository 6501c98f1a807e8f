import { getLatestEditTime } from '../rows/synced-row.ts';
import type { GroceryEntry, GrocerySource } from './grocery-entry.ts';
import type { EntryPortion, GroceryItem } from './grocery-item.ts';
import { getBaseUnit, getMergeKey } from './merge-key.ts';
import { sumPortions } from './sum-portions.ts';

type PortionGroup = [EntryPortion, ...EntryPortion[]];

/** An item is named after its first portion, so a user's own words precede a recipe's. */
const NAMING_ORDER: Record<GrocerySource['type'], number> = {
  adjustment: 0,
  manual: 1,
  recipe: 2,
  plan: 2,
};

function comparePortions({ entry: left }: EntryPortion, { entry: right }: EntryPortion): number {
  return (
    NAMING_ORDER[left.source.type] - NAMING_ORDER[right.source.type] ||
    left.createdAt - right.createdAt ||
    (left.id < right.id ? -1 : 1)
  );
}

/** A portion without a quantity has no unit of its own, so it joins the adjustment that gave it one. */
function groupByMergeKey(portions: EntryPortion[]): Map<string, PortionGroup> {
  const adjustmentsByEntryId = new Map<string, GroceryEntry>();
  for (const { entry } of portions) {
    if (entry.source.type !== 'adjustment') continue;
    for (const id of entry.source.adjustedEntryIds) adjustmentsByEntryId.set(id, entry);
  }

  const groups = new Map<string, PortionGroup>();
  for (const portion of portions) {
    const adjustment = portion.quantity === null && adjustmentsByEntryId.get(portion.entry.id);
    const mergeKey = getMergeKey(adjustment || portion.entry);
    const group = groups.get(mergeKey);
    if (group) group.push(portion);
    else groups.set(mergeKey, [portion]);
  }
  return groups;
}

function summarizeSources(
  portions: EntryPortion[],
): Pick<GroceryItem, 'note' | 'sourceRecipeIds' | 'updatedBy' | 'updatedAt'> {
  const notes: string[] = [];
  const sourceRecipeIds: string[] = [];
  let updatedBy: string | null = null;
  let updatedAt = -Infinity;
  for (const { entry, recipeId } of portions) {
    const note = entry.source.type === 'manual' && entry.source.note;
    if (note && !notes.includes(note)) notes.push(note);
    if (recipeId && !sourceRecipeIds.includes(recipeId)) sourceRecipeIds.push(recipeId);
    const editTime = getLatestEditTime(entry);
    if (editTime > updatedAt) {
      updatedAt = editTime;
      updatedBy = entry.updatedBy;
    }
  }
  return { note: notes.join(', ') || null, sourceRecipeIds, updatedBy, updatedAt };
}

function buildItem(mergeKey: string, portions: PortionGroup): GroceryItem {
  const [{ entry, checked }] = portions.sort(comparePortions);
  const { amount, isAmountTyped } = sumPortions(portions, getBaseUnit(entry.unit));
  const { note, sourceRecipeIds, updatedBy, updatedAt } = summarizeSources(portions);
  const { foodKey, name, packageSize, aisle } = entry;
  return {
    id: mergeKey,
    mergeKey,
    foodKey,
    name,
    note,
    amount,
    isAmountTyped,
    packageSize,
    aisle,
    checked,
    sourceRecipeIds,
    updatedBy,
    updatedAt,
    portions,
  };
}

/** Merges `portions`, which have one checked state. Items whose quantities sum to zero are omitted. */
export function mergePortions(portions: EntryPortion[]): GroceryItem[] {
  const items: GroceryItem[] = [];
  groupByMergeKey(portions).forEach((group, mergeKey) => {
    const item = buildItem(mergeKey, group);
    if (item.amount || group.some((portion) => portion.quantity === null)) items.push(item);
  });
  return items;
}
