import { describe, expect, test } from 'vitest';
import { selectEyeProbabilities } from './eye-sample.ts';

function createFace(size: number, leftEyeOpenProbability: number | undefined) {
  return {
    bounds: { width: size, height: size },
    leftEyeOpenProbability,
    rightEyeOpenProbability: 0.9,
  };
}

describe('selectEyeProbabilities', () => {
  test('returns only the probabilities of the largest face', () => {
    expect(selectEyeProbabilities([createFace(80, 0.1), createFace(200, 0.8)])).toStrictEqual({
      leftEyeOpenProbability: 0.8,
      rightEyeOpenProbability: 0.9,
    });
  });

  test('returns null without a face', () => {
    expect(selectEyeProbabilities([])).toBeNull();
  });

  test.each([undefined, -1, 1.5, NaN])(
    'returns null if the largest face has probability %s',
    (probability) => {
      expect(
        selectEyeProbabilities([createFace(200, probability), createFace(80, 0.1)]),
      ).toBeNull();
    },
  );
});
