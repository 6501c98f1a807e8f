import { listActiveRows, type Table } from '../rows/table.ts';
import type { ImportedRecipe } from './imported-recipe.ts';

const URL_PARTS_PATTERN = /^https?:\/\/(?:(?:www|m)\.)?([^/?#]*)([^?#]*)\??([^#]*)/i;
const TRACKING_PARAMETER_PATTERN = /^(?:utm_\w+|\w*clid|mc_\w+|igsh\w*|si|ref|smid|mibextid)=/i;

/** Each pattern captures the id of a post, which its site serves under several addresses. */
const POST_ID_PATTERNS = {
  youtube: /^(?:youtu\.be\/|youtube\.com\/(?:shorts\/|embed\/|live\/|watch\?(?:.*&)?v=))([\w-]+)/,
  instagram: /^instagram\.com\/(?:[^/]+\/)?(?:p|reels?|tv)\/([\w-]+)/,
  tiktok: /^tiktok\.com\/@[^/]*\/(?:video|photo)\/(\d+)/,
  pinterest: /^(?:\w+\.)?pinterest\.[a-z.]+\/pin\/([\w-]+)/,
};

/** Returns a key that is equal for links to the same page or post, however they were shared. */
export function getSourceKey(url: string): string {
  const [, host = '', path = '', query = ''] = URL_PARTS_PATTERN.exec(url) ?? [];
  const parameters = query.split('&').filter((part) => !TRACKING_PARAMETER_PATTERN.test(part));
  const address = `${host.toLowerCase()}${path.replace(/\/$/, '')}?${parameters.join('&')}`;
  for (const [siteName, pattern] of Object.entries(POST_ID_PATTERNS)) {
    const postId = pattern.exec(address)?.[1];
    if (postId) return `${siteName}:${postId}`;
  }
  return address;
}

export function findRecipeBySource(
  recipes: Table<ImportedRecipe>,
  url: string,
): ImportedRecipe | undefined {
  const key = getSourceKey(url);
  return listActiveRows(recipes).find(
    ({ sourceUrl }) => sourceUrl && getSourceKey(sourceUrl) === key,
  );
}
