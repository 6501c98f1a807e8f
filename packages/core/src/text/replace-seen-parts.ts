interface TextEdit {
  /** The text that the user started from. */
  seenText: string;
  newText: string;
}

/**
 * Replaces the parts of `text` that are in `seenText` with `newText`, and keeps those that a join or
 * another device has added. Returns null if nothing remains.
 */
export function replaceSeenParts(
  text: string | null,
  { seenText, newText }: TextEdit,
  separator: string,
): string | null {
  const replacedParts = new Set([...seenText.split(separator), ...newText.split(separator)]);
  const unseenParts = (text ?? '').split(separator).filter((part) => !replacedParts.has(part));
  return [...unseenParts, newText].filter(Boolean).join(separator) || null;
}
