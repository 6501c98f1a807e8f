import type { Amount } from '../quantities/amount.ts';
import type { Aisle } from '../foods/aisles.ts';

/** The structured form of one ingredient line. */
export interface ParsedIngredient {
  /** The author's words without size or preparation, before alias lookup. */
  name: string;
  /** Exact value, or the lower bound of a range. Null for "salt to taste". */
  quantity: number | null;
  /** Upper bound of a range such as "4-5". */
  quantityMax: number | null;
  unit: string | null;
  /** The "13.5 oz" of "2 (13.5 oz) cans". It does not scale. */
  packageSize: Amount | null;
  /** The "120 ml" of "1/2 cup (120 ml)". It scales with `quantity`. */
  alternativeAmount: Amount | null;
  /** Size, preparation and remarks: "large, thinly sliced". */
  note: string | null;
  /** True for "optional", "if desired" and a serving suggestion. The words stay in `note`. */
  isOptional: boolean;
  aisle: Aisle;
  /** The heading above the line, in an import that has groups: "For the sauce". */
  group?: string;
}

export interface Ingredient extends ParsedIngredient {
  /** Unique within the recipe and derived from the food's name. Steps and grocery entries refer to it. */
  key: string;
  /** The foods that can replace it, in order of preference. Null means that it can be left out. */
  substitutes?: (string | null)[];
}
