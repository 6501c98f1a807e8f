import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { DarkScreen } from '../../ui/dark-screen.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { CalibrationView } from './calibration-view.tsx';
import { useCameraPermission } from './use-camera-permission.ts';

export function CalibrationScreen(): ReactElement {
  const { isGranted } = useCameraPermission();
  if (!isGranted) return <Redirect href="/hands-free" />;
  return (
    <DarkScreen>
      <CalibrationView onFinish={navigateBack} onCancel={navigateBack} />
    </DarkScreen>
  );
}
