import {
  getOppositeField,
  type EyeField,
  type EyeProbabilities,
  type EyeSample,
} from './eye-sample.ts';
import type { GestureThresholds } from './gesture-thresholds.ts';

const MIN_FRAME_COUNT = 3;
/** Longest run of dropped or ambiguous frames that does not reset a wink in progress. */
const MAX_GAP_MS = 350;

/** A side from the user's point of view. */
export type Eye = 'left' | 'right';

export interface DetectorOptions {
  thresholds: GestureThresholds;
  /** The field that holds the user's right eye. */
  rightEyeField: EyeField;
}

interface WinkCandidate {
  eye: Eye;
  startTime: number;
  lastMatchTime: number;
  frameCount: number;
}

export interface DetectorState {
  /** Whether both eyes have been open since the last wink, blink or loss of the face. */
  isArmed: boolean;
  candidate: WinkCandidate | null;
  lastFaceTime: number;
  cooldownEndTime: number;
}

export const INITIAL_DETECTOR_STATE: DetectorState = {
  isArmed: false,
  candidate: null,
  lastFaceTime: -Infinity,
  cooldownEndTime: -Infinity,
};

interface DetectorResult {
  state: DetectorState;
  /** The eye whose wink this sample completes. */
  wink: Eye | null;
}

/** Returns the eye that alone is closed, or the state of both. */
function classifyFrame(
  probabilities: EyeProbabilities,
  { thresholds, rightEyeField }: DetectorOptions,
): Eye | 'bothOpen' | 'bothClosed' | 'ambiguous' {
  const { closedProbability, openProbability } = thresholds;
  const right = probabilities[rightEyeField];
  const left = probabilities[getOppositeField(rightEyeField)];
  if (right > openProbability && left > openProbability) return 'bothOpen';
  if (right < closedProbability && left < closedProbability) return 'bothClosed';
  if (right < closedProbability && left > openProbability) return 'right';
  if (left < closedProbability && right > openProbability) return 'left';
  return 'ambiguous';
}

function extendCandidate(candidate: WinkCandidate | null, eye: Eye, time: number): WinkCandidate {
  return candidate?.eye === eye && time - candidate.lastMatchTime <= MAX_GAP_MS
    ? { ...candidate, lastMatchTime: time, frameCount: candidate.frameCount + 1 }
    : { eye, startTime: time, lastMatchTime: time, frameCount: 1 };
}

/** Advances the detector by one sample. Pass the returned `state` with the next sample. */
export function detectWink(
  previousState: DetectorState,
  { time, probabilities }: EyeSample,
  options: DetectorOptions,
): DetectorResult {
  if (!probabilities) return { state: previousState, wink: null };
  const wasFaceLost = time - previousState.lastFaceTime > MAX_GAP_MS;
  const state = {
    ...previousState,
    lastFaceTime: time,
    isArmed: previousState.isArmed && !wasFaceLost,
  };

  const frame = classifyFrame(probabilities, options);
  if (frame === 'bothOpen' || frame === 'bothClosed') {
    return { state: { ...state, isArmed: frame === 'bothOpen', candidate: null }, wink: null };
  }
  if (frame === 'ambiguous' || !state.isArmed || time < state.cooldownEndTime)
    return { state, wink: null };

  const { holdMs, cooldownMs } = options.thresholds;
  const candidate = extendCandidate(state.candidate, frame, time);
  if (candidate.frameCount < MIN_FRAME_COUNT || time - candidate.startTime < holdMs) {
    return { state: { ...state, candidate }, wink: null };
  }
  return {
    state: { ...state, isArmed: false, candidate: null, cooldownEndTime: time + cooldownMs },
    wink: frame,
  };
}
