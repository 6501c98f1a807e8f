import { defineStorageKey } from '@weeknight/client/storage/storage-key.ts';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStoredState } from '../../../hooks/use-stored-state.ts';
import { useServices } from '../../../services/services-provider.tsx';
import { Banner } from '../../../ui/banner.tsx';
import { useNotificationPermission } from './use-notification-permission.ts';

const SILENT_MODE_NOTICE_KEY = defineStorageKey<boolean>('hasSeenSilentModeNotice');

/** Requests the notification permission, and explains the worst reason why a timer may not be heard. */
export function TimerAlertNotice(): ReactElement | null {
  const { linkOpener, timerNotifier } = useServices();
  const permission = useNotificationPermission();
  const [hasSeenNotice, updateHasSeenNotice] = useStoredState(SILENT_MODE_NOTICE_KEY, false);
  if (permission === 'denied') {
    const volumeText = Platform.OS === 'android' ? ' and the media volume is up' : '';
    return (
      <Banner
        icon={BellOff}
        message={`Notifications are off, so timers only ring while Weeknight is open${volumeText}.`}
        action={{ label: 'Turn on', onPress: () => void linkOpener.openSettings() }}
      />
    );
  }
  if (permission === 'inexact') {
    return (
      <Banner
        icon={AlarmClockOff}
        message="Without “Alarms & reminders”, timers can ring late on a locked phone."
        action={{ label: 'Allow', onPress: () => void timerNotifier.openExactAlarmSettings() }}
      />
    );
  }
  if (permission === null || !timerNotifier.obeysSilentMode || hasSeenNotice) return null;
  return (
    <Banner
      icon={BellOff}
      message="On silent, timers only ring while Weeknight is open. Switch silent off before you lock your phone."
      action={{ label: 'Got it', onPress: () => updateHasSeenNotice(() => true) }}
    />
  );
}
