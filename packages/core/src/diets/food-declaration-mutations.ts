import { array, object, type StringSchema } from 'yup';
import { keySchema, nameSchema } from '../api/field-schemas.ts';
import type { FoodComponent } from '../foods/food.ts';
import { defineMutation } from '../rows/define-mutation.ts';
import { createRow, updateRow, updateRowById } from '../rows/synced-row.ts';
import type { Table } from '../rows/table.ts';
import type { FoodDeclaration } from './food-declaration.ts';

const MAX_COMPONENT_COUNT = 100;

/** Accepts any name, because an edit repeats the components that it received from a newer server. */
const componentSchema = nameSchema as StringSchema<FoodComponent>;
const componentsSchema = array(componentSchema).max(MAX_COMPONENT_COUNT);

export const FOOD_DECLARATION_MUTATIONS = {
  /** `id` is derived from `name`, so two members who declare one food write one row. */
  declareFood: defineMutation({
    tableName: 'foodDeclarations',
    schema: object({
      id: keySchema,
      name: keySchema,
      components: componentsSchema.required(),
      /** The components that the user edited. Any other stays, since it may be an allergen. */
      seenComponents: componentsSchema,
    }),
    listTargetIds: ({ id }) => [id],
    apply(declarations: Table<FoodDeclaration>, { id, name, components, seenComponents }, context) {
      const row = declarations.get(id) ?? createRow({ id, name, components }, context);
      if (row.deleted) return [updateRow(row, { components, deleted: false }, context)];
      const unseenComponents = row.components.filter((value) => !seenComponents?.includes(value));
      const mergedRow = { ...row, components: [...new Set([...unseenComponents, ...components])] };
      return [updateRow(mergedRow, { deleted: false }, context)];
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
