import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/banner.tsx';
import type { Action } from '../../ui/inline-action.tsx';

export function CameraErrorBanner({ action }: { action: Action }): ReactElement {
  return (
    <Banner
      isPinned
      tone="danger"
      icon={CameraOff}
      message="The camera isn’t available. Another app may be using it."
      action={action}
    />
  );
}
