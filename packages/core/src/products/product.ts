/** How a food is sold, measured and stored. */
export interface Product {
  /** Days from the purchase for which the list counts on the food. */
  shelfLifeDays: number;
  /** Days for which the rest of an opened can, carton or jar keeps, if that is shorter. */
  openedShelfLifeDays?: number;
  /** Whether the food is measured by volume in metric units. */
  isLiquid?: true;
  /**
   * The weight of one `cup`, one piece (`count`), one usual `package`, and one of any other unit
   * such as `clove`.
   */
  gramsPerUnit: Record<string, number>;
  /** The key of `gramsPerUnit` that the list rounds up to. Without it, the merged amount is shown. */
  purchaseUnit?: string;
  /** The food that a recipe's need is bought as. One piece of it yields `gramsPerUnit.count`. */
  sourceFoodName?: string;
  /** Whether one purchase covers every need until it expires, as a jar of a spice does. */
  coversAnyAmount?: true;
  /** The default of `FoodSettings.isAlwaysInStock`. */
  isAlwaysInStock?: true;
}

/** The record format of the data files: foods that are sold and stored alike. */
export interface ProductGroup extends Omit<Product, 'gramsPerUnit'> {
  /** Each key lists canonical food names, separated by ", ". Packages have usual US sizes. */
  foods: Record<string, Product['gramsPerUnit']>;
}

/** The fields of a food that is used by the spoon, so that no few recipes finish a package. */
export const STAPLE_FIELDS = { shelfLifeDays: 90, coversAnyAmount: true } as const;
