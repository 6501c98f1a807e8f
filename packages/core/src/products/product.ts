/** How a food is sold, measured and stored. */
export interface Product {
  /** Days from the purchase for which the list counts on the food. */
  shelfLifeDays: number;
  /** Whether the food is measured by volume in metric units. */
  isLiquid?: true;
  /** The weight of one `cup`, one piece (`count`), and one of any other unit such as `clove`. */
  gramsPerUnit: Record<string, number>;
  /** The key of `gramsPerUnit` that the list rounds up to. Without it, the merged amount is shown. */
  purchaseUnit?: string;
  /** Whether one purchase covers every need until it expires, as a jar of a spice does. */
  coversAnyAmount?: true;
  /** The default of `FoodSettings.isAlwaysInStock`. */
  isAlwaysInStock?: true;
}
