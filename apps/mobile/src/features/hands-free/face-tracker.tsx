import type { EyeSample } from '@weeknight/core/gestures/eye-sample.ts';
import { SECOND_MS } from '@weeknight/core/time/durations.ts';
import { useIsFocused } from 'expo-router';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useIsForeground } from '../../hooks/use-is-foreground.ts';
import type { EyeTrackerProps } from '../../services/eye-tracker.ts';
import { useServices } from '../../services/services-provider.tsx';
import { Banner } from '../../ui/banner.tsx';

const NO_FACE_TIMEOUT_MS = 10 * SECOND_MS;
const POLL_INTERVAL_MS = 250;

/** Runs the camera while its screen is focused and in the foreground, and shows the no-face hint. */
export function FaceTracker({
  onEyeSample,
  onError,
}: Omit<EyeTrackerProps, 'isActive'>): ReactElement {
  const { clock, EyeTracker } = useServices();
  const isFocused = useIsFocused();
  const isActive = useIsForeground() && isFocused;
  // A ref, so that a frame causes no render.
  const lastFaceTime = useRef(0);
  const [isFaceMissing, setIsFaceMissing] = useState(false);

  useEffect(() => {
    if (!isActive) return undefined;
    lastFaceTime.current = clock.getTime();
    const intervalId = setInterval(
      () => setIsFaceMissing(clock.getTime() - lastFaceTime.current >= NO_FACE_TIMEOUT_MS),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [clock, isActive]);

  function handleEyeSample(sample: EyeSample): void {
    if (sample.probabilities) lastFaceTime.current = clock.getTime();
    onEyeSample(sample);
  }

  return (
    <>
      <EyeTracker isActive={isActive} onEyeSample={handleEyeSample} onError={onError} />
      {isFaceMissing && (
        <Banner isPinned icon={ScanFace} message="Can’t see your face. Move into view." />
      )}
    </>
  );
}
