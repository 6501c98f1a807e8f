import { hasOnlyModifiers } from '../foods/tokenize-name.ts';
import { readLeadingAmount } from './read-leading-amount.ts';
import { splitDescription } from './split-description.ts';

/** The groups are the words before "or", and an alternative that has its own amount. */
const MEASURED_ALTERNATIVE_PATTERN = /^([^,(]{0,30}?) ?\bor ([\d¼-¾⅐-⅞].*)/i;

/** Rewrites "fresh or 1 tsp dried oregano" as "fresh oregano, or 1 tsp dried oregano". */
export function completeFirstAlternative(description: string): string {
  const [, modifiers = '', alternative] = MEASURED_ALTERNATIVE_PATTERN.exec(description) ?? [];
  if (!alternative || !hasOnlyModifiers(modifiers)) return description;
  const { name } = splitDescription(readLeadingAmount(alternative).rest, false);
  const [firstWord = '', ...otherWords] = name.split(' ');
  const replacesFirstWord = modifiers !== '' && hasOnlyModifiers(firstWord);
  const noun = replacesFirstWord ? otherWords.join(' ') : name;
  return `${modifiers} ${noun}, or ${alternative}`.trim();
}
