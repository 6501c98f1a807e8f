import { buildAlternation } from '../text/word-lists.ts';
import { RECIPE_LIMITS } from './recipe-content.ts';
import { DEFAULT_DRAFT_SERVINGS, type RecipeDraft } from './recipe-draft.ts';

const SERVING_WORD = buildAlternation(`
  serves serve servings? portions? people persons? guests adults feeds helpings plates? bowls?
  meals? mains?
`);
const COUNT = String.raw`(\d{1,3})(?:\.0+)?(?: ?(?:[-–—/]|to|or) ?\d{1,3})?`;
const SERVINGS_PATTERNS = [
  new RegExp(
    String.raw`(?<![\d.])${COUNT} ?(?:\(.*\) )?(?:[a-z-]+ ){0,2}${SERVING_WORD}\b(?!:? \d)`,
    'i',
  ),
  new RegExp(String.raw`\b(?:serves|feeds|for)\b\D{0,10}${COUNT}`, 'i'),
  new RegExp(String.raw`^(?!makes)\D*${COUNT}(?: ?\(.*\)| as .*)?\W*$`, 'i'),
];
const PIECE_COUNT_PATTERN = new RegExp(`${COUNT}( dozen)?`, 'i');

/** How many of each kind of piece make one serving. The first match applies. */
const PIECES_PER_SERVING = [
  { pieceCount: 6, words: 'meatball ball dumpling gyoza wonton pierog wing nugget bite falafel' },
  { pieceCount: 3, words: 'taco pancake crepe fritter tender samosa' },
  { pieceCount: 2, words: 'cookie biscuit slider skewer kebab enchilada roll waffle tortilla cup' },
  { pieceCount: 1, words: 'burger patt sandwich wrap burrito salad drink cocktail bun naan slice' },
  { pieceCount: 1, words: 'muffin cupcake scone donut doughnut croissant brownie bar square' },
  { pieceCount: 1 / 2, words: 'pizza pint' },
  { pieceCount: 1 / 4, words: 'quart liter litre' },
  { pieceCount: 1 / 8, words: 'loaf loave' },
].map(({ pieceCount, words }) => ({
  pieceCount,
  pattern: new RegExp(String.raw`\b${buildAlternation(words)}(?:y|ies|e?s)?\b`, 'i'),
}));

function estimateServings(yieldText: string): number {
  const [, count, dozen] = PIECE_COUNT_PATTERN.exec(yieldText) ?? [];
  const serving = PIECES_PER_SERVING.find(({ pattern }) => pattern.test(yieldText));
  if (!count || !serving) return DEFAULT_DRAFT_SERVINGS;
  const servings = Math.floor((Number(count) * (dozen ? 12 : 1)) / serving.pieceCount);
  return Math.min(Math.max(servings, 1), RECIPE_LIMITS.servings);
}

/** Returns the number of servings that `yieldText` states. A range gives its lower bound. */
function findStatedServings(yieldText: string): number | null {
  const counts = SERVINGS_PATTERNS.map((pattern) => Number(pattern.exec(yieldText)?.[1]));
  return counts.find((count) => count >= 1 && count <= RECIPE_LIMITS.servings) ?? null;
}

/** A yield in pieces, such as "40 meatballs", is kept as text and gives only an estimate. */
export function parseYield(
  fullText: string | null,
): Required<Pick<RecipeDraft, 'servings' | 'isServingsGuessed' | 'yieldText'>> {
  const text = (fullText ?? '').slice(0, RECIPE_LIMITS.titleLength).trim();
  const servings = findStatedServings(text);
  if (servings !== null) return { servings, isServingsGuessed: false, yieldText: '' };
  return {
    servings: estimateServings(text),
    isServingsGuessed: true,
    yieldText: /[1-9a-z]/i.test(text) ? text.replace(/^(?:makes|yields?)\b:? ?/i, '') : '',
  };
}
