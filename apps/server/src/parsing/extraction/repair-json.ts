import { jsonrepair } from 'jsonrepair';

/** Repairing is quadratic in the worst case. */
const MAX_REPAIR_LENGTH = 50_000;

/** Parses JSON-LD that a template wrote as text, with syntax errors. Returns null if it cannot. */
export function parseInvalidJson(text: string): unknown {
  if (text.length > MAX_REPAIR_LENGTH) return null;
  const quotedText = text.includes('"') ? text : text.replace(/&(?:quot|#0?34|#x22);/g, '"');
  const objectsText = quotedText.slice(quotedText.indexOf('{'), quotedText.lastIndexOf('}') + 1);
  try {
    return JSON.parse(jsonrepair(`[${objectsText}]`));
  } catch {
    return null;
  }
}
