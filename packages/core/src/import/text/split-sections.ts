import { findFood } from '../../foods/find-food.ts';
import { buildWordPattern } from '../../text/word-lists.ts';
import { extractTimers } from '../steps/extract-timers.ts';
import { splitSentences } from '../steps/split-step-text.ts';
import { assignRoles, compareLayouts, type Role } from './assign-roles.ts';
import { namesFood } from './classify-line.ts';
import { isStatement, OVEN_SETTING_PATTERN } from './classify-wording.ts';
import { findImperatives, startsWithImperative } from './cooking-verbs.ts';
import type { OutlineLine } from './read-outline.ts';

export type Sections = Record<Role | 'notes' | 'other', OutlineLine[]>;

const KITCHEN_WORD_PATTERN = buildWordPattern('store fridge refrigerator freezer oven pan mixture serve done');
/** A property that the recipe has no field for: "difficulty: easy". */
const PROPERTY_PATTERN = /^(?!description|summary)\w+(?: \w+)?: \S+(?: \S+){0,3}$/i;

/** False for a remark, a credit or a sign-off that follows the steps. */
function canEndSteps(line: OutlineLine, previous: OutlineLine | undefined): boolean {
  const { text, marker, wording, startsParagraph } = line;
  if (!previous || marker === 'number' || wording === 'command' || startsWithImperative(text)) return true;
  if (!startsParagraph) {
    if (marker === previous.marker && marker !== null) return true;
    return wording === 'instruction' || KITCHEN_WORD_PATTERN.test(text) || (namesFood(text) && !/[!?]$/.test(text));
  }
  if (previous.marker !== marker) return false;
  const [firstSentence = ''] = splitSentences(text);
  return (
    extractTimers(text).length > 0 ||
    findImperatives(firstSentence).length > 0 ||
    findImperatives(text).length > 1
  );
}

function selectSection(line: OutlineLine, role: Role, hasIngredientLayout: boolean): keyof Sections {
  const { text, wording, marker } = line;
  if (wording === 'metadata') {
    const isTimedStep = role === 'steps' && (marker === 'number' || /^(?:\d|bake|chill|rest)/i.test(text));
    return isTimedStep && extractTimers(text).length > 0 ? 'steps' : 'other';
  }
  if (role === 'description') {
    if (OVEN_SETTING_PATTERN.test(text) && !isStatement(text)) return 'steps';
    return PROPERTY_PATTERN.test(text) || text.endsWith('?') ? 'other' : role;
  }
  const isSentence = wording === 'prose' || wording === 'instruction';
  const isRemark = role === 'ingredients' && isSentence && !(hasIngredientLayout && namesFood(text));
  return isRemark ? 'notes' : role;
}

/** True when the steps only repeat, as lists of their own, foods that the ingredients have. */
function repeatsIngredients(ingredients: OutlineLine[]): boolean {
  const listFoodNames = (isInSteps: boolean): (string | undefined)[] =>
    ingredients
      .filter(({ sectionName }) => (sectionName === 'steps') === isInSteps)
      .map(({ text }) => findFood(text)?.name);
  const listedNames = listFoodNames(false);
  return listFoodNames(true).every((name) => listedNames.includes(name));
}

/** Assigns each line to a section, by its headings, its wording, its layout and its neighbors. */
export function splitSections(outline: OutlineLine[]): Sections {
  const lines = outline.filter(({ sectionName }) => sectionName !== 'notes' && sectionName !== 'other');
  const roles = assignRoles(lines);
  const hasIngredientLayout = compareLayouts(lines);
  const isRepetition = repeatsIngredients(lines.filter((_line, index) => roles[index] === 'ingredients'));
  const sectionsByLine = new Map(
    lines.map((line, index) => {
      const role = isRepetition && line.sectionName === 'steps' ? 'steps' : (roles[index] ?? 'description');
      return [line, selectSection(line, role, hasIngredientLayout[index] ?? false)];
    }),
  );
  const listLines = (name: keyof Sections): OutlineLine[] =>
    outline.filter((line) => (sectionsByLine.get(line) ?? line.sectionName) === name);

  const steps = listLines('steps');
  const stepCount = steps.map((line, index) => canEndSteps(line, steps[index - 1])).lastIndexOf(true) + 1;
  for (const line of steps.slice(stepCount))
    sectionsByLine.set(line, /\?$|^\S+(?: \S+)?$/.test(line.text) ? 'other' : 'notes');
  return {
    description: listLines('description'),
    ingredients: listLines('ingredients'),
    steps: steps.slice(0, stepCount),
    notes: listLines('notes'),
    other: listLines('other'),
  };
}
