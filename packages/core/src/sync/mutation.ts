import type { AnyObjectSchema } from 'yup';
import { COLLECTION_MUTATIONS } from '../collections/collection-mutations.ts';
import { FOOD_DECLARATION_MUTATIONS } from '../diets/food-declaration-mutations.ts';
import { EATER_MUTATIONS } from '../eaters/eater-mutations.ts';
import { FEEDBACK_MUTATIONS } from '../feedback/feedback-mutations.ts';
import { GROCERY_MUTATIONS } from '../grocery/grocery-mutations.ts';
import { RECIPE_MUTATIONS } from '../import/recipe-mutations.ts';
import { PLAN_MUTATIONS } from '../plan/plan-mutations.ts';
import { PLAN_SETTINGS_MUTATIONS } from '../plan/plan-settings.ts';
import type { InferMutation, MutationDefinition } from '../rows/define-mutation.ts';
import type { SyncedRow } from '../rows/synced-row.ts';
import type { RowTypes, TableName } from './scope-rows.ts';

/** A definition whose row type is that of the table that it names. */
type TableMutationDefinition = {
  [Name in TableName]: MutationDefinition<Name, RowTypes[Name], AnyObjectSchema>;
}[TableName];

const MUTATION_DEFINITIONS = {
  ...GROCERY_MUTATIONS,
  ...PLAN_MUTATIONS,
  ...PLAN_SETTINGS_MUTATIONS,
  ...COLLECTION_MUTATIONS,
  ...RECIPE_MUTATIONS,
  ...FEEDBACK_MUTATIONS,
  ...FOOD_DECLARATION_MUTATIONS,
  ...EATER_MUTATIONS,
} satisfies Record<string, TableMutationDefinition>;

export type MutationType = keyof typeof MUTATION_DEFINITIONS;

export const MUTATION_TYPES = Object.keys(MUTATION_DEFINITIONS) as MutationType[];

export type Mutation<Type extends MutationType = MutationType> = InferMutation<
  Pick<typeof MUTATION_DEFINITIONS, Type>
>;

export function getMutationDefinition(
  type: MutationType,
): MutationDefinition<TableName, SyncedRow, AnyObjectSchema> {
  return MUTATION_DEFINITIONS[type];
}
