import { countWords, removeStepNumber } from './clean-line.ts';

/** `other` is any section that follows a recipe without being part of it. */
export type SectionName = 'ingredients' | 'steps' | 'other';

const MAX_HEADING_LENGTH = 90;

export const INGREDIENTS_HEADING_WORDS = String.raw`ingredients?(?: list| needed| checklist)?|(?:what |things )?you(?:['’]ll| will)? need|shopping list`;
export const STEPS_HEADING_WORDS = String.raw`instructions?|directions?|method|steps|preparation|procedure|step[ -]by[ -]step|what to do|how[ -]to`;

const HEADING_PATTERNS: [SectionName, RegExp][] = [
  [
    'ingredients',
    new RegExp(
      String.raw`^(?:the |recipe |main |list of )?(?:${INGREDIENTS_HEADING_WORDS})(?: for .*| ?\(.*\))?[ :.!-]*$`,
      'i',
    ),
  ],
  [
    'steps',
    new RegExp(
      String.raw`^(?:(?:the|recipe|cooking|baking|preparation|step[ -]by[ -]step) )?(?:${STEPS_HEADING_WORDS}|how (?:to|do you|i) (?:make|cook|prepare)\b.*|(?:let['’]?s |to )(?:make|cook|prepare)(?: it)?|make it)(?: ?\(.*\))?[ :.!-]*$`,
      'i',
    ),
  ],
  [
    'other',
    /^(?:(?:(?:my|recipe|cook['’]?s|chef['’]?s|top|pro|expert|special|recommended|reader|additional) )?(?:(?:foot)?notes?|tips?|equipment|tools|utensils|video|comments?|reviews?|variations?|storage|substitutions|products|tags|faqs?|gear|chapters|timestamps|music|credits|links|socials|macros)(?: (?:and|&) \w+)?|nutrition(?:al)?\b(?! yeast).{0,30}|tips (?:for|to) .*|per serving|\d+ (?:comments|reviews)|(?:did you|have you) (?:make|made|try|tried|like|enjoy).*|(?:tried|made|like|love|rate|share|enjoyed) (?:this|the recipe).*|leave a .*|you (?:may|might)(?: also)? .*|(?:related|similar|more)\b.* (?:recipes|posts)\b.*|related)[ :.!?-]*$/i,
  ],
];

/** Returns the section that `line` opens, or null when it is not such a heading. */
export function findSectionName(line: string): SectionName | null {
  if (line.length > MAX_HEADING_LENGTH) return null;
  return HEADING_PATTERNS.find(([, pattern]) => pattern.test(line))?.[0] ?? null;
}

/** True for a heading within a section, such as "For the sauce" or "Topping:". */
export function isGroupHeading(line: string): boolean {
  if (countWords(line) > 8 || /^\d/.test(line)) return false;
  return (
    line.endsWith(':') ||
    /^(?:for (?:the )?[^,.:\d]+|to (?:serve|garnish|finish)|sauce|dressing|marinade|toppings?|filling|garnish|glaze|optional|[a-z]+ ingredients)$/i.test(
      line,
    )
  );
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
