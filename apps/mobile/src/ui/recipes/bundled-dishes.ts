/** Dish pictures shipped in the app, for screens that show before the catalog has loaded. */
export const BUNDLED_DISHES = {
  curry: null,
  linguine: null,
  salmon: null,
  shakshuka: null,
  spaghetti: null,
  tacos: null,
};

export type BundledDishName = keyof typeof BUNDLED_DISHES;
