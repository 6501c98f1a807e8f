import { cleanLine, removeListNumber } from './clean-line.ts';

/** Splits the text of one row of the editor. A pasted list loses its bullets and step numbers. */
export function splitTypedLines(text: string): string[] {
  const lines = text.split(/[\r\n]+/);
  return lines.length === 1 ? lines : lines.map((line) => removeListNumber(cleanLine(line)));
}
