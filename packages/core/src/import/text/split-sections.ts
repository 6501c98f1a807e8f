import { findFood } from '../../foods/find-food.ts';
import { hasKitchenVerb } from '../steps/cooking-verbs.ts';
import { extractTimers } from '../steps/extract-timers.ts';
import { assignRoles, compareLayouts, type Role } from './assign-roles.ts';
import { namesFood } from './classify-line.ts';
import { isStatement, OVEN_SETTING_PATTERN } from './classify-wording.ts';
import { listClosingRemarks } from './closing-remarks.ts';
import type { OutlineLine } from './read-outline.ts';
import { isGroupHeading } from './section-headings.ts';

type Section = Role | 'notes' | 'other';

/** A property that the recipe has no field for: "difficulty: easy". */
const PROPERTY_PATTERN = /^(?!description|summary)\w+(?: \w+)?: \S+(?: \S+){0,3}$/i;
/** A duration that continues the steps, as opposed to "Prep time: 5 minutes". */
const TIMED_STEP_PATTERN = /^(?:\d|bake|chill|rest)/i;
/** A question to the reader, a signature or a word of farewell. */
const SIGN_OFF_PATTERN = /\?$|^\S+(?: \S+)?$/;

function selectSection(line: OutlineLine, role: Role, hasIngredientLayout: boolean): Section {
  const { text, wording } = line;
  if (wording === 'metadata') {
    const isTimedStep = TIMED_STEP_PATTERN.test(text) && extractTimers(text).length > 0;
    return role === 'steps' && isTimedStep ? 'steps' : 'other';
  }
  if (role === 'description') {
    const isWork = wording === 'command' || OVEN_SETTING_PATTERN.test(text);
    if (isWork && !isStatement(text) && !text.endsWith('!')) return 'steps';
    return PROPERTY_PATTERN.test(text) || text.endsWith('?') ? 'other' : role;
  }
  if (role === 'steps' && text.endsWith('?') && !line.marker && !hasKitchenVerb(text))
    return 'other';
  const isSentence = wording === 'prose' || wording === 'instruction';
  const isRemark =
    role === 'ingredients' && isSentence && !(hasIngredientLayout && namesFood(text));
  return isRemark ? 'notes' : role;
}

/** Lists the lines under a steps heading, if they only repeat foods that the other lines have. */
function listRepetitions(ingredients: OutlineLine[]): OutlineLine[] {
  const stepLines = ingredients.filter(({ sectionName }) => sectionName === 'steps');
  const listedNames = ingredients
    .filter(({ sectionName }) => sectionName !== 'steps')
    .map(({ text }) => findFood(text)?.name);
  return stepLines.every(({ text }) => listedNames.includes(findFood(text)?.name)) ? stepLines : [];
}

/** Lists the paragraphs that only look like ingredients, such as a byline or a list of sources. */
function listAsides(
  outline: OutlineLine[],
  ingredients: OutlineLine[],
  lastStep?: OutlineLine,
): OutlineLine[] {
  const paragraphs: OutlineLine[][] = [];
  for (const line of ingredients.filter(({ sectionName }) => sectionName !== 'ingredients')) {
    if (paragraphs.length === 0 || line.startsParagraph || line.headings.length > 0)
      paragraphs.push([]);
    paragraphs.at(-1)?.push(line);
  }
  const firstMeasuredIndex = outline.findIndex(({ wording }) => wording === 'measured-food');
  const leadingLines = new Set(outline.slice(0, Math.max(firstMeasuredIndex, 0)));
  const trailingLines = new Set(lastStep ? outline.slice(outline.indexOf(lastStep)) : []);
  const isIngredient = (line: OutlineLine): boolean =>
    line.wording === 'measured-food' ||
    line.headings.some(isGroupHeading) ||
    (!trailingLines.has(line) && (!leadingLines.has(line) || namesFood(line.text)));
  return paragraphs.filter((lines) => !lines.some(isIngredient)).flat();
}

/** Assigns each line to a section, by its headings, its wording, its layout and its neighbors. */
export function splitSections(outline: OutlineLine[]): Record<Section, OutlineLine[]> {
  const lines = outline.filter(
    ({ sectionName }) => sectionName !== 'notes' && sectionName !== 'other',
  );
  const roles = assignRoles(lines);
  const hasIngredientLayout = compareLayouts(lines);
  const sectionsByLine = new Map(
    lines.map((line, index) => [
      line,
      selectSection(line, roles[index] ?? 'description', hasIngredientLayout[index] ?? false),
    ]),
  );
  const listLines = (section: Section): OutlineLine[] =>
    outline.filter((line) => (sectionsByLine.get(line) ?? line.sectionName) === section);

  for (const line of listRepetitions(listLines('ingredients'))) sectionsByLine.set(line, 'steps');
  for (const line of listAsides(outline, listLines('ingredients'), listLines('steps').at(-1)))
    sectionsByLine.set(line, 'notes');
  for (const line of listClosingRemarks(listLines('steps')))
    sectionsByLine.set(line, SIGN_OFF_PATTERN.test(line.text) ? 'other' : 'notes');
  return {
    description: listLines('description'),
    ingredients: listLines('ingredients'),
    steps: listLines('steps'),
    notes: listLines('notes'),
    other: listLines('other'),
  };
}
