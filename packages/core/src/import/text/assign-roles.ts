import type { Wording } from './classify-wording.ts';
import type { OutlineLine } from './read-outline.ts';

const ROLES = ['description', 'ingredients', 'steps'] as const;
export type Role = (typeof ROLES)[number];
type Scores = Record<Role, number>;

const WORDING_SCORES: Record<Wording, Scores> = {
  'measured-food': { description: -3, ingredients: 3.5, steps: -3.5 },
  food: { description: -0.5, ingredients: 1, steps: -1 },
  phrase: { description: 0, ingredients: 0, steps: -0.3 },
  metadata: { description: 0, ingredients: 0, steps: 0 },
  ambiguous: { description: -1, ingredients: -0.5, steps: 1.2 },
  prose: { description: 0.5, ingredients: -2, steps: 0.5 },
  instruction: { description: 0, ingredients: -3, steps: 2.5 },
  command: { description: -1.5, ingredients: -Infinity, steps: 3 },
};
/** Added to the role that the heading above a line names. */
const SECTION_SCORE = 2;
/** Added to the role that precedes the next heading: the description, or the ingredients. */
const ENCLOSED_SCORES = { description: 7, ingredients: 3 };
const NUMBERED_STEP_SCORE = 1;
/** Added to `ingredients` for a line without an amount, by its likeness to those with one. */
const LAYOUT_SCORES = { same: 0.5, different: -2.5 };
/** The costs of a change of role between two lines. */
const CHANGE_COSTS = { betweenParagraphs: 0.5, withinParagraph: 2, withinList: 3 };
/** Advice above the first ingredient is rarely a step. */
const EARLY_STEP_SCORE = -6;

function getLayoutName(line: OutlineLine, nextLine: OutlineLine | undefined): string {
  const isAlone = line.startsParagraph && (nextLine?.startsParagraph ?? true);
  return line.marker ?? (isAlone ? 'paragraph' : 'line');
}

/** Returns, for each line, whether it is laid out like one of the measured ingredients. */
export function compareLayouts(lines: OutlineLine[]): boolean[] {
  const layouts = lines.map((line, index) => getLayoutName(line, lines[index + 1]));
  const measuredLayouts = new Set(
    layouts.filter((_layout, index) => lines[index]?.wording === 'measured-food'),
  );
  return layouts.map((layout) => measuredLayouts.size === 0 || measuredLayouts.has(layout));
}

function scoreLine(line: OutlineLine, hasIngredientLayout: boolean): Scores {
  const { wording, sectionName, nextListName, marker } = line;
  const scores = { ...WORDING_SCORES[wording] };
  if (wording !== 'measured-food')
    scores.ingredients += LAYOUT_SCORES[hasIngredientLayout ? 'same' : 'different'];
  if (marker === 'number') scores.steps += NUMBERED_STEP_SCORE;
  if (sectionName === 'ingredients' || sectionName === 'steps') {
    scores.description = -Infinity;
    scores[sectionName] += SECTION_SCORE;
  }
  if (sectionName === null && nextListName === 'ingredients')
    scores.description += ENCLOSED_SCORES.description;
  if (sectionName === 'ingredients' && nextListName === 'steps')
    scores.ingredients += ENCLOSED_SCORES.ingredients;
  return scores;
}

function getChangeCost(from: Role, to: Role, line: OutlineLine, previous?: OutlineLine): number {
  if (from === to) return 0;
  if (to === 'description') return Infinity;
  const opensSection = line.sectionName !== (previous?.sectionName ?? null);
  if (!previous || opensSection || line.headings.length > 0) return 0;
  if (line.startsParagraph || line.marker !== previous.marker)
    return CHANGE_COSTS.betweenParagraphs;
  return line.marker ? CHANGE_COSTS.withinList : CHANGE_COSTS.withinParagraph;
}

/** A sequence of roles, linked from its last line back to its first. */
interface Path {
  role: Role;
  score: number;
  previous: Path | null;
}

function selectBestPath(paths: Path[]): Path {
  return paths.reduce((best, path) => (path.score > best.score ? path : best));
}

/**
 * Returns the role of each line, as the sequence with the highest score (the Viterbi algorithm).
 * A doubtful line thus takes the role of its neighbors, and lists and steps may alternate.
 */
export function assignRoles(lines: OutlineLine[]): Role[] {
  const hasIngredientLayout = compareLayouts(lines);
  const firstListIndex = lines.findIndex(
    ({ wording, sectionName, marker }) =>
      wording === 'measured-food' || sectionName || (marker && wording === 'food'),
  );
  let paths: Path[] = [{ role: 'description', score: 0, previous: null }];
  for (const [index, line] of lines.entries()) {
    const scores = scoreLine(line, hasIngredientLayout[index] ?? false);
    if (index < firstListIndex) scores.steps += EARLY_STEP_SCORE;
    const extendPath = (previous: Path, role: Role): Path => ({
      role,
      score:
        previous.score + scores[role] - getChangeCost(previous.role, role, line, lines[index - 1]),
      previous,
    });
    const previousPaths = paths;
    paths = ROLES.map((role) =>
      selectBestPath(previousPaths.map((path) => extendPath(path, role))),
    );
  }
  const roles: Role[] = [];
  for (let path = selectBestPath(paths); path.previous; path = path.previous) roles.push(path.role);
  return roles.reverse();
}
