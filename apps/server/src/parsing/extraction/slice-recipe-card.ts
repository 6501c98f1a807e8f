/** The word comes first, so that the search skips the rest of the page at full speed. */
const INGREDIENTS_CLASS_PATTERN = /ingredient(?<=<(?:div|ul|section)\s[^<>]{0,200})/gi;
/** The HTML after the last ingredient list that holds the rest of it, the steps and the notes. */
const TRAILING_LENGTH = 60_000;
/** The HTML before the first list that may hold its heading. */
const LEADING_LENGTH = 1500;
const OPEN_GRAPH_PATTERN = /<meta\s[^<>]{0,1000}og:(?:description|image)"[^<>]{0,1000}>/g;

/**
 * Returns the Open Graph tags and the part of `html` from its ingredients to its notes, which is
 * several times cheaper to parse. Returns all of `html` if no class names the list.
 */
export function sliceRecipeCard(html: string): string {
  const indexes = Array.from(html.matchAll(INGREDIENTS_CLASS_PATTERN), ({ index }) => index);
  const [firstIndex] = indexes;
  if (firstIndex === undefined) return html;
  const startIndex = html.indexOf('<', Math.max(firstIndex - LEADING_LENGTH, 0));
  const metaTags = html.slice(0, startIndex).match(OPEN_GRAPH_PATTERN) ?? [];
  const endIndex = (indexes.at(-1) ?? firstIndex) + TRAILING_LENGTH;
  return `${metaTags.join('')}<body>${html.slice(startIndex, endIndex)}`;
}
