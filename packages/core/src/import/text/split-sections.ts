import { classifyLine, type LineKind, namesFood, startsWithQuantity } from './classify-line.ts';
import { findSectionName, isGroupHeading, type SectionName } from './section-headings.ts';

export interface TextLine {
  text: string;
  kind: LineKind;
  sectionName: SectionName | null;
}

type Sections = Record<SectionName | 'introduction', TextLine[]>;

/** Without a heading, the list starts at its first measured line or the plain foods above it. */
function findIngredientsIndex(lines: TextLine[]): number {
  const headingIndex = lines.findIndex((line) => line.sectionName === 'ingredients');
  if (headingIndex >= 0) return headingIndex;
  const titleIndex = lines.findIndex(({ kind, text }) => kind === 'phrase' || namesFood(text));
  let index = lines.findIndex((line) => line.kind === 'measured-food');
  while (
    index > titleIndex + 1 &&
    lines[index - 1]?.kind === 'food' &&
    !lines[index - 1]?.text.endsWith('.')
  )
    index -= 1;
  return index;
}

function canStartSteps({ text, kind }: TextLine): boolean {
  return (
    (kind === 'instruction' && !isGroupHeading(text)) ||
    (kind === 'prose' && text.endsWith('.') && !startsWithQuantity(text))
  );
}

/** True for "For the sauce" above a further ingredient list. */
function startsComponent(line: TextLine, nextLine: TextLine | undefined): boolean {
  return (
    isGroupHeading(line.text) &&
    nextLine?.kind === 'measured-food' &&
    startsWithQuantity(nextLine.text)
  );
}

/** Assigns each line to a section: by headings where the text has them, otherwise by wording. */
export function splitSections(texts: string[]): Sections {
  const lines = texts
    .map((text) => ({ text, kind: classifyLine(text), sectionName: findSectionName(text) }))
    .filter((line) => line.kind !== 'metadata');
  const sections: Sections = { introduction: [], ingredients: [], steps: [], other: [] };
  const ingredientsIndex = findIngredientsIndex(lines);
  const stepsHeadingIndex = lines.map((line) => line.sectionName).lastIndexOf('steps');
  let sectionName: keyof Sections = 'introduction';
  for (const [index, line] of lines.entries()) {
    const resumesList = sectionName === 'steps' && startsComponent(line, lines[index + 1]);
    if (index === ingredientsIndex || resumesList) sectionName = 'ingredients';
    const followsList =
      sections.ingredients.length > 0 &&
      (sectionName === 'ingredients' || sections.steps.length === 0);
    if (followsList && index > stepsHeadingIndex && canStartSteps(line)) sectionName = 'steps';
    // "How to make pea soup" in the first line is the title.
    const isTitle = index === 0 && /^how /i.test(line.text);
    if (line.sectionName && !isTitle) sectionName = line.sectionName;
    else sections[sectionName].push(line);
  }
  return sections;
}
