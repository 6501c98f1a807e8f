import type { EyeSample } from '@weeknight/core/gestures/eye-sample.ts';

/** Props of a component that runs the front camera and renders nothing. */
export interface EyeTrackerProps {
  /** Neither the camera session nor the detector exists while this is false. */
  isActive: boolean;
  onEyeSample: (sample: EyeSample) => void;
  /** Called when the camera cannot start or has failed. */
  onError: () => void;
}

export interface CameraPermission {
  isGranted(): boolean;
  /** Shows the system prompt if the system still allows it. Resolves with whether access is granted. */
  requestAccess(): Promise<boolean>;
}
