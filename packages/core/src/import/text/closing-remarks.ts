import { buildWordPattern } from '../../text/word-lists.ts';
import { splitSentences } from '../steps/split-step-text.ts';
import { namesFood } from './classify-line.ts';
import { CLAUSE_START_PATTERN, isSetting } from './classify-wording.ts';
import { findImperatives } from '../steps/cooking-verbs.ts';
import type { OutlineLine } from './read-outline.ts';

const KITCHEN_WORD_PATTERN = buildWordPattern(
  'store fridge refrigerator freezer oven pan mixture serve done',
);

function isWordedAsStep(text: string): boolean {
  const [firstSentence = ''] = splitSentences(text);
  return (
    isSetting(text) ||
    CLAUSE_START_PATTERN.test(text) ||
    findImperatives(firstSentence).length > 0 ||
    findImperatives(text).length > 1
  );
}

/** The more a line is set apart from the previous step, the more its wording must prove. */
function isStep(line: OutlineLine, previous: OutlineLine | undefined): boolean {
  const { text, marker, wording, startsParagraph } = line;
  if (!previous || marker === 'number' || wording === 'command' || /^serve\b/i.test(text))
    return true;
  if (startsParagraph) return marker === previous.marker && isWordedAsStep(text);
  const isAboutFood = KITCHEN_WORD_PATTERN.test(text) || (namesFood(text) && !/[!?]$/.test(text));
  return (marker !== null && marker === previous.marker) || isAboutFood || isWordedAsStep(text);
}

/** Lists the remarks, variations and sign-offs that follow the last real step of `steps`. */
export function listClosingRemarks(steps: OutlineLine[]): OutlineLine[] {
  const numberedCount = steps.map(({ marker }) => marker).lastIndexOf('number') + 1;
  const nextLine = numberedCount > 0 ? steps[numberedCount] : undefined;
  const startsVariation = nextLine?.marker === 'bullet' && nextLine.headings.length > 0;
  if (startsVariation) return steps.slice(numberedCount);
  return steps.slice(
    steps.map((line, index) => isStep(line, steps[index - 1])).lastIndexOf(true) + 1,
  );
}
