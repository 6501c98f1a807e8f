import { parseJson } from './parse-json.ts';
import { parseInvalidJson } from './repair-json.ts';
import { isSchemaNode, type SchemaNode } from './schema-values.ts';

const SCRIPT_TYPE_PATTERN = /application\/ld(?:\+|&#x2b;|&#0?43;|&plus;)json[^<>]{0,500}>/gi;
const MAX_TOTAL_LENGTH = 600_000;
const MAX_SCRIPT_COUNT = 100;

/** Finds recipe JSON-LD by string search, which is far cheaper than parsing the page. */
function findScriptTexts(html: string): string[] {
  const scriptTexts: string[] = [];
  let totalLength = 0;
  const endTagPattern = /<\/script/gi;
  for (const match of html.matchAll(SCRIPT_TYPE_PATTERN)) {
    if (match.index < endTagPattern.lastIndex) continue;
    const startIndex = match.index + match[0].length;
    endTagPattern.lastIndex = startIndex;
    const endIndex = endTagPattern.exec(html)?.index;
    if (endIndex === undefined || scriptTexts.length === MAX_SCRIPT_COUNT) break;
    const text = html.slice(startIndex, endIndex);
    if (totalLength + text.length > MAX_TOTAL_LENGTH || !/recipe|howto/i.test(text)) continue;
    totalLength += text.length;
    scriptTexts.push(text);
  }
  return scriptTexts;
}

/** Returns every object in the page's JSON-LD, at any depth, outermost first. */
export function findJsonLdNodes(html: string): SchemaNode[] {
  const values = findScriptTexts(html).map((text) => parseJson(text) ?? parseInvalidJson(text));
  // The loop also visits the values that it appends.
  for (const value of values) {
    for (const child of Object.values(value instanceof Object ? value : {})) {
      if (child instanceof Object) values.push(child);
    }
  }
  return values.filter(isSchemaNode);
}
