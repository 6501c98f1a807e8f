import { buildAlternation } from '../../text/word-lists.ts';
import { countWords, removeStepNumber } from './clean-line.ts';
import { capitalizeSentences, normalizeLetterCase } from './letter-case.ts';

/** `other` is any section that accompanies a recipe without being part of it. */
export type SectionName = 'ingredients' | 'steps' | 'notes' | 'other';

const MAX_HEADING_LENGTH = 90;
const MAX_GROUP_HEADING_WORD_COUNT = 8;

export const INGREDIENTS_HEADING = `(?:${buildAlternation(`
  ingredients?-list ingredients?-needed ingredients?-checklist ingredients? shopping-list
`)}|(?:what |things |stuff |all )?you(?:['’]ll| will)? need)`;
export const STEPS_HEADING = buildAlternation(`
  instructions? directions? method steps preparation procedure step-by-step what-to-do what-you-do
  how-to
`);
export const NOTES_HEADING = buildAlternation(`
  footnotes? notes? tips? hints variations? storage substitutions serving-suggestions? leftovers
  make-ahead sources? references? based-on adapted-from
`);
const OTHER_HEADING = buildAlternation(`
  equipment tools utensils hardware video comments? reviews? products tags faqs? gear chapters
  timestamps music credits links socials macros related per-serving license
`);
const STEPS_QUALIFIER = buildAlternation('the recipe cooking baking preparation step-by-step');
const NOTES_QUALIFIER = buildAlternation(`
  my recipe cook['’]?s chef['’]?s top pro expert special recommended reader additional
`);
const MAKE = '(?:make|cook|prepare)';
/** What a blog asks of its readers below a recipe. */
const READER_PROMPTS = [
  '(?:did you|have you) (?:make|made|try|tried|like|enjoy).*',
  '(?:tried|made|like|love|rate|share|enjoyed) (?:this|the recipe).*',
  'leave a (?:comment|reply|review|rating).*',
  'you (?:may|might)(?: also)? (?:like|love|enjoy).*',
  String.raw`(?:related|similar|more)\b.* (?:recipes|posts)\b.*`,
  String.raw`\d+ (?:comments|reviews)`,
];

function buildHeadingPattern(...sources: string[]): RegExp {
  return new RegExp(`^(?:${sources.join('|')})[ :.!?-]*$`, 'i');
}

const HEADING_PATTERNS: [SectionName, RegExp][] = [
  [
    'ingredients',
    buildHeadingPattern(
      String.raw`(?:the |recipe |main |list of )?${INGREDIENTS_HEADING}(?: for .*| ?\(.*\))?`,
    ),
  ],
  [
    'steps',
    buildHeadingPattern(
      String.raw`(?:${STEPS_QUALIFIER} )?${STEPS_HEADING}(?: ?\(.*\))?`,
      String.raw`how (?:to|do you|i) ${MAKE}\b.*`,
      `(?:let['’]?s |to )${MAKE}(?: it)?|make it`,
    ),
  ],
  [
    'notes',
    buildHeadingPattern(
      String.raw`(?:${NOTES_QUALIFIER} )?${NOTES_HEADING}(?:(?: and | & | ?/ ?)\w+)?`,
      'tips (?:for|to) .*',
    ),
  ],
  [
    'other',
    buildHeadingPattern(
      String.raw`(?:${NOTES_QUALIFIER} )?${OTHER_HEADING}(?: (?:and|&) \w+)?`,
      String.raw`nutrition(?:al)?\b(?! yeast).{0,30}`,
      ...READER_PROMPTS,
    ),
  ],
];

/** The parts of a dish that authors list separately. */
export const COMPONENT = buildAlternation(`
  sauce dressing marinade toppings? filling garnish garnishes glaze dough batter crust base frosting
  icing streusel coating breading assembly
`);
const GROUP_HEADING_PATTERN = new RegExp(
  String.raw`^(?:for [^,.:\d]+|to (?:serve|garnish|finish)|(?:the )?${COMPONENT}|optional|[a-z]+ ingredients)$`,
  'i',
);

/** Returns the section that `line` opens, or null when it is not such a heading. */
export function findSectionName(line: string): SectionName | null {
  if (line.length > MAX_HEADING_LENGTH) return null;
  return HEADING_PATTERNS.find(([, pattern]) => pattern.test(line))?.[0] ?? null;
}

/** True for a heading within a section, such as "For the sauce" or "Topping:". */
export function isGroupHeading(line: string): boolean {
  if (countWords(line) > MAX_GROUP_HEADING_WORD_COUNT || /^\d/.test(line)) return false;
  return line.endsWith(':') || GROUP_HEADING_PATTERN.test(line);
}

/** Writes `heading` as an ingredient list stores it: with one trailing colon. */
export function formatGroupHeading(heading: string): string {
  return `${capitalizeSentences(normalizeLetterCase(heading)).replace(/[ :.=-]{1,8}$/, '')}:`;
}

export interface StepLine {
  text: string;
  isHeading: boolean;
}

/** Returns unnumbered step texts. A group's heading prefixes its first step: "Sauce: Whisk…". */
export function attachGroupHeadings(lines: StepLine[]): string[] {
  const stepTexts: string[] = [];
  let prefix = '';
  for (const line of lines) {
    const text = removeStepNumber(line.text);
    if (/^\d*$/.test(text) || findSectionName(text) === 'steps') continue;
    if (line.isHeading) {
      prefix += `${text.replace(/[:.]$/, '')}: `;
    } else {
      stepTexts.push(prefix + text);
      prefix = '';
    }
  }
  return stepTexts;
}
