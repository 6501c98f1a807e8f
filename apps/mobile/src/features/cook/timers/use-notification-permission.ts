import { useEffect, useState } from 'react';
import { useForegroundEffect } from '../../../hooks/use-foreground-effect.ts';
import { useServices } from '../../../services/services-provider.tsx';
import type { NotificationPermission } from '../../../services/timer-notifier.ts';

/** Requests the permission on mount. Returns null until it is known. */
export function useNotificationPermission(): NotificationPermission | null {
  const { timerNotifier } = useServices();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => {
    void timerNotifier.requestPermission().then(setPermission);
  }, [timerNotifier]);

  useForegroundEffect(() => {
    if (permission) void timerNotifier.getPermission().then(setPermission);
  });

  return permission;
}
