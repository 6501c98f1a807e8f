import type { EyeSample } from '../eye-sample.ts';
import { DEFAULT_GESTURE_THRESHOLDS } from '../gesture-thresholds.ts';
import {
  detectWink,
  INITIAL_DETECTOR_STATE,
  type DetectorOptions,
  type Eye,
} from '../wink-detector.ts';

/** The detector's left and right fields, or null without a face. */
export type Pose = readonly [left: number, right: number] | null;

export const BOTH_OPEN: Pose = [0.95, 0.95];
export const BOTH_CLOSED: Pose = [0.05, 0.05];
export const LEFT_CLOSED: Pose = [0.05, 0.95];
export const RIGHT_CLOSED: Pose = [0.95, 0.05];
export const NO_FACE: Pose = null;

export function createSample(time: number, pose: Pose): EyeSample {
  return {
    time,
    probabilities: pose && { leftEyeOpenProbability: pose[0], rightEyeOpenProbability: pose[1] },
  };
}

/** Builds noise-free samples that hold each pose for its duration. */
export function buildSamples(segments: [pose: Pose, durationMs: number][], frameIntervalMs = 50) {
  return segments
    .flatMap(([pose, durationMs]) =>
      Array.from({ length: durationMs / frameIntervalMs }, () => pose),
    )
    .map((pose, index) => createSample(index * frameIntervalMs, pose));
}

export function detectWinks(samples: EyeSample[], overrides: Partial<DetectorOptions> = {}) {
  const options: DetectorOptions = {
    thresholds: DEFAULT_GESTURE_THRESHOLDS,
    rightEyeField: 'rightEyeOpenProbability',
    ...overrides,
  };
  const winks: { eye: Eye; time: number }[] = [];
  let state = INITIAL_DETECTOR_STATE;
  for (const sample of samples) {
    const result = detectWink(state, sample, options);
    state = result.state;
    if (result.wink) winks.push({ eye: result.wink, time: sample.time });
  }
  return winks;
}

export function detectWinkedEyes(samples: EyeSample[], overrides: Partial<DetectorOptions> = {}) {
  return detectWinks(samples, overrides).map(({ eye }) => eye);
}
