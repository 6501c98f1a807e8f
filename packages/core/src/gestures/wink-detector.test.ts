import { describe, expect, test } from 'vitest';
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

/** Detects winks in `segments`, sampled every 50 ms after a frame with both eyes open. */
function detectAfterOpenEyes(...segments: [Pose, number][]) {
  return detectWinkedEyes(buildSamples([[BOTH_OPEN, 50], ...segments]));
}

describe('detectWink', () => {
  test.each([
    { input: 'mirrored', pose: RIGHT_CLOSED, rightEyeField: 'rightEyeOpenProbability' },
    { input: 'unmirrored', pose: LEFT_CLOSED, rightEyeField: 'leftEyeOpenProbability' },
  ] as const)(
    'reports the right eye closed for 300 ms in $input input',
    ({ pose, rightEyeField }) => {
      const samples = buildSamples([
        [BOTH_OPEN, 100],
        [pose, 300],
      ]);

      expect(detectWinkedEyes(samples, { rightEyeField })).toEqual(['right']);
    },
  );

  test('reports a left wink', () => {
    expect(detectAfterOpenEyes([LEFT_CLOSED, 300])).toEqual(['left']);
  });

  test('accepts matching frames that span exactly 150 ms', () => {
    expect(detectAfterOpenEyes([RIGHT_CLOSED, 200])).toEqual(['right']);
  });

  test('ignores three matching frames that span 100 ms', () => {
    expect(detectAfterOpenEyes([RIGHT_CLOSED, 150], [BOTH_OPEN, 100])).toEqual([]);
  });

  test('ignores two matching frames that span 200 ms', () => {
    expect(
      detectWinkedEyes(
        buildSamples(
          [
            [BOTH_OPEN, 200],
            [RIGHT_CLOSED, 400],
          ],
          200,
        ),
      ),
    ).toEqual([]);
  });

  test.each([
    { left: 0.71, right: 0.19, expected: ['right'] },
    { left: 0.71, right: 0.2, expected: [] },
    { left: 0.7, right: 0.19, expected: [] },
  ])('reports $expected for probabilities $left and $right', ({ left, right, expected }) => {
    expect(detectAfterOpenEyes([[left, right], 400])).toEqual(expected);
  });

  test('ignores a long blink', () => {
    expect(detectAfterOpenEyes([BOTH_CLOSED, 1000])).toEqual([]);
  });

  test('ignores one eye that stays closed after a blink', () => {
    expect(detectAfterOpenEyes([BOTH_CLOSED, 100], [RIGHT_CLOSED, 500])).toEqual([]);
  });

  test('ignores a face that returns with one eye closed', () => {
    expect(detectAfterOpenEyes([NO_FACE, 1000], [RIGHT_CLOSED, 500])).toEqual([]);
  });

  test('reports a held wink once', () => {
    expect(detectAfterOpenEyes([RIGHT_CLOSED, 5000])).toEqual(['right']);
  });

  test('ignores a second wink during the cooldown', () => {
    expect(detectAfterOpenEyes([RIGHT_CLOSED, 200], [BOTH_OPEN, 500], [LEFT_CLOSED, 400])).toEqual([
      'right',
    ]);
  });

  test('reports a second wink after the cooldown', () => {
    expect(detectAfterOpenEyes([RIGHT_CLOSED, 200], [BOTH_OPEN, 1000], [LEFT_CLOSED, 200])).toEqual(
      ['right', 'left'],
    );
  });

  test.each([
    { gap: 'missing', pose: NO_FACE },
    { gap: 'ambiguous', pose: [0.95, 0.4] as const },
  ])('continues a wink across 300 ms of $gap frames', ({ pose }) => {
    expect(detectAfterOpenEyes([RIGHT_CLOSED, 100], [pose, 300], [RIGHT_CLOSED, 50])).toEqual([
      'right',
    ]);
  });

  test('restarts a wink after 400 ms of ambiguous frames', () => {
    expect(
      detectAfterOpenEyes([RIGHT_CLOSED, 100], [[0.95, 0.4], 400], [RIGHT_CLOSED, 50]),
    ).toEqual([]);
  });
});
