import { buildAlternation } from '../../text/word-lists.ts';
import type { ExtractedRecipe } from '../extracted-recipe.ts';
import { extractTimers } from '../steps/extract-timers.ts';
import { splitSentences } from '../steps/split-step-text.ts';
import { namesFood } from './classify-line.ts';
import { collapseWhitespace } from './clean-line.ts';
import { startsWithImperative } from '../steps/cooking-verbs.ts';
import { findYieldText } from './find-metadata.ts';
import { capitalizeSentences } from './letter-case.ts';
import { listProseIngredients } from './list-prose-ingredients.ts';

const MAX_TRANSCRIPT_LENGTH = 30_000;
/** Speech with less than this is talk about food rather than a recipe. */
const MIN_STEP_COUNT = 2;
const MIN_MEASURED_INGREDIENT_COUNT = 2;

/** Automatic captions have no punctuation, so these words mark where a step starts. */
const TRANSITION_PATTERN = / (?:(?:and|so) )?(?:now|next|then|after that|first|finally),? /i;
const FILLER = buildAlternation(
  `so and now next then first finally okay ok just go-ahead-and let['’]s`,
);
const SUBJECT = "(?:i|we|you)(?:['’](?:m|re|ll)| am| are| will)?(?: just)?";
const INTENTION = buildAlternation('going-to gonna want-to need-to can');
const SPOKEN_PREFIX_PATTERN = new RegExp(
  `^(?:(?:${FILLER}|${SUBJECT}(?: ${INTENTION})?),? ){1,6}`,
  'i',
);

function isStep(clause: string): boolean {
  const object = clause.slice(clause.indexOf(' '));
  return startsWithImperative(clause) && (namesFood(object) || extractTimers(clause).length > 0);
}

/** Reads a recipe from the captions of a cook who talks through it, or returns null. */
export function parseTranscript(transcript: string): ExtractedRecipe | null {
  const speech = collapseWhitespace(
    transcript.slice(0, MAX_TRANSCRIPT_LENGTH).replace(/\[[^[\]]*\]/g, ''),
  );
  const clauses = splitSentences(speech)
    .flatMap((sentence) => sentence.split(TRANSITION_PATTERN))
    .map((clause) => clause.replace(SPOKEN_PREFIX_PATTERN, '').replace(/[.,!]?$/, '.'))
    .map(capitalizeSentences);
  const stepTexts = clauses.filter(isStep);
  const { measured, unmeasured } = listProseIngredients(stepTexts);
  if (stepTexts.length < MIN_STEP_COUNT || measured.length < MIN_MEASURED_INGREDIENT_COUNT)
    return null;
  return {
    title: '',
    yieldText: findYieldText(speech),
    totalMinutes: null,
    ingredientLines: [...measured, ...unmeasured],
    stepTexts,
    omittedLines: clauses.filter((clause) => !isStep(clause)),
    imageUrl: null,
  };
}
