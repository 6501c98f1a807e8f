import type { Readable } from 'node:stream';

/** Splits on line feeds only. `readline` also splits on U+2028, which JSON strings may contain. */
export async function* readJsonLines(input: Readable): AsyncGenerator<{ id: unknown }> {
  let partialLine = '';
  for await (const chunk of input.setEncoding('utf8')) {
    const lines: string[] = chunk.split('\n');
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop() ?? '';
    for (const line of lines) if (line.trim() !== '') yield JSON.parse(line);
  }
  if (partialLine.trim() !== '') yield JSON.parse(partialLine);
}
