import { extractTimers } from './extract-timers.ts';
import { splitStepText } from './split-step-text.ts';

interface StoredStep {
  text: string;
  timerOverrideSeconds?: number;
}

export interface TimedStep {
  text: string;
  timerSeconds: number | null;
}

/** Returns the steps that a cook sees for a stored step: one for each of its durations. */
export function listTimedSteps(step: StoredStep): TimedStep[] {
  if (step.timerOverrideSeconds !== undefined)
    return [{ text: step.text, timerSeconds: step.timerOverrideSeconds || null }];
  return splitStepText(step.text).map((text) => ({
    text,
    timerSeconds: extractTimers(text)[0] ?? null,
  }));
}

export function listStepTimers(step: StoredStep): number[] {
  return listTimedSteps(step).flatMap(({ timerSeconds }) => timerSeconds ?? []);
}
