import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { useHandsFreeSettings } from './use-hands-free-settings.ts';

export function ReadAloudRow(): ReactElement {
  const { settings, updateSettings } = useHandsFreeSettings();
  return (
    <SwitchRow
      icon={Volume2}
      title="Read steps aloud"
      value={settings.isReadAloudEnabled}
      onChange={(isReadAloudEnabled) => updateSettings({ isReadAloudEnabled })}
    />
  );
}
