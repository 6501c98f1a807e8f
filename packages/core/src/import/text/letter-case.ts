import { MEASURING_UNIT_PATTERN } from '../../quantities/unit-names.ts';

const SENTENCE_START_PATTERN = new RegExp(
  String.raw`^[a-z]|(?<=(?:[a-z]{3}|°[CF])[.!?] )(?<!\b(?:${MEASURING_UNIT_PATTERN}|mins?|approx|pkg)\. )[a-z]`,
  'g',
);
const TEMPERATURE_SCALE_PATTERN = /(?<=[°º] ?|\d{3} ?|degrees )[cf]\b/g;
/** Only its capital tells the tablespoon "T" from the teaspoon "t". */
const TABLESPOON_PATTERN = /(?<=[\d¼-¾⅐-⅞] ?)t\b/g;

function capitalize(letter: string): string {
  return letter.toUpperCase();
}

/** Capitalizes the first letter of each sentence. */
export function capitalizeSentences(text: string): string {
  return text.replace(SENTENCE_START_PATTERN, capitalize);
}

export function isInCapitals(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

/** Lowers text that is written in capitals only. A temperature scale is always a capital. */
export function normalizeLetterCase(text: string): string {
  const loweredText = isInCapitals(text)
    ? text.toLowerCase().replace(TABLESPOON_PATTERN, capitalize)
    : text;
  return loweredText.replace(TEMPERATURE_SCALE_PATTERN, capitalize);
}
