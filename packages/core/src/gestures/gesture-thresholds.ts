export interface GestureThresholds {
  /** An eye is closed below this open-probability. */
  closedProbability: number;
  /** An eye is open above this open-probability. */
  openProbability: number;
  /** Minimum duration of a wink. */
  holdMs: number;
  /** Duration after a wink in which no other wink starts. */
  cooldownMs: number;
}

export const DEFAULT_GESTURE_THRESHOLDS: GestureThresholds = {
  closedProbability: 0.2,
  openProbability: 0.7,
  holdMs: 150,
  cooldownMs: 1000,
};

const SENSITIVITY_ADJUSTMENTS = {
  low: { tolerance: -0.05, holdFactor: 2 },
  standard: { tolerance: 0, holdFactor: 1 },
  high: { tolerance: 0.1, holdFactor: 2 / 3 },
};
export type Sensitivity = keyof typeof SENSITIVITY_ADJUSTMENTS;

/** Distance kept below the user's open-eye baseline, to absorb detector noise. */
const BASELINE_MARGIN = 0.15;
/** Minimum distance between the closed and open thresholds, so that no eye is classified as both. */
const MIN_THRESHOLD_GAP = 0.1;

interface ThresholdOptions {
  sensitivity: Sensitivity;
  /** The open-eye probability measured by calibration, or null without one. */
  openBaseline: number | null;
}

/** Adapts `defaults` to a user. `openBaseline` only ever lowers the open threshold. */
export function resolveThresholds(
  defaults: GestureThresholds,
  { sensitivity, openBaseline }: ThresholdOptions,
): GestureThresholds {
  const { tolerance, holdFactor } = SENSITIVITY_ADJUSTMENTS[sensitivity];
  const closedProbability = defaults.closedProbability + tolerance;
  const maxOpenProbability = openBaseline === null ? 1 : openBaseline - BASELINE_MARGIN;
  const openProbability = Math.min(defaults.openProbability - tolerance, maxOpenProbability);
  return {
    closedProbability,
    openProbability: Math.max(openProbability, closedProbability + MIN_THRESHOLD_GAP),
    holdMs: defaults.holdMs * holdFactor,
    cooldownMs: defaults.cooldownMs,
  };
}
