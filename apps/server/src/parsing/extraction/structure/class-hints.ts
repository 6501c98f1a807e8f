import { buildAlternation } from '@weeknight/core/text/word-lists.ts';
import type { PageElement } from '../../html/page.ts';

/** What the tag, class or id of an element says about its content. */
export type ClassHint = 'ingredients' | 'steps' | 'other' | 'control' | 'comments';

const CONTROL_TAG_NAMES = new Set(['nav', 'button', 'figcaption', 'title']);
const PAGE_TAG_NAMES = new Set(['html', 'body', 'main', 'article']);
const COMMENTS_NAME_PATTERN = /(?:^| )(?:comments?|comment-?list|comments-area|reviews)(?: |$)/;
const INGREDIENTS_NAME_PATTERN = /ingredient/;
const STEPS_NAME_PATTERN =
  /instruction|(?<!flex-)direction|method|preparation|(?<![a-z])steps?(?![a-z])/;
const OTHER_NAME_PATTERN = /nutrition|equipment|(?<![a-z])(?:notes|tips?)(?![a-z])/;

/** Most elements have none of the names, which this one search shows. */
const ANY_NAME_PATTERN = new RegExp(
  buildAlternation(`
    comment review ingredient instruction direction method preparation step nutrition equipment
    notes tip
  `),
  'i',
);

function getOwnHint(
  { tagName, attributes }: PageElement,
  parentHint: ClassHint | undefined,
): ClassHint | null {
  if (CONTROL_TAG_NAMES.has(tagName)) return 'control';
  // Blogs list a post's categories, such as "ingredient-tofu", in the class of these elements.
  if (PAGE_TAG_NAMES.has(tagName) || !(attributes.class || attributes.id)) return null;
  const rawNames = `${attributes.class ?? ''} ${attributes.id ?? ''}`;
  if (!ANY_NAME_PATTERN.test(rawNames)) return null;
  const names = rawNames.replace(/([a-z])([A-Z])/g, '$1-$2').toLowerCase();
  if (COMMENTS_NAME_PATTERN.test(names)) return 'comments';
  const namesIngredients = INGREDIENTS_NAME_PATTERN.test(names);
  // Within the steps, "instruction-ingredients" is the list of one step's ingredients.
  const namesSteps = parentHint !== 'steps' && STEPS_NAME_PATTERN.test(names);
  if (namesIngredients !== namesSteps) return namesIngredients ? 'ingredients' : 'steps';
  return OTHER_NAME_PATTERN.test(names) ? 'other' : null;
}

/** Maps each element to its own hint, or else to that of its nearest ancestor with one. */
export function collectClassHints(elements: PageElement[]): Map<PageElement, ClassHint> {
  const hints = new Map<PageElement, ClassHint>();
  for (const element of elements) {
    const parentHint = element.parent ? hints.get(element.parent) : undefined;
    const isFinal = parentHint === 'comments' || parentHint === 'control';
    const hint = isFinal ? parentHint : (getOwnHint(element, parentHint) ?? parentHint);
    if (hint) hints.set(element, hint);
  }
  return hints;
}
