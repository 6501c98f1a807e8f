import { normalizeWords } from '../foods/normalize-words.ts';
import { splitWordList } from '../text/word-lists.ts';
import type { MainProtein } from '../foods/main-protein.ts';
import type { RecipeSummary } from './recipe.ts';

/** Ends the part of a title that names the dish: "Salmon in Cream Sauce" is salmon. */
const TITLE_SEPARATOR_PATTERN = /\s(?:and|for|from|in|on|over|recipe|with)\b|[,:(&|–—]|\s-\s/i;
const ACCOMPANIMENT_NOUNS = new Set(
  splitWordList(`
    aioli chutney cocktail dip dough dressing frosting glaze granola icing jam latte lemonade
    margarita marinade pickle relish rub seasoning smoothie stock syrup vinaigrette
  `),
);
/** These name a main dish if it has one of `SAVORY_PROTEINS`: crab cakes, chicken pie. */
const AMBIGUOUS_NOUNS = new Set(
  splitWordList(`
    bar biscotti biscuit blondie bread brownie bun cake candy cheesecake cobbler cookie cornbread cream
    crisp crumble crust cupcake custard donut doughnut fudge loaf mousse muffin pancake pavlova pie
    pudding salsa sauce scone shortbread sorbet tiramisu trifle waffle
  `),
);
const SAVORY_PROTEINS = new Set<MainProtein | null>([
  'beef',
  'chicken',
  'fish',
  'lamb',
  'game',
  'legume',
  'pork',
  'shellfish',
  'tofu',
  'turkey',
]);

const resultsByRecipe = new WeakMap<RecipeSummary, boolean>();

function hasMainDishTitle({ title, mainProtein }: RecipeSummary): boolean {
  const [dishName = ''] = title.split(TITLE_SEPARATOR_PATTERN, 1);
  const noun = normalizeWords(dishName).at(-1) ?? '';
  if (ACCOMPANIMENT_NOUNS.has(noun)) return false;
  return !AMBIGUOUS_NOUNS.has(noun) || SAVORY_PROTEINS.has(mainProtein);
}

/** False for an import whose title names a dessert, a bread, a drink or a condiment. */
export function isMainDish(recipe: RecipeSummary): boolean {
  if (recipe.source !== 'import') return true;
  const result = resultsByRecipe.get(recipe) ?? hasMainDishTitle(recipe);
  resultsByRecipe.set(recipe, result);
  return result;
}
