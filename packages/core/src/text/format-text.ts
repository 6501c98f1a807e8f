import pluralize from 'pluralize';

/** Produces "1 dinner" or "3 dinners". */
export function formatCount(count: number, singularNoun: string): string {
  return pluralize(singularNoun, count, true);
}

/** Produces "egg", "egg and milk" or "egg, milk and soy". */
export function formatList(items: readonly string[], conjunction: 'and' | 'or' = 'and'): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
