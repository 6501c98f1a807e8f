import {
  advanceCalibration,
  INITIAL_CALIBRATION_STATE,
  type CalibrationState,
} from '@weeknight/core/gestures/calibration.ts';
import type { EyeSample } from '@weeknight/core/gestures/eye-sample.ts';
import { useRef, useState } from 'react';
import { useClientState } from '../../hooks/use-client.ts';
import { playSuccessHaptic } from '../../ui/haptics.ts';
import { useHandsFreeSettings } from './use-hands-free-settings.ts';

type CalibrationPhase = CalibrationState['phase'];

/** Runs a calibration on the samples given to `handleEyeSample`, and saves its result. */
export function useCalibration(): {
  phase: CalibrationPhase;
  handleEyeSample: (sample: EyeSample) => void;
} {
  const defaultThresholds = useClientState((state) => state.config.gesture_thresholds);
  const { settings, updateSettings } = useHandsFreeSettings();
  const calibrationState = useRef(INITIAL_CALIBRATION_STATE);
  const [phase, setPhase] = useState(INITIAL_CALIBRATION_STATE.phase);

  function handleEyeSample(sample: EyeSample): void {
    const previousState = calibrationState.current;
    const state = advanceCalibration(previousState, sample, {
      defaultThresholds,
      sensitivity: settings.sensitivity,
    });
    calibrationState.current = state;
    if (state.phase === previousState.phase) return;
    setPhase(state.phase);
    if (state.phase !== 'done') return;
    playSuccessHaptic();
    updateSettings(state.calibration);
  }

  return { phase, handleEyeSample };
}
