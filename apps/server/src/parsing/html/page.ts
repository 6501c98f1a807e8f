/** An element, with the range of `Page.text` that it contains. */
export interface PageElement {
  tagName: string;
  attributes: Record<string, string | undefined>;
  parent: PageElement | null;
  startOffset: number;
  endOffset: number;
}

/** A document reduced to its readable text and a flat list of elements. */
export interface Page {
  /** Has a line feed at each block boundary. */
  text: string;
  /** In document order. */
  elements: PageElement[];
}

export function getElementText(page: Page, element: PageElement): string {
  return page.text.slice(element.startOffset, element.endOffset);
}

/** Returns `element` or its nearest ancestor that satisfies `predicate`. */
export function findClosest(
  element: PageElement | null,
  predicate: (candidate: PageElement) => boolean,
): PageElement | null {
  let candidate = element;
  while (candidate && !predicate(candidate)) candidate = candidate.parent;
  return candidate;
}

/** Returns the content of the `<meta>` element whose `property` or `name` is `name`. */
export function findMetaContent(page: Page, name: string): string | null {
  const element = page.elements.find(
    ({ tagName, attributes }) =>
      tagName === 'meta' && (attributes.property === name || attributes.name === name),
  );
  return element?.attributes.content?.trim() || null;
}
