import { useEffect, useState } from 'react';
import { useForegroundEffect } from '../../../hooks/use-foreground-effect.ts';
import { useServices } from '../../../services/services-provider.tsx';
import type { NotificationPermission } from '../../../services/timer-notifier.ts';

/** Requests the permission on mount if `isRequired`. Returns null until then, or if it is not required. */
export function useNotificationPermission(isRequired: boolean): NotificationPermission | null {
  const { timerNotifier } = useServices();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => {
    if (isRequired) void timerNotifier.requestPermission().then(setPermission);
  }, [isRequired, timerNotifier]);

  useForegroundEffect(() => {
    if (permission) void timerNotifier.getPermission().then(setPermission);
  });

  return permission;
}
