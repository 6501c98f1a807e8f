import { findFood } from '../../foods/find-food.ts';
import type { Ingredient } from '../../ingredients/ingredient.ts';
import type { MainProtein } from '../recipe.ts';

const ANIMAL_PROTEINS = new Set<MainProtein | null>([
  'chicken',
  'turkey',
  'beef',
  'pork',
  'lamb',
  'fish',
  'shellfish',
  'egg',
]);
const RAW_AISLES = new Set(['Meat and Seafood', 'Dairy and Eggs', 'Frozen']);
const COOKED_OR_CURED =
  /\b(?:cooked|precooked|boiled|rotisserie|pulled|leftover|roast beef|smoked|cured|deli|bacon|pancetta|guanciale|prosciutto|ham|salami|soppressata|pepperoni|mortadella|pastrami|kielbasa|andouille|spanish chorizo|nduja|hot dogs?|lox|crab ?meat)\b/i;

/** Returns the kind of raw meat, seafood or egg that `ingredient` is, or null for any other food. */
export function getRawProtein({ name, aisle, note }: Ingredient): MainProtein | null {
  const food = findFood(name);
  if (!food || !ANIMAL_PROTEINS.has(food.mainProtein) || !RAW_AISLES.has(aisle)) return null;
  return COOKED_OR_CURED.test(`${food.name}, ${name}, ${note ?? ''}`) ? null : food.mainProtein;
}
