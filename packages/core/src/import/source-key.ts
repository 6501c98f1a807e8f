import type { Table } from '../rows/table.ts';
import { type ImportedRecipe, isVisibleToUser } from './imported-recipe.ts';

/** The last group is a fragment that is a route, as opposed to an anchor within the page. */
const URL_PARTS_PATTERN = /^https?:\/\/(?:(?:www|m)\.)?([^/?#]*)([^?#]*)\??([^#]*)(#[!/].*)?/i;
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
  const [, host = '', path = '', query = '', route = ''] = URL_PARTS_PATTERN.exec(url) ?? [];
  const parameters = query.split('&').filter((part) => !TRACKING_PARAMETER_PATTERN.test(part));
  const address = `${host.toLowerCase()}${path.replace(/\/$/, '')}?${parameters.join('&')}`;
  for (const [siteName, pattern] of Object.entries(POST_ID_PATTERNS)) {
    const postId = pattern.exec(address)?.[1];
    if (postId) return `${siteName}:${postId}`;
  }
  return address + route;
}

export function findRecipeBySource(
  recipes: Table<ImportedRecipe>,
  url: string,
  userId: string | undefined,
): ImportedRecipe | undefined {
  const key = getSourceKey(url);
  return [...recipes.values()].find(
    (row) => row.sourceUrl && isVisibleToUser(row, userId) && getSourceKey(row.sourceUrl) === key,
  );
}
