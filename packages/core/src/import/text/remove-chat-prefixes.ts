const DATE = String.raw`\d{1,4}[./-]\d{1,2}(?:[./-]\d{1,4})?`;
const TIME = String.raw`\d{1,2}[:.]\d\d(?::\d\d)?(?:\s?[ap]\.?m\.?)?`;
const DAY = String.raw`(?:${DATE}|today|yesterday)(?:,| at)?`;
const TIMESTAMP = `(?:${DAY} )?${TIME}(?:, ${DATE})?`;
const SENDER = String.raw`[^\s:]{1,20}(?: [^\s:]{1,20}){0,3}`;

/** What a messenger puts before each message, on the same line or on one of its own. */
const PREFIX_PATTERNS = [
  String.raw`(?:(?<![^])\w+\n)?${DAY} ${TIME}$`,
  String.raw`\[?${TIMESTAMP}\]?(?: [-–])? (?:${SENDER}:|<${SENDER}>)(?: |$)`,
  String.raw`${SENDER},? [([]${TIMESTAMP}[)\]](?:: ?|$)`,
  String.raw`${SENDER}(?: [-–—])? {1,3}${TIMESTAMP}$`,
].map((source) => new RegExp(String.raw`^\u200E?${source}\n?`, 'gim'));
/** A single line of such a form may be part of a recipe, unless it has a date or brackets. */
const CERTAIN_PREFIX_PATTERN = new RegExp(String.raw`\[|${DAY} `, 'i');

const SENDER_PATTERN = /^(?!Step|Note|Tip|Optional)[A-Z][a-z]{1,15}(?: [A-Z][a-z]{1,15})?: /gm;
const MIN_REPETITION_COUNT = 3;

/** A label that starts several lines is a sender. Then so is any other label. */
function removeSenders(text: string): string {
  const labels: string[] = text.match(SENDER_PATTERN) ?? [];
  const repetitionCount = labels.length - new Set(labels).size;
  const isConversation =
    repetitionCount >= MIN_REPETITION_COUNT && text.startsWith(labels[0] ?? '');
  return isConversation ? text.replace(SENDER_PATTERN, '') : text;
}

/** Removes the time and the sender from each message of a copied conversation. */
export function removeChatPrefixes(text: string): string {
  const messages = PREFIX_PATTERNS.reduce((result, pattern) => {
    const [firstPrefix = '', secondPrefix] = result.match(pattern) ?? [];
    const isConversation = secondPrefix !== undefined || CERTAIN_PREFIX_PATTERN.test(firstPrefix);
    return isConversation ? result.replace(pattern, '') : result;
  }, text);
  return removeSenders(messages);
}
