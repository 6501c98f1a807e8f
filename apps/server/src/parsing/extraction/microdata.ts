import { findClosest, getElementText, type Page, type PageElement } from '../html/page.ts';
import type { SchemaNode } from './schema-values.ts';

function isScope(element: PageElement): boolean {
  return 'itemscope' in element.attributes || 'itemtype' in element.attributes;
}

function readPropertyValue(page: Page, element: PageElement): string {
  const { content, datetime, src, href } = element.attributes;
  const text = getElementText(page, element).trim();
  if (element.attributes.itemprop === 'recipeInstructions' && text !== '') return text;
  const url = element.tagName === 'link' ? href : src;
  return content || datetime || url || text;
}

/** Collects the properties of the page's first microdata `Recipe` into the shape of JSON-LD. */
export function findMicrodataRecipeNode(page: Page): SchemaNode | null {
  const scope = page.elements.find(({ attributes }) =>
    /\/recipe\/?(?:\s|$)/i.test(attributes.itemtype ?? ''),
  );
  if (!scope) return null;
  const properties = new Map<string, PageElement[]>();
  for (const element of page.elements) {
    for (const name of element.attributes.itemprop?.split(' ', 4) ?? []) {
      // Unbalanced tags often close the scope early, so recipe-only properties count anywhere.
      const isRecipeOnly = /^(?:recipe|ingredients$)/.test(name);
      if (!isRecipeOnly && findClosest(element.parent, isScope) !== scope) continue;
      const elements = properties.get(name) ?? [];
      const isNested = element.startOffset < (elements.at(-1)?.endOffset ?? 0);
      if (!isNested) elements.push(element);
      properties.set(name, elements);
    }
  }
  return Object.fromEntries(
    [...properties].map(([name, elements]) => [
      name,
      elements.map((element) => readPropertyValue(page, element)),
    ]),
  );
}
