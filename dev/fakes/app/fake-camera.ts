import {
  getOppositeField,
  type EyeField,
  type EyeProbabilities,
} from '@weeknight/core/gestures/eye-sample.ts';
import type { Eye } from '@weeknight/core/gestures/wink-detector.ts';
import { DEFAULT_APP_CONFIG } from '@weeknight/core/api/app-config.ts';
import { getDefaultRightEyeField } from '@weeknight/mobile/features/hands-free/get-default-right-eye-field.ts';
import type { CameraPermission, EyeTrackerProps } from '@weeknight/mobile/services/eye-tracker.ts';
import { useEffect, type ComponentType } from 'react';
import { createStore } from 'zustand/vanilla';

const FRAME_INTERVAL_MS = 1000 / 30;
const CLOSED_PROBABILITY = 0.05;

/**
 * A front camera and the user in front of it. Gestures emit their frames synchronously and advance
 * the frame clock, so their outcome does not depend on the machine's load.
 */
export class FakeCamera implements CameraPermission {
  readonly store = createStore(() => ({ isAllowed: true, isRunning: false, isFaceVisible: true }));
  /** The probability of an open eye. Glasses lower it. */
  openProbability = 0.95;
  rightEyeField: EyeField = getDefaultRightEyeField(DEFAULT_APP_CONFIG);
  private tracker: EyeTrackerProps | null = null;
  private frameTime = 0;

  isGranted(): boolean {
    return this.store.getState().isAllowed;
  }

  async requestAccess(): Promise<boolean> {
    return this.isGranted();
  }

  attachTracker(tracker: EyeTrackerProps | null): void {
    this.tracker = tracker;
    this.store.setState({ isRunning: tracker !== null });
  }

  emitOpenEyes(durationMs: number): void {
    this.emitFrames([], durationMs);
  }

  emitWink(eye: Eye, durationMs = 300): void {
    this.emitGesture([eye], durationMs);
  }

  emitBlink(): void {
    this.emitGesture(['left', 'right'], 300);
  }

  emitError(): void {
    this.tracker?.onError();
  }

  /** The leading open frames outlast the cooldown of a previous wink. */
  private emitGesture(closedEyes: Eye[], durationMs: number): void {
    this.emitOpenEyes(DEFAULT_APP_CONFIG.gesture_thresholds.cooldownMs);
    this.emitFrames(closedEyes, durationMs);
  }

  private emitFrames(closedEyes: Eye[], durationMs: number): void {
    const probabilities = this.store.getState().isFaceVisible
      ? this.getProbabilities(closedEyes)
      : null;
    for (let index = 0; index < Math.round(durationMs / FRAME_INTERVAL_MS); index += 1) {
      this.frameTime += FRAME_INTERVAL_MS;
      this.tracker?.onEyeSample({ time: this.frameTime, probabilities });
    }
  }

  private getProbabilities(closedEyes: Eye[]): EyeProbabilities {
    const probabilities = {
      leftEyeOpenProbability: this.openProbability,
      rightEyeOpenProbability: this.openProbability,
    };
    if (closedEyes.includes('right')) probabilities[this.rightEyeField] = CLOSED_PROBABILITY;
    if (closedEyes.includes('left'))
      probabilities[getOppositeField(this.rightEyeField)] = CLOSED_PROBABILITY;
    return probabilities;
  }
}

export function createFakeEyeTracker(camera: FakeCamera): ComponentType<EyeTrackerProps> {
  return function FakeEyeTracker(props) {
    useEffect(() => {
      if (!props.isActive) return undefined;
      camera.attachTracker(props);
      return () => camera.attachTracker(null);
    }, [props]);
    return null;
  };
}
