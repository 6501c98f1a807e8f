import { selectEyeProbabilities, type EyeSample } from '@weeknight/core/gestures/eye-sample.ts';
import { useEffect, useState, type ReactElement } from 'react';
import { useCamera, VisionCamera, type CameraOutput } from 'react-native-vision-camera';
import { createFaceDetectorOutput, type Face } from 'react-native-vision-camera-face-detector';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CameraPermission, EyeTrackerProps } from '../services/eye-tracker.ts';

const FRAME_RATE = 30;

export const nativeCameraPermission: CameraPermission = {
  isGranted: () => VisionCamera.cameraPermissionStatus === 'authorized',
  requestAccess: () => VisionCamera.requestCameraPermission(),
};

/** The detector is the session's only output, so no frame is previewed, stored or passed to JavaScript. */
function createDetector(): { outputs: CameraOutput[]; latestSample: StoreApi<EyeSample> } {
  const latestSample = createStore<EyeSample>(() => ({ time: 0, probabilities: null }));
  const publishSample = (faces: Face[]): void =>
    latestSample.setState({
      time: performance.now(),
      probabilities: selectEyeProbabilities(faces),
    });
  const output = createFaceDetectorOutput({
    cameraFacing: 'front',
    performanceMode: 'fast',
    runClassifications: true,
    // At a distance of one meter a face spans about 15% of the frame's width.
    minFaceSize: 0.1,
    onFacesDetected: publishSample,
    // A detector error concerns one frame.
    onError: () => publishSample([]),
  });
  return { outputs: [output], latestSample };
}

function CameraSession({ onEyeSample, onError }: Omit<EyeTrackerProps, 'isActive'>): null {
  // `useFaceDetectorOutput` creates a new output on every render, which reconfigures the camera.
  const [{ outputs, latestSample }] = useState(createDetector);
  useEffect(() => latestSample.subscribe(onEyeSample), [latestSample, onEyeSample]);
  useCamera({
    isActive: true,
    device: 'front',
    outputs,
    constraints: [{ fps: FRAME_RATE }],
    allowBackgroundAudioPlayback: true,
    allowHapticsAndSystemSoundsPlayback: true,
    onError,
  });
  return null;
}

export function NativeEyeTracker({ isActive, ...callbacks }: EyeTrackerProps): ReactElement | null {
  return isActive ? <CameraSession {...callbacks} /> : null;
}
