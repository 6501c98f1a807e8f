import { formatDuration } from '../time/format-duration.ts';
import { readGroupName } from './ingredient-groups.ts';
import type { RecipeContent, RecipeLine } from './recipe-content.ts';

function formatIngredient({ text }: RecipeLine): string {
  return readGroupName(text) === null ? `• ${text}` : text;
}

function formatStep({ text, timerOverrideSeconds }: RecipeLine, index: number): string {
  const timedText = timerOverrideSeconds
    ? `${text.replace(/\.$/, '')} (${formatDuration(timerOverrideSeconds)}).`
    : text;
  return `${index + 1}. ${timedText}`;
}

function formatSection(heading: string, lines: string[]): string {
  return lines.length > 0 ? [heading, ...lines].join('\n') : '';
}

/** Formats a recipe for a message. Pasting the text into Import gives the recipe back. */
export function formatRecipeText(content: RecipeContent): string {
  const { servings, yieldText, totalMinutes, notes } = content;
  const source = content.sourceUrl ?? content.sourceName;
  const details = [
    yieldText ? `Makes ${yieldText}` : `Serves ${servings}`,
    ...(totalMinutes ? [`Total time: ${formatDuration(totalMinutes * 60)}`] : []),
  ];
  return [
    content.title,
    content.description,
    details.join('\n'),
    formatSection('Ingredients', content.ingredients.map(formatIngredient)),
    formatSection('Steps', content.steps.map(formatStep)),
    notes && `Notes\n${notes}`,
    source && `Source: ${source}`,
  ]
    .filter((section) => section !== '')
    .join('\n\n');
}
