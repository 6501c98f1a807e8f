import { hasStepNumber, removeStepNumber } from '@weeknight/core/import/text/clean-line.ts';
import {
  attachGroupHeadings,
  isGroupHeading,
  type StepLine,
} from '@weeknight/core/import/text/section-headings.ts';
import {
  findProperty,
  isSchemaNode,
  listValues,
  readLines,
  readText,
  type SchemaNode,
} from './schema-values.ts';

const MAX_SECTION_DEPTH = 4;
const CONTENT_PROPERTIES = [
  'itemListElement',
  'step',
  'steps',
  'text',
  'description',
  'item',
  'name',
  '@value',
];
/** The start of the next step in "1. Boil. 2. Drain." */
const INLINE_STEP_NUMBER_PATTERN = /(?<=[.!)]) ?(?=(?:Step )?\d{1,2}[.):] [A-Z])/;
/** A sentence end that lost its space, or gained a comma, when a site joined its paragraphs. */
const JOINED_SENTENCE_END_PATTERN = /(?<=[a-z]{2}[.!]),?(?=[A-Z][a-z])/g;

/** Returns a step's or section's name, unless it only numbers the step or repeats its text. */
function readHeading(node: SchemaNode, firstLine: string): StepLine[] {
  const text = removeStepNumber(readText(node.name));
  const nameStart = text.replace(/[.…]{1,3}$/, '').slice(0, 30);
  const isRedundant = firstLine.includes(nameStart) || /^\d*$|step \d+$/i.test(text);
  return isRedundant ? [] : [{ text, isHeading: true }];
}

function readTextLines(value: unknown): StepLine[] {
  return readLines(value)
    .flatMap((line) => (hasStepNumber(line) ? line.split(INLINE_STEP_NUMBER_PATTERN) : line))
    .map((line) => ({
      text: line.replace(JOINED_SENTENCE_END_PATTERN, ' '),
      isHeading: isGroupHeading(line),
    }));
}

/** Flattens text, `HowToStep`, `HowToSection` and `ItemList` values, and references to `nodes`. */
export function readStepTexts(instructions: unknown, nodes: SchemaNode[]): string[] {
  const targets = nodes.filter((node) => node['@id'] && findProperty(node, CONTENT_PROPERTIES));
  const targetsById = new Map(targets.map((node) => [node['@id'], node]));

  // A target is resolved only once, so that cyclic references cannot multiply the work.
  function resolveReference(node: SchemaNode): SchemaNode {
    if (findProperty(node, CONTENT_PROPERTIES)) return node;
    const target = targetsById.get(node['@id']);
    targetsById.delete(node['@id']);
    return target ?? node;
  }

  function readStepLines(values: unknown, depth: number): StepLine[] {
    if (depth > MAX_SECTION_DEPTH) return [];
    return listValues(values).flatMap((value) => {
      if (!isSchemaNode(value)) return readTextLines(value);
      const node = resolveReference(value);
      const lines = readStepLines(findProperty(node, CONTENT_PROPERTIES), depth + 1);
      return lines[0] ? [...readHeading(node, lines[0].text), ...lines] : [];
    });
  }

  return attachGroupHeadings(readStepLines(instructions, 0));
}
