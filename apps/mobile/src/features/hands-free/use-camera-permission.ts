import { useState } from 'react';
import { useForegroundEffect } from '../../hooks/use-foreground-effect.ts';
import { useServices } from '../../services/services-provider.tsx';

/** `isGranted` follows a change that the user makes in the system settings. */
export function useCameraPermission(): {
  isGranted: boolean;
  requestAccess: () => Promise<boolean>;
} {
  const { cameraPermission } = useServices();
  const [isGranted, setIsGranted] = useState(() => cameraPermission.isGranted());
  useForegroundEffect(() => setIsGranted(cameraPermission.isGranted()));

  async function requestAccess(): Promise<boolean> {
    const result = await cameraPermission.requestAccess();
    setIsGranted(result);
    return result;
  }

  return { isGranted, requestAccess };
}
