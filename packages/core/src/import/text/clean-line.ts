/** Emoji, dingbats, arrows and geometric shapes, with their joiners and variation selectors. */
export const PICTOGRAPHS =
  /[\u{1F000}-\u{1FAFF}\u{E0020}-\u{E007F}\u2190-\u21FF\u2300-\u23FF\u25A0-\u27BF\u2B00-\u2BFF]|\uFE0F|\u200D/gu;
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u2060-\u2064\uFEFF]|\u200C/g;
/** What a site leaves before "½", "°" or a no-break space after reading UTF-8 as Latin-1. */
const MISDECODED_PREFIX = /Â(?=[\s\u00A1-\u00BF])/g;
const BULLET = /^(?:[-–—•·‣⁃∙*+>#_ ]|\[[ x]?\])+/i;
const STEP_NUMBER =
  /^(?:step ?(?:\d{1,2}|one|two|three|four|five|six|seven|eight|nine|ten)\b(?: ?(?:of|\/) ?\d{1,2})? ?[-–—.:)]*|\(?\d{1,2} ?(?:\.?\)|[.:](?!\d))|\d{1,2} [-–—] (?=[a-z])) ?/i;

/** Replaces each run of whitespace or control characters with one space. */
export function collapseWhitespace(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\p{Cc}\p{Cs}\u2800]+/gu, ' ')
    .trim();
}

/** Removes a line's bullet, emoji and Markdown emphasis. A keycap emoji becomes a step number. */
export function cleanLine(line: string): string {
  const text = line
    .replace(/(\d)\uFE0F?\u20E3/g, '$1. ')
    .replace(MISDECODED_PREFIX, '')
    .replace(PICTOGRAPHS, ' ')
    .replace(/\*\*|__/g, '');
  return collapseWhitespace(text).replace(BULLET, '');
}

export function hasStepNumber(line: string): boolean {
  return STEP_NUMBER.test(line);
}

export function removeStepNumber(line: string): string {
  return line.replace(STEP_NUMBER, '');
}

export function countWords(line: string): number {
  return line.split(' ').length;
}
