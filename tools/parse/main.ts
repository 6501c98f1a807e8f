// Usage: npm run parse -- <task>, with one JSON object per line on stdin.
import { readJsonLines } from './read-json-lines.ts';

type ParseRow = (row: unknown) => object | Promise<object>;

const TASK_NAMES = ['pages', 'ingredients', 'timers', 'recipes', 'archives'];

const taskName = process.argv[2] ?? '';
if (!TASK_NAMES.includes(taskName)) {
  console.error(`Usage: npm run parse -- <${TASK_NAMES.join('|')}>`);
  process.exit(2);
}
const { parseRow }: { parseRow: ParseRow } = await import(`./${taskName}.ts`);

for await (const row of readJsonLines(process.stdin)) {
  console.log(JSON.stringify({ id: row.id, ...(await parseRow(row)) }));
}
