import { router } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/services-provider.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useCameraPermission } from './use-camera-permission.ts';
import { useHandsFreeSettings } from './use-hands-free-settings.ts';

export function CalibrationRow(): ReactElement {
  const { linkOpener } = useServices();
  const { isGranted, requestAccess } = useCameraPermission();
  const isCalibrated = useHandsFreeSettings().settings.openBaseline !== null;
  const [wasDenied, setWasDenied] = useState(false);

  async function openCalibration(): Promise<void> {
    if (await requestAccess()) router.navigate('/calibration');
    else setWasDenied(true);
  }

  if (wasDenied && !isGranted) {
    return (
      <ListRow
        icon={CameraOff}
        title="Enable camera in settings"
        subtitle="Weeknight needs it to see your winks."
        onPress={() => void linkOpener.openSettings()}
      />
    );
  }
  return (
    <ListRow
      icon={ScanFace}
      title={isCalibrated ? 'Calibrate again' : 'Calibrate'}
      subtitle={
        isCalibrated ? 'For new glasses or different light' : 'Five seconds to learn your wink'
      }
      onPress={openCalibration}
    />
  );
}
