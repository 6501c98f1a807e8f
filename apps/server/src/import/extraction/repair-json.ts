const LINE_COMMENT = /^[ \t]{0,80}\/\/.*$/gm;
const ESCAPE_SEQUENCE = /\\(?:u[\da-f]{4}|.)/gi;
const VALID_ESCAPE_SEQUENCE = /^\\(?:u.{4}|["\\/bfnrt])$/;
/** A quotation mark that neither opens nor closes a string, as in `"Grease a 9" pan"`. */
const INNER_QUOTE =
  /(?<!\\|[[{] ?|" ?: ?|(?:["\]}\d]|true|false|null) ?, ?)"(?! ?(?:[:\]}]|, ?["[{]))/g;

/**
 * Repairs what templates get wrong when they write JSON-LD as text: wrappers, comments, raw line
 * breaks, invalid escapes, trailing or missing commas, and HTML-escaped or unescaped quotes.
 * Returns the text of an array.
 */
export function repairJson(text: string): string {
  const quotedText = text.includes('"') ? text : text.replace(/&(?:quot|#0?34|#x22);/g, '"');
  const objectsText = quotedText
    .slice(quotedText.indexOf('{'), quotedText.lastIndexOf('}') + 1)
    .replace(LINE_COMMENT, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(ESCAPE_SEQUENCE, (sequence) =>
      VALID_ESCAPE_SEQUENCE.test(sequence) ? sequence : sequence.slice(1),
    )
    .replace(/, ?(?=[,\]}])/g, '')
    .replace(/\};? ?\{/g, '},{')
    .replace(INNER_QUOTE, '\\"');
  return `[${objectsText}]`;
}
