import { extractTimers } from '@weeknight/core/import/steps/extract-timers.ts';

export function parseRow({ text }: { text: string }): object {
  return { timers: extractTimers(text) };
}
