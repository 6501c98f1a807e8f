import { assert, describe, expect, test } from 'vitest';
import { advanceCalibration, INITIAL_CALIBRATION_STATE } from './calibration.ts';
import { DEFAULT_GESTURE_THRESHOLDS, resolveThresholds } from './gesture-thresholds.ts';
import {
  BOTH_CLOSED,
  BOTH_OPEN,
  buildSamples,
  detectWinkedEyes,
  LEFT_CLOSED,
  NO_FACE,
  RIGHT_CLOSED,
  type Pose,
} from './test/eye-samples.ts';

function runCalibration(...segments: [Pose, number][]) {
  const options = {
    defaultThresholds: DEFAULT_GESTURE_THRESHOLDS,
    sensitivity: 'standard',
  } as const;
  return buildSamples(segments).reduce(
    (state, sample) => advanceCalibration(state, sample, options),
    INITIAL_CALIBRATION_STATE,
  );
}

describe('advanceCalibration', () => {
  test.each([
    { pose: RIGHT_CLOSED, rightEyeField: 'rightEyeOpenProbability' },
    { pose: LEFT_CLOSED, rightEyeField: 'leftEyeOpenProbability' },
  ])('takes $rightEyeField as the right eye when that field closes', ({ pose, rightEyeField }) => {
    expect(runCalibration([BOTH_OPEN, 2000], [pose, 300])).toEqual({
      phase: 'done',
      calibration: { rightEyeField, openBaseline: 0.95 },
    });
  });

  test('a blink does not lower the baseline', () => {
    expect(runCalibration([BOTH_OPEN, 600], [BOTH_CLOSED, 300], [BOTH_OPEN, 600])).toMatchObject({
      openBaseline: 0.95,
    });
  });

  test('a blink does not complete the calibration', () => {
    expect(runCalibration([BOTH_OPEN, 2000], [BOTH_CLOSED, 400]).phase).toBe('wink');
  });

  test.each([
    { condition: 'there is no face', pose: NO_FACE },
    { condition: 'both eyes are closed', pose: BOTH_CLOSED },
  ])('keeps measuring while $condition', ({ pose }) => {
    expect(runCalibration([pose, 5000]).phase).toBe('baseline');
  });
});

describe('glasses with an open baseline of 0.55', () => {
  const wink = buildSamples([
    [[0.55, 0.55], 500],
    [[0.55, 0.05], 300],
    [[0.55, 0.55], 500],
  ]);

  test('the default thresholds detect nothing', () => {
    expect(detectWinkedEyes(wink)).toEqual([]);
  });

  test('the calibrated thresholds detect one wink', () => {
    const state = runCalibration([[0.55, 0.55], 2000], [[0.55, 0.05], 300]);
    assert(state.phase === 'done');
    const thresholds = resolveThresholds(DEFAULT_GESTURE_THRESHOLDS, {
      sensitivity: 'standard',
      openBaseline: state.calibration.openBaseline,
    });

    expect(detectWinkedEyes(wink, { thresholds })).toEqual(['right']);
  });
});
