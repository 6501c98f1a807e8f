/** In each pattern the word comes first, so that the search skips the rest of the page at full speed. */
const LIST_CLASS_PATTERN = /ingredient(?<=<(div|ul|section|li)\s[^<>]{0,200})/gi;
const NOTES_HEADING_PATTERN = /(?:note|tip)s?\b(?<=>\s*[^<>.]{0,30})[^<>.]{0,60}\s*</gi;
const OPEN_GRAPH_PATTERN = /og:(?:description|image)"(?<=(<meta\s[^<>]{0,1000}))([^<>]{0,1000}>)/g;

/** The HTML before the first list that may hold its heading. */
const LEADING_LENGTH = 1500;
/** The most HTML that one list item, a whole list, the steps and the notes are expected to take. */
const MAX_LENGTHS = { item: 3000, list: 20_000, steps: 50_000, notes: 10_000 };

/**
 * Returns the Open Graph tags and the part of `html` from its ingredients to its notes, which is
 * several times cheaper to parse. Returns all of `html` if no class names the list.
 */
export function sliceRecipeCard(html: string): string {
  const matches = [...html.matchAll(LIST_CLASS_PATTERN)];
  const [firstMatch, lastMatch] = [matches[0], matches.at(-1)];
  if (!firstMatch || !lastMatch) return html;

  const listLength = lastMatch[1] === 'li' ? MAX_LENGTHS.item : MAX_LENGTHS.list;
  const followingHtml = html.slice(lastMatch.index, lastMatch.index + MAX_LENGTHS.steps);
  const notesIndex = [...followingHtml.matchAll(NOTES_HEADING_PATTERN)].at(-1)?.index ?? -Infinity;
  const startIndex = html.indexOf('<', Math.max(firstMatch.index - LEADING_LENGTH, 0));
  const endIndex = lastMatch.index + Math.max(listLength, notesIndex + MAX_LENGTHS.notes);
  const metaTags = Array.from(html.slice(0, startIndex).matchAll(OPEN_GRAPH_PATTERN), (match) =>
    match.slice(1).join(''),
  );
  return `${metaTags.join('')}<body>${html.slice(startIndex, endIndex)}`;
}
