import { tokenizeName } from '../../foods/tokenize-name.ts';
import { inflectName } from '../../ingredients/inflect-name.ts';
import type { ExtractedRecipe } from '../extracted-recipe.ts';
import { extractTimers } from '../steps/extract-timers.ts';
import { splitSentences } from '../steps/split-step-text.ts';
import { collapseWhitespace } from './clean-line.ts';
import { startsWithImperative } from './cooking-verbs.ts';
import { findYieldText } from './find-metadata.ts';
import { capitalizeSentences } from './letter-case.ts';

const MAX_TRANSCRIPT_LENGTH = 30_000;
/** Speech with less than this is talk about food rather than a recipe. */
const MIN_STEP_COUNT = 2;
const MIN_MEASURED_INGREDIENT_COUNT = 2;

/** Automatic captions have no punctuation, so these words mark where a step starts. */
const TRANSITION = / (?:(?:and|so) )?(?:now|next|then|after that|first|finally),? /i;
const SPOKEN_PREFIX =
  /^(?:(?:so|and|now|next|then|first|finally|okay|ok|just|go ahead and|let['’]s|(?:i|we|you)(?:['’](?:m|re|ll)| am| are| will)?(?: just)?(?: going to| gonna| want to| need to| can)?),? ){1,6}/i;
const SPOKEN_AMOUNT =
  / ((?:\d[\d./]{0,5}|[¼½¾]|one|two|three|four|five|six|half an?|an?(?= \w+ of))(?: (?:cups?|(?:tea|table)spoons?|tb?sp|oz|lbs?|grams?|g|ml|ounces?|pounds?|cloves?|cans?|slices?|pinch|bunch))?)(?: of)? /i;

interface FoodMention {
  foodName: string;
  amount: string | undefined;
}

function findFoodMentions(text: string): FoodMention[] {
  // Splitting on a pattern with one group alternates plain text and amounts.
  const parts = text.split(SPOKEN_AMOUNT);
  return parts.flatMap((part, partIndex) => {
    if (partIndex % 2 === 1) return [];
    const tokens = tokenizeName(part).filter(
      ({ kind }) => kind !== 'descriptor' && kind !== 'qualifier',
    );
    return tokens.flatMap((token, tokenIndex) => {
      if (token.kind !== 'food' || token.food.isNeverListed || token.food.aisle === 'Household')
        return [];
      // The first word is the step's verb, even when it also names a food ("toast").
      if (partIndex === 0 && tokenIndex === 0) return [];
      const amount = tokenIndex === 0 ? parts[partIndex - 1] : undefined;
      return [{ foodName: token.food.name, amount }];
    });
  });
}

function formatMention({ amount, foodName }: FoodMention): string {
  if (!amount) return foodName;
  return `${amount} ${/^(?:1|one|half an?)$/i.test(amount) ? inflectName(foodName, 1) : foodName}`;
}

/** Reads a recipe from the captions of a cook who talks through it, or returns null. */
export function parseTranscript(transcript: string): ExtractedRecipe | null {
  const speech = collapseWhitespace(
    transcript.slice(0, MAX_TRANSCRIPT_LENGTH).replace(/\[[^[\]]*\]/g, ''),
  );
  const steps = splitSentences(speech)
    .flatMap((sentence) => sentence.split(TRANSITION))
    .map((clause) => clause.replace(SPOKEN_PREFIX, '').replace(/[.,!]?$/, '.'))
    .filter(startsWithImperative)
    .map((text) => ({ text, mentions: findFoodMentions(text) }))
    .filter(({ text, mentions }) => mentions.length > 0 || extractTimers(text).length > 0);
  const mentionsByFood = new Map<string, FoodMention>();
  for (const mention of steps.flatMap((step) => step.mentions)) {
    const earlier = mentionsByFood.get(mention.foodName);
    if (!earlier || (mention.amount && !earlier.amount))
      mentionsByFood.set(mention.foodName, mention);
  }
  const mentions = [...mentionsByFood.values()];
  const measuredCount = mentions.filter((mention) => mention.amount).length;
  if (steps.length < MIN_STEP_COUNT || measuredCount < MIN_MEASURED_INGREDIENT_COUNT) return null;
  return {
    title: '',
    yieldText: findYieldText(speech),
    totalMinutes: null,
    ingredientLines: mentions.map(formatMention),
    stepTexts: steps.map((step) => capitalizeSentences(step.text)),
    imageUrl: null,
  };
}
