import { normalizeWords } from '../../foods/normalize-words.ts';
import type { Ingredient } from '../../ingredients/ingredient.ts';
import { NUMBER_WORDS_PATTERN, parseWrittenNumber } from '../../quantities/number-words.ts';
import { splitWordList } from '../../text/word-lists.ts';
import { findImperatives } from '../steps/cooking-verbs.ts';
import { COMPONENT } from '../text/section-headings.ts';

const FILLER_WORDS = new Set(splitWordList('for the to make and of a optional ingredient'));
/** The groups are the words before and after "ingredients". */
const REFERENCE_PATTERN =
  /((?:[\w'’"“”-]+ ){0,4})(?:ingredients\b|everything(?= for ))( (?:for|listed under) [\w ]{1,30})?/gi;
const WHOLE_LIST_PATTERN = /\b(?:all|remaining|rest|other) (?:of )?(?:the |your )?$/i;
const COMPONENT_PATTERN = new RegExp(String.raw`\b${COMPONENT}$`);
const COMPONENT_REFERENCE_PATTERN = new RegExp(String.raw`\bthe ${COMPONENT}\b`, 'gi');
/** The group is the count in "the first four ingredients". */
const LIST_START_PATTERN = new RegExp(String.raw`\bfirst (\d{1,2}|${NUMBER_WORDS_PATTERN}) $`, 'i');
const EVERYTHING_ELSE_PATTERN = /\beverything else\b|\b(?:add|then|in) the rest(?! of)\b/i;
const EVERYTHING_PATTERN =
  /\b(?<!chop |cut |dice |slice )everything\b|^mix (?:well|together|it all)\b/i;
const EXCEPTION_PATTERN = /\b(?:except|but|apart from|other than)\b[^.;]*/i;

function listNameWords(groupName: string): string[] {
  return normalizeWords(groupName.replace(/\(.*/, '')).filter((word) => !FILLER_WORDS.has(word));
}

/** Returns the ingredients of the group that `text` names best: "the sauce" for "Chili sauce". */
export function findNamedGroup(text: string, ingredients: Ingredient[]): Ingredient[] {
  const groupNames = [...new Set(ingredients.flatMap(({ group }) => group ?? []))];
  if (groupNames.length === 0) return [];
  const words = normalizeWords(text);
  const scores = groupNames.map((groupName) => {
    const nameWords = listNameWords(groupName);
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
  const wholeList = stepGroup.length > 0 ? stepGroup : firstGroup;
  const exceptions = listFoods(EXCEPTION_PATTERN.exec(sentence)?.[0] ?? '');
  const requiredIngredients = wholeList.filter(
    (ingredient) => !ingredient.isOptional && !exceptions.includes(ingredient),
  );
  if (/\beverything (?:but|except)\b/i.test(sentence)) return requiredIngredients;
  return [...sentence.matchAll(REFERENCE_PATTERN)]
    .flatMap(([, prefix = '', suffix]) => {
      const countText = LIST_START_PATTERN.exec(prefix)?.[1];
      if (countText) return wholeList.slice(0, parseWrittenNumber(countText));
      const namedGroup = findNamedGroup(
        suffix ?? prefix.replace(/.*\b(?:the|with|and|to) /, ''),
        ingredients,
      );
      if (namedGroup.length > 0 || suffix || !WHOLE_LIST_PATTERN.test(prefix)) return namedGroup;
      return requiredIngredients;
    })
    .filter((ingredient) => !exceptions.includes(ingredient));
}

/** "The sauce" is enough for "Chili sauce", but "cinnamon" is not for the variant "Apple cinnamon". */
function hasGroupName(text: string, groupName = ''): boolean {
  const nameWords = listNameWords(groupName);
  const requiredWords = COMPONENT_PATTERN.test(nameWords.join(' '))
    ? nameWords.slice(-1)
    : nameWords;
  if (requiredWords.length === 0) return false;
  const words = normalizeWords(text);
  return requiredWords.every((word) => words.includes(word));
}

/** A group's name implies nothing if the steps mostly name its foods one by one. */
function impliesGroup(
  stepText: string,
  unlinkedGroup: Ingredient[],
  ingredients: Ingredient[],
): boolean {
  const groupName = unlinkedGroup[0]?.group;
  const wholeGroup = ingredients.filter(({ group }) => group === groupName);
  const isMostlyUnlinked = 2 * unlinkedGroup.length > wholeGroup.length;
  if (isMostlyUnlinked && hasGroupName(stepText, groupName))
    return findImperatives(stepText).length > 0;
  const impliesMainList =
    EVERYTHING_ELSE_PATTERN.test(stepText) ||
    (isMostlyUnlinked && EVERYTHING_PATTERN.test(stepText));
  return (
    impliesMainList &&
    groupName === ingredients[0]?.group &&
    findNamedGroup(stepText, ingredients).length === 0
  );
}

/** Returns, for each step, the `unlinked` ingredients that it is the first to imply: "the toppings". */
export function listImpliedIngredients(
  stepTexts: string[],
  ingredients: Ingredient[],
  unlinked: Ingredient[],
): Ingredient[][] {
  const impliedByStep = stepTexts.map((): Ingredient[] => []);
  for (const groupName of new Set(unlinked.map(({ group }) => group))) {
    const unlinkedGroup = unlinked.filter(({ group }) => group === groupName);
    const index = stepTexts.findIndex((text) => impliesGroup(text, unlinkedGroup, ingredients));
    impliedByStep[index]?.push(...unlinkedGroup);
  }
  return impliedByStep;
}

/** Removes "the sauce" from `sentence` when it names a group, so that it links no soy sauce. */
export function removeGroupNames(sentence: string, ingredients: Ingredient[]): string {
  return sentence.replace(COMPONENT_REFERENCE_PATTERN, (words) =>
    findNamedGroup(words, ingredients).length > 0 ? ',' : words,
  );
}
