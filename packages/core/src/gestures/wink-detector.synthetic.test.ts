import { describe, expect, test } from 'vitest';
import { HOUR_MS } from '../time/durations.ts';
import { detectWinks } from './test/eye-samples.ts';
import { SyntheticTrace } from './test/synthetic-trace.ts';

const SEED = 1;

/** Returns the fraction of winks, each among distractions, that is detected exactly once for its eye. */
function measureDetectionRate(frameRate: number, winkCount: number, durationMs: number) {
  const trace = new SyntheticTrace({ frameRate, seed: SEED });
  const intervals = Array.from({ length: winkCount }, () => {
    const startTime = trace.time;
    const eye = trace.getRandom() < 0.5 ? 'left' : 'right';
    trace.addDistraction();
    trace.addOpenEyes();
    trace.addWink(eye, durationMs);
    trace.addOpenEyes();
    return { eye, startTime, endTime: trace.time };
  });
  const winks = detectWinks(trace.samples);
  const detectedIntervals = intervals.filter(({ eye, startTime, endTime }) => {
    const matches = winks.filter(({ time }) => time >= startTime && time < endTime);
    return matches.length === 1 && matches[0]?.eye === eye;
  });
  return detectedIntervals.length / winkCount;
}

describe.each([10, 15, 30])('synthetic traces at %i frames per second', (frameRate) => {
  test('an hour of blinks, squints and absences yields no wink', () => {
    const trace = new SyntheticTrace({ frameRate, seed: SEED });
    while (trace.time < HOUR_MS) {
      trace.addOpenEyes();
      trace.addDistraction();
    }

    expect(detectWinks(trace.samples)).toEqual([]);
  });

  test('at least 98% of 400 ms winks are detected exactly once', async ({ annotate }) => {
    const detectionRate = measureDetectionRate(frameRate, 3000, 400);

    await annotate(`detection rate: ${(detectionRate * 100).toFixed(2)}%`);
    expect(detectionRate).toBeGreaterThanOrEqual(0.98);
  });

  test('every wink held for 5 seconds is detected exactly once', () => {
    expect(measureDetectionRate(frameRate, 200, 5000)).toBe(1);
  });
});
