import { defineStorageKey } from '@weeknight/client/storage/storage-key.ts';
import type { EyeField } from '@weeknight/core/gestures/eye-sample.ts';
import type { Sensitivity } from '@weeknight/core/gestures/gesture-thresholds.ts';
import { useStoredState } from '../../hooks/use-stored-state.ts';

/** Stored per device, since the values describe its camera. */
interface HandsFreeSettings {
  sensitivity: Sensitivity;
  /** Null selects the platform's default. */
  rightEyeField: EyeField | null;
  openBaseline: number | null;
  /** Whether the user has completed or skipped the calibration. */
  hasSeenCalibration: boolean;
  isReadAloudEnabled: boolean;
}

const SETTINGS_KEY = defineStorageKey<HandsFreeSettings>('handsFreeSettings');

const DEFAULT_SETTINGS: HandsFreeSettings = {
  sensitivity: 'standard',
  rightEyeField: null,
  openBaseline: null,
  hasSeenCalibration: false,
  isReadAloudEnabled: false,
};

export function useHandsFreeSettings(): {
  settings: HandsFreeSettings;
  updateSettings: (changes: Partial<HandsFreeSettings>) => void;
} {
  const [settings, updateValue] = useStoredState(SETTINGS_KEY, DEFAULT_SETTINGS);
  return {
    settings,
    updateSettings: (changes) => updateValue((current) => ({ ...current, ...changes })),
  };
}
