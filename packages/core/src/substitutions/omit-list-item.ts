export interface TextRange {
  startIndex: number;
  endIndex: number;
}

export const OMISSION_MARK = ' (left out)';
const SEPARATOR_PATTERN = /^(?:,|,? and) (?:the )?$/;
/** Any other word after an item continues its name: "cilantro stems". */
const ITEM_END_PATTERN = /^(?:$|[,.;]| (?:and|at|in|into|on|over|through|to|until|with)\b)/;

/** The two parts of a later sentence that does nothing but add the item at the end. */
const GARNISH_PREFIX_PATTERN = /(?<=\.) (?:Garnish|Pass|Scatter|Sprinkle|Top) (?:with )?(?:the )?$/;
const GARNISH_SUFFIX_PATTERN = /^(?: at the table| on top| over)?\./;

export function isMarkedOmitted(text: string, { endIndex }: TextRange): boolean {
  return text.startsWith(OMISSION_MARK, endIndex);
}

function findSeparator(text: string, left?: TextRange, right?: TextRange): string | null {
  const gap = left && right ? text.slice(left.endIndex, right.startIndex) : '';
  return SEPARATOR_PATTERN.test(gap) ? gap : null;
}

/**
 * Removes `items[index]` from its list in `text`: "the lime, mint and peanuts" becomes "the lime and
 * mint". An item that is in no list is marked "(left out)". `items` are in the order of `text`.
 */
export function omitListItem(text: string, items: readonly TextRange[], index: number): string {
  const [earlierItem, previousItem, item, nextItem] = [-2, -1, 0, 1].map(
    (offset) => items[index + offset],
  );
  if (!item) throw new RangeError(`index ${index} is outside items`);
  const separator = findSeparator(text, previousItem, item);
  const nextSeparator = findSeparator(text, item, nextItem);
  const suffix = text.slice(item.endIndex);

  if (previousItem && separator && ITEM_END_PATTERN.test(suffix)) {
    const earlierSeparator = findSeparator(text, earlierItem, previousItem);
    const prefix = text.slice(0, previousItem.endIndex);
    const needsConjunction =
      separator.includes('and') && earlierSeparator?.includes('and') === false;
    return earlierItem && needsConjunction
      ? `${prefix.slice(0, earlierItem.endIndex)} and${prefix.slice(earlierItem.endIndex + 1)}${suffix}`
      : prefix + suffix;
  }
  const prefix = text.slice(0, item.startIndex);
  if (nextItem && nextSeparator && /\b(?:the|with) $/.test(prefix))
    return prefix + text.slice(nextItem.startIndex);
  if (GARNISH_PREFIX_PATTERN.test(prefix) && GARNISH_SUFFIX_PATTERN.test(suffix))
    return prefix.replace(GARNISH_PREFIX_PATTERN, '') + suffix.replace(GARNISH_SUFFIX_PATTERN, '');
  return text.slice(0, item.endIndex) + OMISSION_MARK + suffix;
}
