import type { Substitution } from '../substitutions/substitution.ts';
import { getDatePart, type LocalDateTime } from '../time/local-date-time.ts';
import { findLeftoversSource, listLeftovers } from './leftovers.ts';
import type { PlanEntryFields } from './plan-entry.ts';
import type { PlanGroup } from './plan-groups.ts';
import type { PlanMutation } from './plan-mutations.ts';
import { findReusableGroup, listUpcomingRecipeGroups } from './plan-queries.ts';

/** The plan and the device's local time when the user acts. */
export interface PlanEditContext {
  groups: readonly PlanGroup[];
  now: LocalDateTime;
  defaultServings: number;
  generateId: () => string;
  /** Returns the substitutions that the eaters need in a recipe. */
  getSubstitutions: (recipeId: string) => Substitution[];
}

export type NewEntry = Pick<PlanEntryFields, 'date' | 'kind'> & Partial<PlanEntryFields>;

export type ListedRecipe = Pick<PlanEntryFields, 'servings' | 'strategy'> & {
  recipeId: string;
  substitutions?: Substitution[];
};

type UpdateMutation = Extract<PlanMutation, { type: 'updatePlanEntries' }>;
export type EntryChanges = UpdateMutation['changes'];

function getEntrySubstitutions(
  { getSubstitutions }: Pick<PlanEditContext, 'getSubstitutions'>,
  { kind, recipeId, substitutions }: NewEntry,
): Substitution[] {
  return substitutions ?? (kind === 'recipe' && recipeId ? getSubstitutions(recipeId) : []);
}

/** The defaults are those of an entry that the user picked: adapted, listed and locked against proposals. */
export function buildCreateMutation(
  context: Omit<PlanEditContext, 'groups'>,
  newEntry: NewEntry,
): PlanMutation {
  const { now, defaultServings, generateId } = context;
  return {
    type: 'addPlanEntry',
    entry: {
      id: generateId(),
      recipeId: null,
      text: null,
      strategy: 'quickest',
      servings: defaultServings,
      nightLoad: 'manual',
      locked: true,
      isListed: true,
      excludedFoodKeys: [],
      plannedAt: now,
      cookedAt: null,
      ...newEntry,
      substitutions: getEntrySubstitutions(context, newEntry),
    },
  };
}

export function buildUpdateMutation({ ids }: PlanGroup, changes: EntryChanges): UpdateMutation {
  return { type: 'updatePlanEntries', ids, changes };
}

/** Lists the leftovers that would not exist without `sources`. */
export function listDependentLeftovers(
  groups: readonly PlanGroup[],
  sources: readonly PlanGroup[],
): PlanGroup[] {
  return sources
    .filter((source) => source.cookedAt === null)
    .flatMap((source) => listLeftovers(groups, source));
}

/** Removes `removedGroups`, and the leftovers of the uncooked ones. */
export function buildRemoveMutations(
  groups: readonly PlanGroup[],
  removedGroups: readonly PlanGroup[],
): PlanMutation[] {
  return [...removedGroups, ...listDependentLeftovers(groups, removedGroups)].map((group) =>
    buildUpdateMutation(group, { deleted: true }),
  );
}

/** Locks the recipe that `leftovers` names, so that no proposal replaces it. */
export function buildSourceLockMutations(
  groups: readonly PlanGroup[],
  { kind, date, recipeId = null }: NewEntry,
): PlanMutation[] {
  const source = findLeftoversSource(groups, { kind, date, recipeId });
  return source && !source.locked ? [buildUpdateMutation(source, { locked: true })] : [];
}

export function listExcludedFoodKeys(groups: readonly PlanGroup[]): string[] {
  return [...new Set(groups.flatMap((group) => group.excludedFoodKeys))];
}

function buildReuseMutations(
  context: PlanEditContext,
  group: PlanGroup,
  newEntry: NewEntry,
): PlanMutation[] {
  const { date, servings, strategy, cookedAt, text, excludedFoodKeys = [] } = newEntry;
  const changes = {
    date,
    plannedAt: context.now,
    servings,
    strategy,
    cookedAt,
    text,
    locked: true,
  };
  const substitutions = getEntrySubstitutions(context, newEntry);
  return [
    buildUpdateMutation(group, { ...changes, substitutions }),
    ...excludedFoodKeys.map((foodKey) => buildExclusionMutation(group, foodKey, true)),
  ];
}

/** The leftovers of a replaced recipe come from its replacement, if that is a recipe. */
function buildDisplaceMutations(
  groups: readonly PlanGroup[],
  replacedGroups: readonly PlanGroup[],
  { kind, recipeId }: NewEntry,
): PlanMutation[] {
  if (kind !== 'recipe') return buildRemoveMutations(groups, replacedGroups);
  return [
    ...replacedGroups.map((group) => buildUpdateMutation(group, { deleted: true })),
    ...listDependentLeftovers(groups, replacedGroups).map((leftovers) =>
      buildUpdateMutation(leftovers, { recipeId }),
    ),
  ];
}

/**
 * Adds `newEntry` in place of `replacedGroups`. It inherits their exclusions and, unless it has its
 * own, their servings. Servings that include leftovers are never reduced. A recipe that is upcoming on
 * that date or without a date is updated instead.
 */
export function buildAddMutations(
  context: PlanEditContext,
  newEntry: NewEntry,
  replacedGroups: readonly PlanGroup[] = [],
): PlanMutation[] {
  const { groups, now, defaultServings } = context;
  const { kind, recipeId, date } = newEntry;
  const reusedGroup =
    kind === 'recipe' && recipeId
      ? findReusableGroup(groups, { recipeId, date }, getDatePart(now))
      : undefined;
  const displacedGroups = replacedGroups.filter((group) => group.id !== reusedGroup?.id);
  const source = displacedGroups.find((group) => listLeftovers(groups, group).length > 0);
  const entry = {
    ...newEntry,
    excludedFoodKeys: listExcludedFoodKeys(replacedGroups),
    ...(source && { servings: Math.max(source.servings, newEntry.servings ?? 0) }),
  };
  const servings = replacedGroups[0]?.servings ?? defaultServings;
  return [
    ...buildDisplaceMutations(groups, displacedGroups, newEntry),
    ...(reusedGroup
      ? buildReuseMutations(context, reusedGroup, entry)
      : [buildCreateMutation(context, { servings, ...entry })]),
    ...buildSourceLockMutations(groups, newEntry),
  ];
}

export function buildExclusionMutation(
  { ids }: PlanGroup,
  foodKey: string,
  isExcluded: boolean,
): PlanMutation {
  return { type: 'setFoodExcluded', ids, foodKey, isExcluded };
}

/**
 * "Add to grocery list". It adds an undated entry, or lists the recipe's unlisted upcoming entry. It
 * returns no mutation if the recipe is on the list already.
 */
export function buildListRecipeMutations(
  context: PlanEditContext,
  listedRecipe: ListedRecipe,
): PlanMutation[] {
  const today = getDatePart(context.now);
  const groups = listUpcomingRecipeGroups(context.groups, listedRecipe.recipeId, today);
  if (groups.some((group) => group.isListed)) return [];
  return groups[0]
    ? [buildUpdateMutation(groups[0], { isListed: true })]
    : [
        buildCreateMutation(context, {
          date: null,
          kind: 'recipe',
          locked: false,
          ...listedRecipe,
        }),
      ];
}
