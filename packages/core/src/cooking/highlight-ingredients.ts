import { findIngredientMentions } from '../ingredients/ingredient-mentions.ts';

export interface TextSegment {
  text: string;
  isIngredient: boolean;
}

/** Splits a step's `text` into segments, marking each mention of one of `ingredientNames`. */
export function highlightIngredients(text: string, ingredientNames: string[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let index = 0;
  for (const { startIndex, endIndex } of findIngredientMentions(text, ingredientNames)) {
    if (startIndex < index) continue;
    segments.push(
      { text: text.slice(index, startIndex), isIngredient: false },
      { text: text.slice(startIndex, endIndex), isIngredient: true },
    );
    index = endIndex;
  }
  segments.push({ text: text.slice(index), isIngredient: false });
  return segments.filter((segment) => segment.text !== '');
}
