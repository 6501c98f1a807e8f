import type { EyeField, EyeSample } from './eye-sample.ts';
import {
  resolveThresholds,
  type GestureThresholds,
  type Sensitivity,
} from './gesture-thresholds.ts';
import { detectWink, INITIAL_DETECTOR_STATE, type DetectorState } from './wink-detector.ts';

const BASELINE_FRAME_COUNT = 30;
/** A lower baseline means that the eyes were closed or hidden, so the measurement continues. */
const MIN_OPEN_BASELINE = 0.35;

interface Calibration {
  /** The field that holds the user's right eye. */
  rightEyeField: EyeField;
  /** Median probability of the less open eye while both are open. */
  openBaseline: number;
}

export type CalibrationState =
  | { phase: 'baseline'; openProbabilities: number[] }
  | { phase: 'wink'; openBaseline: number; detectorState: DetectorState }
  | { phase: 'done'; calibration: Calibration };

export const INITIAL_CALIBRATION_STATE: CalibrationState = {
  phase: 'baseline',
  openProbabilities: [],
};

interface CalibrationOptions {
  defaultThresholds: GestureThresholds;
  sensitivity: Sensitivity;
}

function getMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}

function measureBaseline(previousProbabilities: number[], sample: EyeSample): CalibrationState {
  if (!sample.probabilities) return { phase: 'baseline', openProbabilities: previousProbabilities };
  const openProbability = Math.min(...Object.values(sample.probabilities));
  const openProbabilities = [...previousProbabilities, openProbability].slice(
    -BASELINE_FRAME_COUNT,
  );
  const openBaseline = getMedian(openProbabilities);
  return openProbabilities.length < BASELINE_FRAME_COUNT || openBaseline < MIN_OPEN_BASELINE
    ? { phase: 'baseline', openProbabilities }
    : { phase: 'wink', openBaseline, detectorState: INITIAL_DETECTOR_STATE };
}

/** Measures the open-eye baseline, then takes the field of the first wink as the user's right eye. */
export function advanceCalibration(
  state: CalibrationState,
  sample: EyeSample,
  { defaultThresholds, sensitivity }: CalibrationOptions,
): CalibrationState {
  if (state.phase === 'done') return state;
  if (state.phase === 'baseline') return measureBaseline(state.openProbabilities, sample);

  const { openBaseline } = state;
  const { state: detectorState, wink } = detectWink(state.detectorState, sample, {
    thresholds: resolveThresholds(defaultThresholds, { sensitivity, openBaseline }),
    rightEyeField: 'rightEyeOpenProbability',
  });
  if (!wink) return { ...state, detectorState };
  return {
    phase: 'done',
    calibration: { rightEyeField: `${wink}EyeOpenProbability`, openBaseline },
  };
}
