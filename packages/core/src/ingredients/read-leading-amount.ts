import { listFoodTokens } from '../foods/tokenize-name.ts';
import { scaleAmount } from '../quantities/scale.ts';
import { isPackageUnit, UNIT_PATTERN } from '../quantities/unit-names.ts';
import { convertAmount, isMeasuringUnit } from '../quantities/units.ts';
import { buildAlternation } from '../text/word-lists.ts';
import type { ParsedIngredient } from './ingredient.ts';
import { LENGTH_PATTERN, SIZE_PATTERN } from './line-vocabulary.ts';
import {
  isAddend,
  parseSecondaryAmount,
  readMeasure,
  readQuantity,
  readUnit,
  type SecondaryAmount,
} from './read-amount.ts';

/** The fields read so far, and the unread `rest` of the line. */
export interface LineState extends Omit<
  ParsedIngredient,
  'name' | 'note' | 'isOptional' | 'aisle'
> {
  notes: string[];
  rest: string;
}

/** Consumes one element from the start of `state.rest`, or returns null if it is not there. */
type Reader = (state: LineState) => LineState | null;

/** Real lines have at most five elements before the name. The limit keeps parsing linear. */
const MAX_ELEMENT_COUNT = 8;

const SIZE_RANGE = `(?:very )?${SIZE_PATTERN}(?:[- ](?:or|to)[- ]${SIZE_PATTERN})?`;
const LEADING_SIZE_PATTERN = new RegExp(
  `^(?:${LENGTH_PATTERN}(?:/${LENGTH_PATTERN})?|${SIZE_RANGE})[.,]?(?= )`,
  'i',
);
const UNIT_MODIFIER_PATTERN =
  /^(?:(?:very |firmly |lightly |loosely |tightly )?(?:packed|thin|thick)|good|whole|full|fat|long|fresh)(?= )/i;
const VAGUE_QUANTITY_PATTERN =
  /^(?:(?:a )?(?:few|(?:squeeze|squirt)(?= of))|several|a little|a bit)(?= )/i;
const FILLER = buildAlternation(
  String.raw`another some about around approx\w* up-to of either or-(?:so|more|less) each ea ct nos items? units?`,
);
const FILLER_PATTERN = new RegExp(
  String.raw`^(?:${FILLER}(?:[.:]|\(s\))? |or ${UNIT_PATTERN} |[~×,:]|x(?=[ \d]))`,
  'i',
);
/** Numbers that belong to the name. */
const NAME_NUMBER_PATTERNS = [
  /^[\d.]{1,6} ?(?:%|percent)/i, // 2% milk
  /^\d{1,4}(?:-[a-z]|(?!x)[a-z]{1,2}\b)/i, // 7-grain bread, 7up
  /^\d\d\/\d\d? /, // 80/20 ground beef
  /^(?:\d{1,4}|three|five|seven) (?:spice|up|island|grain)\b/i, // five spice powder
  /^(?:4|6|8|12|18|24|six) pack\b/i, // 6 pack of beer
];
/** Nouns that turn a unit into part of the name: "strip steaks", "can opener". */
const COMPOUND_NOUN_PATTERN = /^(?:steak|eye|roast|chop|opener|pan|liner|pasta|mix|noodle)s?\b/i;
/** Units that mean one of them without a number or "of": "pinch salt". */
const IMPLICIT_QUANTITY_UNITS = new Set([
  'bunch',
  'dash',
  'drizzle',
  'handful',
  'knob',
  'pinch',
  'splash',
  'sprig',
]);

/** Records `secondary` as the package size or the alternative amount. Null if that field is set. */
export function applySecondaryAmount(
  state: LineState,
  { amount, scope }: SecondaryAmount,
): LineState | null {
  if (state.quantity === null) return null;
  const isPerItem = scope ? scope === 'each' : isPackageUnit(state.unit);
  if (isPerItem && isMeasuringUnit(state.unit)) return null;
  const field = isPerItem ? 'packageSize' : 'alternativeAmount';
  return state[field] ? null : { ...state, [field]: amount };
}

function readNote(state: LineState, pattern: RegExp): LineState | null {
  const note = pattern.exec(state.rest)?.[0];
  if (!note) return null;
  return { ...state, notes: [...state.notes, note], rest: state.rest.slice(note.length).trim() };
}

const skipFiller: Reader = (state) =>
  FILLER_PATTERN.test(state.rest)
    ? { ...state, rest: state.rest.replace(FILLER_PATTERN, '').trim() }
    : null;

const readSize: Reader = (state) =>
  readNote(state, LEADING_SIZE_PATTERN) ?? readNote(state, VAGUE_QUANTITY_PATTERN);

/** "Thin" describes the unit in "2 thin slices", but is part of the name in "thin spaghetti". */
const readUnitModifier: Reader = (state) => {
  const next = readNote(state, UNIT_MODIFIER_PATTERN);
  return next && readMainUnit(next);
};

const readMainQuantity: Reader = (state) => {
  if (state.quantity !== null) return null;
  const isPartOfName = NAME_NUMBER_PATTERNS.some((pattern) => pattern.test(state.rest));
  const amount = readMeasure(state.rest) ?? (isPartOfName ? null : readQuantity(state.rest));
  return amount && { ...state, ...amount };
};

/** False after the "cloves" of "3 cloves, crushed", true after the "clove" of "1 clove, garlic". */
function hasName(textAfterUnit: string): boolean {
  if (!textAfterUnit.startsWith(',')) return textAfterUnit !== '';
  return listFoodTokens(textAfterUnit.split(/,|\(| (?:or|for|in|into|with) /)[1] ?? '').length > 0;
}

const readMainUnit: Reader = (state) => {
  const result = readUnit(state.rest);
  if (!result || !hasName(result.rest) || COMPOUND_NOUN_PATTERN.test(result.rest)) return null;
  if (state.quantity === null) {
    const followsSize = state.notes.length > 0;
    const isUnit =
      followsSize || IMPLICIT_QUANTITY_UNITS.has(result.unit) || /^of /i.test(result.rest);
    return isUnit ? { ...state, ...result, quantity: 1 } : null;
  }
  if (state.unit === null) return { ...state, ...result };
  if (!isMeasuringUnit(state.unit) || !isPackageUnit(result.unit)) return null;
  // In "15 oz can", the measure that was read as the main amount is the size of one package.
  const packageSize = { quantity: state.quantity, unit: state.unit };
  return {
    ...state,
    ...result,
    quantity: 1,
    quantityMax: null,
    packageSize,
    alternativeAmount: null,
  };
};

/** A measure between the count and its unit, as in "2 (15 oz) cans", is the size of each item. */
function applyLeadingAmount(
  state: LineState,
  { amount, scope }: SecondaryAmount,
): LineState | null {
  return applySecondaryAmount(state, { amount, scope: scope ?? (state.unit ? null : 'each') });
}

const readParenthesis: Reader = (state) => {
  const [matchedText, content = ''] = /^\(([^()]*)\)/.exec(state.rest) ?? [];
  if (!matchedText) return null;
  const next = { ...state, rest: state.rest.slice(matchedText.length).trim() };
  const secondary = parseSecondaryAmount(content);
  return (
    (secondary && applyLeadingAmount(next, secondary)) ?? {
      ...next,
      notes: [...state.notes, content],
    }
  );
};

const readSecondaryMeasure: Reader = (state) => {
  const measure = readMeasure(state.rest.replace(/^(?:[-/|]|or ) ?~?/, ''));
  if (!measure || state.quantity === null) return null;
  const next = { ...state, rest: measure.rest };
  const amount = { quantity: measure.quantity, unit: measure.unit };
  return applyLeadingAmount(next, { amount, scope: null }) ?? next;
};

/** Adds the measure of "plus 2 tbsp" to the quantity, if it converts to the unit. */
export const readAddedMeasure: Reader = (state) => {
  const { quantity, quantityMax, unit, alternativeAmount } = state;
  const [prefix] = /^(?:plus |\+ ?)/i.exec(state.rest) ?? [];
  const measure = prefix ? readMeasure(state.rest.slice(prefix.length)) : null;
  if (!measure || quantity === null || !isAddend({ quantity, unit }, measure)) return null;
  const addedQuantity = convertAmount(measure, unit).quantity;
  return {
    ...state,
    quantity: quantity + addedQuantity,
    quantityMax: quantityMax && quantityMax + addedQuantity,
    alternativeAmount:
      alternativeAmount && scaleAmount(alternativeAmount, 1 + addedQuantity / quantity),
    rest: measure.rest.replace(/^(?:more|extra)$/i, ''),
  };
};

const READERS = [
  skipFiller,
  readSize,
  readMainQuantity,
  readUnitModifier,
  readMainUnit,
  readParenthesis,
  readSecondaryMeasure,
  readAddedMeasure,
];

export function createLineState(rest: string): LineState {
  return {
    quantity: null,
    quantityMax: null,
    unit: null,
    packageSize: null,
    alternativeAmount: null,
    notes: [],
    rest,
  };
}

/** Reads everything that precedes the name: quantity, size, unit, package size and equivalent. */
export function readLeadingAmount(line: string): LineState {
  let state = createLineState(line);
  for (let elementCount = 0; elementCount < MAX_ELEMENT_COUNT; elementCount += 1) {
    const next = READERS.reduce<LineState | null>((result, read) => result ?? read(state), null);
    if (!next) break;
    state = next;
  }
  return state;
}
