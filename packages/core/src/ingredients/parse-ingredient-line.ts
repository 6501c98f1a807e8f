import { findFood } from '../foods/find-food.ts';
import { findUnit } from '../quantities/unit-names.ts';
import { isMeasuringUnit } from '../quantities/units.ts';
import type { Aisle } from '../foods/aisles.ts';
import { completeFirstAlternative } from './complete-first-alternative.ts';
import type { ParsedIngredient } from './ingredient.ts';
import { isOptionalLine } from './is-optional.ts';
import { LENGTH_PATTERN } from './line-vocabulary.ts';
import { moveQualifiersToName } from './move-qualifiers.ts';
import { normalizeLine, moveAmountToFront, movePurposeToEnd } from './normalize-line.ts';
import { parseSecondaryAmount } from './read-amount.ts';
import {
  applySecondaryAmount,
  createLineState,
  type LineState,
  readAddedMeasure,
  readLeadingAmount,
} from './read-leading-amount.ts';
import { splitDescription } from './split-description.ts';

/** Units that follow the name. Other endings are part of it: "cinnamon sticks", "short ribs". */
const TRAILING_UNIT_PATTERN =
  / (?:sprig|stalk|(?<=garlic )(?:clove|head|bulb)|(?<=celery )(?:rib|stick))s?$/i;

const LEADING_LENGTH_PATTERN = new RegExp(`^${LENGTH_PATTERN}`, 'i');
const CUT_PATTERN = /\b(?:sliced|diced|chopped|(?:de)?seeded|strips)\b/i;
/** Aisles of the foods that are measured by length: ginger, cinnamon, kombu. */
const CUTTABLE_AISLES: Aisle[] = ['Produce', 'Spices', 'Cans and Jars'];

function trimPunctuation(text: string): string {
  return text.replace(/^[-–,.:/ ]{1,4}|[-–,.: ]{1,4}$/g, '');
}

function readAmountAtEitherEnd(line: string): LineState {
  const state = readLeadingAmount(line);
  return state.quantity === null ? readLeadingAmount(moveAmountToFront(line)) : state;
}

/** Moves a note such as "about 1 lb" or "plus 2 tbsp" into the amount fields, where it scales. */
function applyNotes(initialState: LineState, descriptionNotes: string[]): LineState {
  const notes = [...initialState.notes];
  let state = initialState;
  for (const note of descriptionNotes) {
    const secondary = parseSecondaryAmount(note);
    const sum = readAddedMeasure({ ...state, rest: note });
    const next = sum?.rest === '' ? sum : secondary && applySecondaryAmount(state, secondary);
    if (next) state = next;
    else notes.push(note);
  }
  return { ...state, notes };
}

/** Aisles whose foods move to Cans and Jars when the unit is `can`. */
const CANNABLE_AISLES: Aisle[] = ['Produce', 'Meat and Seafood', 'Pasta and Grains', 'Frozen'];

function buildIngredient(
  line: string,
  name: string,
  { notes, rest, ...amounts }: LineState,
): ParsedIngredient {
  const food = findFood(name);
  const isCannedFood =
    amounts.unit === 'can' && food !== null && CANNABLE_AISLES.includes(food.aisle);
  return {
    name,
    ...amounts,
    note: notes.map(trimPunctuation).filter(Boolean).join(', ') || null,
    isOptional: isOptionalLine(line, notes, amounts.quantity !== null),
    aisle: isCannedFood ? 'Cans and Jars' : (food?.aisle ?? 'Other'),
  };
}

/** Reads "4 garlic cloves" as "4 cloves garlic", so that both merge on the grocery list. */
function extractTrailingUnit(ingredient: ParsedIngredient): ParsedIngredient {
  const match = TRAILING_UNIT_PATTERN.exec(ingredient.name);
  if (!match || ingredient.quantity === null || ingredient.unit !== null) return ingredient;
  return {
    ...ingredient,
    name: ingredient.name.slice(0, match.index),
    unit: findUnit(match[0].trim()),
  };
}

/** Reads "1 inch ginger" as one piece of that length, so that it scales. */
function countPieceOfLength(ingredient: ParsedIngredient): ParsedIngredient {
  const { quantity, note, aisle } = ingredient;
  const isPiece =
    quantity === null && CUTTABLE_AISLES.includes(aisle) && LEADING_LENGTH_PATTERN.test(note ?? '');
  return isPiece ? { ...ingredient, quantity: 1, unit: 'piece' } : ingredient;
}

/** True for "1 can Hormel chili" and "2 cups chili", but not for "1 can green chili". */
function isChiliStew(name: string, { quantity, unit }: LineState): boolean {
  if (unit === 'can') return /\bchill?i$/i.test(name) && findFood(name)?.name === 'chiles';
  return unit === 'cup' && (quantity ?? 0) >= 1 && /^(?:homemade )?chill?i$/i.test(name);
}

/** The lookup reads "pepper" as the spice and "chili" as the pod. The amount can say otherwise. */
function resolveHomonym(name: string, state: LineState): string {
  const { quantity, unit, notes } = state;
  const isCut = notes.some((note) => CUT_PATTERN.test(note));
  if (isChiliStew(name, state) && !isCut)
    return name.replace(/\S+$/, unit === 'can' ? 'canned chili' : 'chili con carne');
  if (name.toLowerCase() !== 'pepper') return name;
  const isVegetable = (quantity !== null && unit === null) || isCut;
  return isVegetable ? 'bell pepper' : name;
}

/**
 * Parses a line of a recipe or a typed grocery item. It never throws: a line in which no name is
 * found becomes the name, without a quantity. The name is empty only for a line without text.
 */
export function parseIngredientLine(text: string): ParsedIngredient {
  const line = normalizeLine(text) || text.trim();
  const state = readAmountAtEitherEnd(movePurposeToEnd(line));
  const description = splitDescription(completeFirstAlternative(state.rest), state.unit === 'can');
  const name = trimPunctuation(description.name);
  if (name === '') return buildIngredient(line, line, createLineState(''));
  const isCounted = state.quantity !== null && !isMeasuringUnit(state.unit);
  const qualified = moveQualifiersToName(
    { name, notes: description.notes.map(trimPunctuation) },
    isCounted,
  );
  const finalState = applyNotes(state, qualified.notes);
  const ingredient = buildIngredient(line, resolveHomonym(qualified.name, finalState), finalState);
  return countPieceOfLength(extractTrailingUnit(ingredient));
}
