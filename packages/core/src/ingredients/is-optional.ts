import { buildAlternation } from '../text/word-lists.ts';
import { PREPARATION_PATTERN } from './line-vocabulary.ts';

const CONDITION = buildAlternation(
  'if-(?:desired|using|liked|wanted|available) if-you-(?:like|want|wish|have)',
);
const PURPOSE = String.raw`(?:for|to|as) [\w ]{1,25}`;
/** The mark is its own note, or follows a purpose. In "skin optional" it is not about the food. */
const OPTIONAL_NOTE_PATTERN = new RegExp(
  String.raw`^(?:${PURPOSE}[ ,] ?|\w+ly |all |both |this is )?(?:opt(?:ional(?:ly)?)?\b|${CONDITION}(?: it| them| some| any)?$)|, optional$`,
  'i',
);
/** In "plus more, optional" and "peeled, if desired", only the addition or the work is optional. */
const PARTLY_OPTIONAL_PATTERN = new RegExp(
  String.raw`(?:\bplus|\+|\bmore)\b.*\b(?:optional|${CONDITION})|(?:${PREPARATION_PATTERN}|removed|free)[ ,(]+${CONDITION}`,
  'i',
);
const SERVING_NOTE_PATTERN = /^(?:to serve|for serving|serve with|serving suggestions?)\b/i;

/** True if `line` marks its food as optional, or suggests it for serving without an amount. */
export function isOptionalLine(line: string, notes: string[], hasAmount: boolean): boolean {
  if (notes.some((note) => OPTIONAL_NOTE_PATTERN.test(note)))
    return !PARTLY_OPTIONAL_PATTERN.test(line);
  return !hasAmount && notes.some((note) => SERVING_NOTE_PATTERN.test(note));
}
