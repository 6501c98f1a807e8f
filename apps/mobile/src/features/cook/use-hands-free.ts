import { useEffect, useState } from 'react';
import type { HandsFreeStatus } from '../hands-free/hands-free-toggle.tsx';
import { useCameraPermission } from '../hands-free/use-camera-permission.ts';
import { useHandsFreeSettings } from '../hands-free/use-hands-free-settings.ts';
import { useCookStore } from './session/use-cook-session.ts';

interface HandsFreeControls {
  status: HandsFreeStatus;
  enableHandsFree: () => Promise<void>;
  disableHandsFree: () => void;
  handleCameraError: () => void;
}

/** Combines the cook's choice with the permission and the calibration, and reports the result to the session. */
export function useHandsFree(wasEnabled: boolean): HandsFreeControls {
  const store = useCookStore();
  const { isGranted, requestAccess } = useCameraPermission();
  const { hasSeenCalibration } = useHandsFreeSettings().settings;
  const [requestedStatus, setRequestedStatus] = useState<'on' | 'off' | 'failed'>(
    wasEnabled ? 'on' : 'off',
  );

  function getStatus(): HandsFreeStatus {
    if (requestedStatus !== 'on') return requestedStatus;
    if (!isGranted) return 'denied';
    return hasSeenCalibration ? 'on' : 'calibrating';
  }

  const status = getStatus();
  const isOn = status === 'on';
  useEffect(
    () => store.sendEvent({ type: isOn ? 'enableHandsFree' : 'disableHandsFree' }),
    [isOn, store],
  );

  return {
    status,
    enableHandsFree: async () => {
      await requestAccess();
      setRequestedStatus('on');
    },
    disableHandsFree: () => setRequestedStatus('off'),
    handleCameraError: () => setRequestedStatus('failed'),
  };
}
