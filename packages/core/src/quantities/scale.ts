import type { Amount, UnitSystem } from './amount.ts';

export interface DisplayOptions {
  /** The chosen servings divided by the recipe's own servings. */
  scaleFactor: number;
  unitSystem: UnitSystem;
  /** Whether the amount is a computed part of the one that the recipe lists. */
  isPortion?: boolean;
}

export function getScaleFactor(recipeServings: number, servings: number): number {
  return servings / recipeServings;
}

/** Multiplies without rounding. Quantities are rounded once, for display. */
export function scaleAmount({ quantity, unit }: Amount, scaleFactor: number): Amount {
  return { quantity: quantity * scaleFactor, unit };
}
