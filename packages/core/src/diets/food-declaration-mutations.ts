import { array, object, type StringSchema } from 'yup';
import { keySchema, nameSchema } from '../api/field-schemas.ts';
import type { FoodComponent } from '../foods/food.ts';
import { defineMutation } from '../rows/define-mutation.ts';
import { createRow, updateField, updateRow } from '../rows/synced-row.ts';
import { listRowsByIds, type Table } from '../rows/table.ts';
import type { FoodDeclaration } from './food-declaration.ts';

const MAX_COMPONENT_COUNT = 100;

/** Accepts any name, because an edit repeats the components that it received from a newer server. */
const componentSchema = nameSchema as StringSchema<FoodComponent>;
const componentsSchema = array(componentSchema).max(MAX_COMPONENT_COUNT);

/** An edit never removes these, since one may be an allergen. */
function listUnseenComponents(
  { components }: FoodDeclaration,
  seenComponents: FoodComponent[] = [],
): FoodComponent[] {
  return components.filter((component) => !seenComponents.includes(component));
}

export const FOOD_DECLARATION_MUTATIONS = {
  /** `id` is derived from `name`, so two members who declare one food write one row. */
  declareFood: defineMutation({
    tableName: 'foodDeclarations',
    schema: object({
      id: keySchema,
      name: keySchema,
      components: componentsSchema.required(),
      /** The components that the user edited. */
      seenComponents: componentsSchema,
    }),
    listTargetIds: ({ id }) => [id],
    apply(declarations: Table<FoodDeclaration>, { id, name, components, seenComponents }, context) {
      const row = declarations.get(id) ?? createRow({ id, name, components }, context);
      const unseenComponents = listUnseenComponents(row, seenComponents);
      const mergedRow = { ...row, components: [...new Set([...unseenComponents, ...components])] };
      return [updateRow(mergedRow, { deleted: false }, context)];
    },
  }),

  /** The tombstone keeps the unseen components, for an Undo or a new declaration to restore. */
  deleteFoodDeclaration: defineMutation({
    tableName: 'foodDeclarations',
    schema: object({ id: keySchema, seenComponents: componentsSchema }),
    listTargetIds: ({ id }) => [id],
    apply: (declarations: Table<FoodDeclaration>, { id, seenComponents }, context) =>
      listRowsByIds(declarations, [id]).map((row) => {
        const components = listUnseenComponents(row, seenComponents);
        return updateField(row, 'deleted', { deleted: true, components }, context);
      }),
  }),
};
