import { describe, expect, test } from 'vitest';
import {
  DEFAULT_GESTURE_THRESHOLDS,
  resolveThresholds,
  type Sensitivity,
} from './gesture-thresholds.ts';
import { BOTH_OPEN, buildSamples, detectWinkedEyes, RIGHT_CLOSED } from './test/eye-samples.ts';

function getThresholds(sensitivity: Sensitivity, openBaseline: number | null = null) {
  return resolveThresholds(DEFAULT_GESTURE_THRESHOLDS, { sensitivity, openBaseline });
}

describe('resolveThresholds', () => {
  test.each([null, 0.98])(
    'standard sensitivity with baseline %s keeps the defaults',
    (openBaseline) => {
      expect(getThresholds('standard', openBaseline)).toEqual({
        closedProbability: 0.2,
        openProbability: 0.7,
        holdMs: 150,
        cooldownMs: 1000,
      });
    },
  );

  test('high sensitivity accepts a partly closed eye', () => {
    const samples = buildSamples([
      [BOTH_OPEN, 100],
      [[0.65, 0.25], 300],
    ]);

    expect(detectWinkedEyes(samples, { thresholds: getThresholds('high') })).toEqual(['right']);
  });

  test('low sensitivity ignores a 250 ms wink', () => {
    const samples = buildSamples([
      [BOTH_OPEN, 100],
      [RIGHT_CLOSED, 250],
    ]);

    expect(detectWinkedEyes(samples, { thresholds: getThresholds('low') })).toEqual([]);
  });

  test('a low baseline keeps the open threshold above the closed threshold', () => {
    const { openProbability, closedProbability } = getThresholds('high', 0.35);

    expect(openProbability).toBeGreaterThan(closedProbability);
  });
});
