import type { EyeSample } from '@weeknight/core/gestures/eye-sample.ts';
import { resolveThresholds } from '@weeknight/core/gestures/gesture-thresholds.ts';
import {
  detectWink,
  INITIAL_DETECTOR_STATE,
  type Eye,
} from '@weeknight/core/gestures/wink-detector.ts';
import { useRef, type ReactElement } from 'react';
import { useClientState } from '../../hooks/use-client.ts';
import { FaceTracker } from './face-tracker.tsx';
import { getDefaultRightEyeField } from './get-default-right-eye-field.ts';
import { useHandsFreeSettings } from './use-hands-free-settings.ts';

interface WinkListenerProps {
  onWink: (eye: Eye) => void;
  onError: () => void;
}

/** Feeds the camera's samples to the detector, with the server's thresholds and the user's settings. */
export function WinkListener({ onWink, onError }: WinkListenerProps): ReactElement {
  const config = useClientState((state) => state.config);
  const { settings } = useHandsFreeSettings();
  const detectorState = useRef(INITIAL_DETECTOR_STATE);
  const options = {
    thresholds: resolveThresholds(config.gesture_thresholds, settings),
    rightEyeField: settings.rightEyeField ?? getDefaultRightEyeField(config),
  };

  function handleEyeSample(sample: EyeSample): void {
    const { state, wink } = detectWink(detectorState.current, sample, options);
    detectorState.current = state;
    if (wink) onWink(wink);
  }

  return <FaceTracker onEyeSample={handleEyeSample} onError={onError} />;
}
