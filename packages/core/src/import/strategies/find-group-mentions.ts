import { normalizeWords } from '../../foods/normalize-words.ts';
import type { Ingredient } from '../../ingredients/ingredient.ts';
import { splitWordList } from '../../text/word-lists.ts';
import { COMPONENT } from '../text/section-headings.ts';

const FILLER_WORDS = new Set(splitWordList('for the to make and of a optional ingredient'));
/** The groups are the words before and after "ingredients". */
const REFERENCE_PATTERN =
  /((?:[\w'’"“”-]+ ){0,4})(?:ingredients\b|everything(?= for ))( (?:for|listed under) [\w ]{1,30})?/gi;
const WHOLE_LIST_PATTERN = /\b(?:all|remaining|rest|other) (?:of )?(?:the |your )?$/i;
const COMPONENT_REFERENCE_PATTERN = new RegExp(String.raw`\bthe ${COMPONENT}\b`, 'gi');
const EXCEPTION_PATTERN = /\b(?:except|but|apart from|other than)\b[^.;]*/i;

/** Returns the ingredients of the group that `text` names best: "the sauce" for "Chili sauce". */
export function findNamedGroup(text: string, ingredients: Ingredient[]): Ingredient[] {
  const groupNames = [...new Set(ingredients.flatMap(({ group }) => group ?? []))];
  if (groupNames.length === 0) return [];
  const words = normalizeWords(text);
  const scores = groupNames.map((groupName) => {
    const nameWords = normalizeWords(groupName.replace(/\(.*/, '')).filter(
      (word) => !FILLER_WORDS.has(word),
    );
    const hasNoun = words.includes(nameWords.at(-1) ?? '');
    return hasNoun ? nameWords.filter((word) => words.includes(word)).length : 0;
  });
  const groupName = groupNames[scores.indexOf(Math.max(1, ...scores))];
  return groupName === undefined ? [] : ingredients.filter(({ group }) => group === groupName);
}

/**
 * Returns the ingredients that `sentence` takes as a whole: "the sauce ingredients", or "all the
 * ingredients", which are those of `stepGroup` if the step has one.
 */
export function findGroupMentions(
  sentence: string,
  ingredients: Ingredient[],
  stepGroup: Ingredient[],
  listFoods: (text: string) => Ingredient[],
): Ingredient[] {
  // An instruction such as "Whisk together:" is also the heading of its ingredients.
  if (sentence.endsWith(':')) return ingredients.filter(({ group }) => `${group}:` === sentence);
  if (!/ingredients|everything/i.test(sentence)) return [];
  const firstGroup = ingredients.filter(({ group }) => group === ingredients[0]?.group);
  const exceptions = listFoods(EXCEPTION_PATTERN.exec(sentence)?.[0] ?? '');
  return [...sentence.matchAll(REFERENCE_PATTERN)]
    .flatMap(([, prefix = '', suffix]) => {
      const namedGroup = findNamedGroup(
        suffix ?? prefix.replace(/.*\b(?:the|with|and|to) /, ''),
        ingredients,
      );
      if (namedGroup.length > 0 || suffix || !WHOLE_LIST_PATTERN.test(prefix)) return namedGroup;
      return (stepGroup.length > 0 ? stepGroup : firstGroup).filter(
        ({ isOptional }) => !isOptional,
      );
    })
    .filter((ingredient) => !exceptions.includes(ingredient));
}

/** Removes "the sauce" from `sentence` when it names a group, so that it links no soy sauce. */
export function removeGroupNames(sentence: string, ingredients: Ingredient[]): string {
  return sentence.replace(COMPONENT_REFERENCE_PATTERN, (words) =>
    findNamedGroup(words, ingredients).length > 0 ? ',' : words,
  );
}
