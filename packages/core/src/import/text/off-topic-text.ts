import { buildAlternation, buildWordPattern } from '../../text/word-lists.ts';

const PROMOTION_PATTERN = buildWordPattern(String.raw`
  follow-me follow-us follow-for follow-along follow-@\w+ subscribe in-bio in-(?:my|our|the)-bio
  save-this-(?:for-later|recipe|post|one) save-this(?=\W*$) sponsor\w* affiliate qualifying-purchases
  thanks-for-watching like-(?:and|&)-share leave-a-(?:like|comment) \d+%-off tag-me tag-us
  tag-a-friend tag-someone comment-below in-the-comments use-code use-my-code check-out-(?:my|our)
  let-(?:me|us)-know turn-on-notifications dm-(?:me|you)
`);
const GREETING = buildAlternation('hi hiya hey hello dear good-morning good-evening morning');
const SIGN_OFF = buildAlternation(`
  love lots-of-love love-you hugs cheers thanks thank-you thx regards best-regards kind-regards
  best-wishes best xo xoxo xx+
`);
const REPLY = buildAlternation(
  'ok okay sure yes yeah yep no nope of-course here-you-go here-it-is lol haha',
);
const PLEASANTRY_PATTERN = new RegExp(
  String.raw`^(?:${GREETING}(?:,? \S+){0,2}[,!]|${GREETING}(?: \S+)?|${SIGN_OFF}(?:,(?: \S+){1,2})?|(?:${REPLY}\W*){1,3})\W*$`,
  'i',
);
/** The labels of a mail's header and of a file's properties. */
const PROPERTY = buildAlternation(`
  from to cc sent date subject tags? category categories keywords cuisine course difficulty rating
  layout image photo thumbnail slug draft permalink created updated published
`);
const BOILERPLATE = buildAlternation(`
  sent-from-my get-outlook forwarded-message original-message delivered$ cook-mode
  prevent-your-screen (?:jump-to|print|pin|save|rate)-recipe
`);
const TECHNICAL_LINE_PATTERN = new RegExp(
  String.raw`^(?:${PROPERTY}:|(?:begin )?${BOILERPLATE}\b|on .{5,80} wrote:$|\S+\.(?:txt|md|jpe?g|png)$)`,
  'i',
);

/** True for a sentence that promotes its author, greets or takes leave. */
export function isOffTopicSentence(sentence: string): boolean {
  return PROMOTION_PATTERN.test(sentence) || PLEASANTRY_PATTERN.test(sentence);
}

/** True for a line that a mail program, a messenger or a site generator wrote. */
export function isTechnicalLine(line: string): boolean {
  return TECHNICAL_LINE_PATTERN.test(line);
}
