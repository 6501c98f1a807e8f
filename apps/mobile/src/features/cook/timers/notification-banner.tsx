import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useServices } from '../../../services/services-provider.tsx';
import type { NotificationPermission } from '../../../services/timer-notifier.ts';
import { Banner } from '../../../ui/banner.tsx';

/** Explains why a timer may not alert on a locked device. */
export function NotificationBanner({
  permission,
}: {
  permission: NotificationPermission | null;
}): ReactElement | null {
  const { linkOpener, timerNotifier } = useServices();
  if (permission === 'denied') {
    return (
      <Banner
        isPinned
        icon={BellOff}
        message="Notifications are off, so timers only ring while Weeknight is open."
        action={{ label: 'Turn on', onPress: () => void linkOpener.openSettings() }}
      />
    );
  }
  if (permission === 'inexact') {
    return (
      <Banner
        isPinned
        icon={AlarmClockOff}
        message="Without “Alarms & reminders”, timers can ring late on a locked phone."
        action={{ label: 'Allow', onPress: () => void timerNotifier.openExactAlarmSettings() }}
      />
    );
  }
  return null;
}
