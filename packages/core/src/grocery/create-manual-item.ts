import type { ParsedIngredient } from '../ingredients/ingredient.ts';
import type { ManualItemFields } from './grocery-rows.ts';
import { getListedFood, getPurchaseAmount } from './recipe-needs.ts';

export function createManualItem(id: string, ingredient: ParsedIngredient): ManualItemFields {
  return {
    id,
    ...getListedFood(ingredient),
    amount: getPurchaseAmount(ingredient),
    packageSize: ingredient.packageSize,
    note: ingredient.note,
  };
}
