import { array, object, string } from 'yup';
import { keySchema } from '../api/field-schemas.ts';
import { FOOD_COMPONENTS } from '../foods/food.ts';
import { defineMutation } from '../rows/define-mutation.ts';
import { createRow, updateRow, updateRowById } from '../rows/synced-row.ts';
import type { Table } from '../rows/table.ts';
import type { FoodDeclaration } from './food-declaration.ts';

export const FOOD_DECLARATION_MUTATIONS = {
  /** `id` is derived from `name`, so two members who declare one food write one row. */
  declareFood: defineMutation({
    tableName: 'foodDeclarations',
    schema: object({
      id: keySchema,
      name: keySchema,
      components: array(string().oneOf(FOOD_COMPONENTS).required())
        .max(FOOD_COMPONENTS.length)
        .required(),
    }),
    listTargetIds: ({ id }) => [id],
    apply(declarations: Table<FoodDeclaration>, { id, name, components }, context) {
      const declaration = declarations.get(id) ?? createRow({ id, name, components }, context);
      return [updateRow(declaration, { components, deleted: false }, context)];
    },
  }),

  deleteFoodDeclaration: defineMutation({
    tableName: 'foodDeclarations',
    schema: object({ id: keySchema }),
    listTargetIds: ({ id }) => [id],
    apply: (declarations: Table<FoodDeclaration>, { id }, context) =>
      updateRowById(declarations, id, { deleted: true }, context),
  }),
};
