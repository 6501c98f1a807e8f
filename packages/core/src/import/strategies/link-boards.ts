import type { Ingredient } from '../../ingredients/ingredient.ts';
import type { EquipmentName } from '../../recipes/equipment.ts';
import { isRawMeat } from '../../recipes/validation/raw-protein.ts';
import type { EquippedStep } from './link-equipment.ts';
import { hasVerb, KNIFE_VERBS } from '../steps/step-verbs.ts';

export interface BoardPlan {
  steps: EquippedStep[];
  /** The boards for cutting that only the ingredient list asks for: "1 onion, diced". */
  prepBoards: EquipmentName[];
}

const KNIFE_NOTE_PATTERN =
  /\b(?:chopped|cubed|cut|diced|halved|julienned|minced|quartered|sliced)\b/i;

/** Returns the produce and raw meat that the ingredient list describes as cut. */
export function listPrepFoods(
  ingredients: Ingredient[],
): Record<'produce' | 'rawMeats', Ingredient[]> {
  const cutFoods = ingredients.filter(({ note }) => KNIFE_NOTE_PATTERN.test(note ?? ''));
  return {
    produce: cutFoods.filter(({ aisle }) => aisle === 'Produce'),
    // Minced meat is bought that way.
    rawMeats: cutFoods.filter((food) => isRawMeat(food) && !/minced/i.test(food.note ?? '')),
  };
}

/** A knife verb without an object ("Cut into strips") applies to the food that the step handles. */
export function listCutRawMeats(step: EquippedStep): Ingredient[] {
  if (!hasVerb(step, KNIFE_VERBS)) return [];
  return step.rawFoods.filter(
    (food) => isRawMeat(food) && (step.cutFoods.length === 0 || step.cutFoods.includes(food)),
  );
}

export function cutsOtherFood(step: EquippedStep): boolean {
  const cutsProduce = step.cutFoods.some(({ aisle }) => aisle === 'Produce');
  return hasVerb(step, KNIFE_VERBS) && (cutsProduce || listCutRawMeats(step).length === 0);
}

export function addBoards(step: EquippedStep, rawBoard: EquipmentName): EquippedStep {
  const equipmentUses = [...step.equipmentUses];
  if (cutsOtherFood(step)) equipmentUses.push({ name: 'cutting board', mentionText: null });
  if (listCutRawMeats(step).length > 0) equipmentUses.push({ name: rawBoard, mentionText: null });
  return { ...step, equipmentUses };
}

/** Gives raw meat and fish a board of their own, so that food can be cut in any order. */
export function linkBoards(steps: EquippedStep[], ingredients: Ingredient[]): BoardPlan {
  const { produce, rawMeats } = listPrepFoods(ingredients);
  const hasOtherFood = produce.length > 0 || steps.some(cutsOtherFood);
  const rawBoard = hasOtherFood ? 'second cutting board' : 'cutting board';
  const prepBoards: EquipmentName[] = [];
  if (produce.length > 0) prepBoards.push('cutting board');
  if (rawMeats.length > 0) prepBoards.push(rawBoard);
  return { steps: steps.map((step) => addBoards(step, rawBoard)), prepBoards };
}
