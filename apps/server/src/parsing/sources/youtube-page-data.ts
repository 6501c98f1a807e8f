import { parseJson } from '../extraction/parse-json.ts';

const OBJECT_END_PATTERN = /\};\s{0,9}(?:var \w+ ?=|<\/script)/;
const STRING_ESCAPE_PATTERN = /\\(?:x([\da-f]{2})|(["'/\\]))/gi;
const MAX_SEARCH_DEPTH = 20;

function unescapeStringLiteral(literal: string): string {
  return literal.replace(STRING_ESCAPE_PATTERN, (_escape, code?: string, character?: string) =>
    code ? String.fromCharCode(Number.parseInt(code, 16)) : (character ?? ''),
  );
}

/** Reads the JSON that a script of the watch page assigns to the variable `name`. */
export function readPageVariable(html: string, name: string): unknown {
  const [, script = ''] = html.split(new RegExp(`${name} ?= ?(?=[{'])`), 2);
  // The mobile site assigns a string with hexadecimal escapes instead of an object.
  return script.startsWith("'")
    ? parseJson(unescapeStringLiteral(script.slice(1, script.indexOf("';"))))
    : parseJson(script.slice(0, script.search(OBJECT_END_PATTERN) + 1));
}

/** Finds the first property called `name` at any depth, since its path differs by layout. */
export function findNestedProperty(value: unknown, name: string, depth = 0): unknown {
  if (typeof value !== 'object' || value === null || depth > MAX_SEARCH_DEPTH) return undefined;
  for (const [key, nestedValue] of Object.entries(value)) {
    const match = key === name ? nestedValue : findNestedProperty(nestedValue, name, depth + 1);
    if (match !== undefined) return match;
  }
  return undefined;
}
