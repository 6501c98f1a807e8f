import { buildWordPattern } from '../text/word-lists.ts';
import type { Step } from './recipe.ts';

const HAND_TOOLS = Object.entries({
  // "The grated parmesan" was bought so, whereas "the garlic, grated" is grated in the step.
  grater: 'grate grating grater microplane zest (?<=,-)grated',
  scissors: 'snip snipping snipped scissors shears',
  peeler: 'peeler peel-the-(?:carrots?|daikon|(?:sweet-)?potato(?:es)?)',
  'garlic press': 'garlic-press through-a-press',
  whisk: 'whisk whisking',
  tongs: 'tongs',
  masher: 'masher',
  sieve: 'sieve',
  'slotted spoon': 'slotted-spoon',
  'rolling pin': 'rolling-pin',
  skewers: 'skewers',
  thermometer: 'thermometer',
}).map(([name, wordList]) => ({ name, pattern: buildWordPattern(wordList) }));

/** Lists the tools that the text of `steps` calls for. Unlike equipment, they are not counted. */
export function listHandTools(steps: Pick<Step, 'text'>[]): string[] {
  return HAND_TOOLS.filter(({ pattern }) => steps.some(({ text }) => pattern.test(text))).map(
    ({ name }) => name,
  );
}
