import { findFood } from '../foods/find-food.ts';
import { findUnit } from '../quantities/unit-names.ts';
import type { Aisle } from './aisles.ts';
import type { ParsedIngredient } from './ingredient.ts';
import { normalizeLine, moveAmountToFront, movePurposeToEnd } from './normalize-line.ts';
import { parseSecondaryAmount } from './read-amount.ts';
import {
  applySecondaryAmount,
  createLineState,
  type LineState,
  readLeadingAmount,
} from './read-leading-amount.ts';
import { splitDescription } from './split-description.ts';

/** Units that follow the name. Other endings are part of it: "cinnamon sticks", "short ribs". */
const TRAILING_UNIT =
  / (?:sprig|stalk|(?<=garlic )(?:clove|head|bulb)|(?<=celery )(?:rib|stick))s?$/i;

function trimPunctuation(text: string): string {
  return text.replace(/^[-–,.:/ ]{1,4}|[-–,.: ]{1,4}$/g, '');
}

function readAmountAtEitherEnd(line: string): LineState {
  const state = readLeadingAmount(line);
  return state.quantity === null ? readLeadingAmount(moveAmountToFront(line)) : state;
}

/** Moves a note such as "about 1 lb" into the amount fields, where it scales and converts. */
function applyNotes(initialState: LineState, descriptionNotes: string[]): LineState {
  const notes = [...initialState.notes];
  let state = initialState;
  for (const note of descriptionNotes) {
    const secondary = parseSecondaryAmount(note);
    const next = secondary && applySecondaryAmount(state, secondary);
    if (next) state = next;
    else notes.push(note);
  }
  return { ...state, notes };
}

/** Aisles whose foods move to Cans and Jars when the unit is `can`. */
const CANNABLE_AISLES: Aisle[] = ['Produce', 'Meat and Seafood', 'Pasta and Grains', 'Frozen'];

function buildIngredient(name: string, { notes, rest, ...amounts }: LineState): ParsedIngredient {
  const food = findFood(name);
  const isCannedFood =
    amounts.unit === 'can' && food !== null && CANNABLE_AISLES.includes(food.aisle);
  return {
    name,
    ...amounts,
    note: notes.map(trimPunctuation).filter(Boolean).join(', ') || null,
    isOptional: notes.some((note) => /\boptional\b/i.test(note)),
    aisle: isCannedFood ? 'Cans and Jars' : (food?.aisle ?? 'Other'),
  };
}

/** Reads "4 garlic cloves" as "4 cloves garlic", so that both merge on the grocery list. */
function extractTrailingUnit(ingredient: ParsedIngredient): ParsedIngredient {
  const match = TRAILING_UNIT.exec(ingredient.name);
  if (!match || ingredient.quantity === null || ingredient.unit !== null) return ingredient;
  return {
    ...ingredient,
    name: ingredient.name.slice(0, match.index),
    unit: findUnit(match[0].trim()),
  };
}

/**
 * Parses a line of a recipe or a typed grocery item. It never throws: a line in which no name is
 * found becomes the name, without a quantity. The name is empty only for a line without text.
 */
export function parseIngredientLine(text: string): ParsedIngredient {
  const line = normalizeLine(text) || text.trim();
  const state = readAmountAtEitherEnd(movePurposeToEnd(line));
  const description = splitDescription(state.rest, state.unit === 'can');
  const name = trimPunctuation(description.name);
  if (name === '') return buildIngredient(line, createLineState(''));
  return extractTrailingUnit(buildIngredient(name, applyNotes(state, description.notes)));
}
