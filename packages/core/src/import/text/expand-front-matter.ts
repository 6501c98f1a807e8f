import { isMap, isScalar, isSeq, parseDocument } from 'yaml';
import { buildWordPattern } from '../../text/word-lists.ts';

const FRONT_MATTER_PATTERN = /^(---|\+\+\+) *\n([^]*?)\n\1 *(?:\n|$)/;
const TOML_ASSIGNMENT_PATTERN = /^(\w+) ?= ?/gm;
const TOML_TABLE_PATTERN = /^\[[\w.]+\]$/gm;
/** The keys whose lists belong to the recipe. Any other list, such as `tags`, stays on one line. */
const LIST_KEY_PATTERN = buildWordPattern('ingredients directions instructions steps method notes');

function listNodeLines(node: unknown, isNested: boolean): string[] {
  if (isScalar(node)) return [String(node.value ?? '')];
  if (isSeq(node))
    return node.items.flatMap((item) => listNodeLines(item, true)).map((line) => `- ${line}`);
  if (!isMap(node)) return [];
  return node.items.flatMap(({ key, value }) => {
    const label = String(key).replace(/_|(?<=[a-z])(?=[A-Z])/g, ' ');
    const lines = listNodeLines(value, true);
    if (!isScalar(value) && (isNested || LIST_KEY_PATTERN.test(label)))
      return ['', `${label}:`, ...lines, ''];
    const text = lines.join(', ').replace(/(^|, )- /g, '$1');
    return text === '' ? [] : [`${label}: ${text}`];
  });
}

/** Rewrites the front matter of a Markdown file as the plain lines that an author would type. */
export function expandFrontMatter(text: string): string {
  return text.replace(FRONT_MATTER_PATTERN, (frontMatter, _fence, source: string) => {
    const yamlSource = source
      .replace(TOML_ASSIGNMENT_PATTERN, '$1: ')
      .replace(TOML_TABLE_PATTERN, '');
    const { contents, errors } = parseDocument(yamlSource, { schema: 'failsafe' });
    if (errors.length > 0 || !isMap(contents)) return frontMatter;
    return `${listNodeLines(contents, false).join('\n')}\n\n`;
  });
}
