import { format } from 'date-fns/format';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useIsOnline } from '@weeknight/mobile/hooks/use-is-online.ts';
import { subscribeToTicks, useClockValue } from '@weeknight/mobile/hooks/use-clock-value.ts';
import { useSyncExternalStore, type ReactElement } from 'react';

/** The routes that are dark in either color scheme. */
const DARK_ROUTE_PATTERN = /^\/(cook|calibration)\b/;

export function SystemBars(): ReactElement {
  const NetworkIcon = useIsOnline() ? Wifi : WifiOff;
  const pathname = useSyncExternalStore(subscribeToTicks, () => location.pathname);
  const timeText = useClockValue((currentTime) => format(currentTime, 'h:mm'));
  return (
    <div aria-hidden data-dark={DARK_ROUTE_PATTERN.test(pathname)}>
      <div className="status-bar">
        <time>{timeText}</time>
        <NetworkIcon size={18} color="currentColor" strokeWidth={2.4} />
        <BatteryFull size={24} color="currentColor" />
      </div>
      <div className="home-indicator" />
    </div>
  );
}
