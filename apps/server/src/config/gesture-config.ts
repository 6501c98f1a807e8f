import { DEFAULT_APP_CONFIG, type AppConfig } from '@weeknight/core/api/app-config.ts';
import { EYE_FIELDS } from '@weeknight/core/gestures/eye-sample.ts';
import { number, object, ref, string, type InferType } from 'yup';

const { gesture_thresholds: thresholds, right_eye_field: rightEyeField } = DEFAULT_APP_CONFIG;

/** The environment variables that override the app's bundled wink detection defaults. */
export const gestureConfigSchema = object({
  GESTURE_CLOSED_PROBABILITY: number()
    .positive()
    .lessThan(ref('GESTURE_OPEN_PROBABILITY'))
    .default(thresholds.closedProbability),
  GESTURE_OPEN_PROBABILITY: number().positive().lessThan(1).default(thresholds.openProbability),
  GESTURE_HOLD_MS: number().min(0).default(thresholds.holdMs),
  GESTURE_COOLDOWN_MS: number().min(0).default(thresholds.cooldownMs),
  RIGHT_EYE_FIELD_IOS: string().oneOf(EYE_FIELDS).default(rightEyeField.ios),
  RIGHT_EYE_FIELD_ANDROID: string().oneOf(EYE_FIELDS).default(rightEyeField.android),
});

export function buildGestureFlags(
  config: InferType<typeof gestureConfigSchema>,
): Pick<AppConfig, 'gesture_thresholds' | 'right_eye_field'> {
  return {
    gesture_thresholds: {
      closedProbability: config.GESTURE_CLOSED_PROBABILITY,
      openProbability: config.GESTURE_OPEN_PROBABILITY,
      holdMs: config.GESTURE_HOLD_MS,
      cooldownMs: config.GESTURE_COOLDOWN_MS,
    },
    right_eye_field: { ios: config.RIGHT_EYE_FIELD_IOS, android: config.RIGHT_EYE_FIELD_ANDROID },
  };
}
