import spaghetti from '../../../../../content/images/burst-tomato-spaghetti-small.webp';
import curry from '../../../../../content/images/chickpea-coconut-curry-small.webp';
import linguine from '../../../../../content/images/lemon-garlic-shrimp-linguine-small.webp';
import salmon from '../../../../../content/images/miso-salmon-bowl-small.webp';
import shakshuka from '../../../../../content/images/shakshuka-with-feta-small.webp';
import tacos from '../../../../../content/images/smoky-chicken-tacos-small.webp';

/** Dish images shipped in the app, for screens that show before the catalog has loaded. */
export const BUNDLED_DISHES = { curry, linguine, salmon, shakshuka, spaghetti, tacos };

export type BundledDishName = keyof typeof BUNDLED_DISHES;
