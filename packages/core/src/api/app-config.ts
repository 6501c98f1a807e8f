import type { EyeField } from '../gestures/eye-sample.ts';
import {
  DEFAULT_GESTURE_THRESHOLDS,
  type GestureThresholds,
} from '../gestures/gesture-thresholds.ts';

import type { IdentityProvider } from './platform-sign-in.ts';
import type { StoreName } from '../billing/subscription.ts';
import { defineEndpoint } from './endpoint.ts';

/** The server's flags. The keys are part of the API. */
export interface AppConfig {
  import_enabled: boolean;
  minimum_app_version: string;
  /** The stores whose purchases the server can verify. */
  purchase_stores: StoreName[];
  /** The providers whose sign-ins the server can verify. */
  sign_in_providers: IdentityProvider[];
  gesture_thresholds: GestureThresholds;
  /** The detector field that holds the user's right eye, until calibration determines it. */
  right_eye_field: Record<'ios' | 'android', EyeField>;
}

/** Used until the config endpoint has answered once, and for keys that its response lacks. */
export const DEFAULT_APP_CONFIG: AppConfig = {
  import_enabled: true,
  minimum_app_version: '2.2.0',
  purchase_stores: [],
  sign_in_providers: [],
  gesture_thresholds: DEFAULT_GESTURE_THRESHOLDS,
  right_eye_field: { ios: 'rightEyeOpenProbability', android: 'leftEyeOpenProbability' },
};

export const CONFIG_ENDPOINT = defineEndpoint('GET', '/v1/config').withResponse<AppConfig>();
