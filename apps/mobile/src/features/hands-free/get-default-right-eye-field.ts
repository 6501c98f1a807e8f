import type { AppConfig } from '@weeknight/core/api/app-config.ts';
import type { EyeField } from '@weeknight/core/gestures/eye-sample.ts';
import { Platform } from 'react-native';

export function getDefaultRightEyeField({ right_eye_field }: AppConfig): EyeField {
  return Platform.OS === 'android' ? right_eye_field.android : right_eye_field.ios;
}
