import { defineStorageKey } from '@weeknight/client/storage/storage-key.ts';
import { useState } from 'react';
import { useForegroundEffect } from '../../hooks/use-foreground-effect.ts';
import type { CalendarPermission, DeviceCalendar } from '../../services/calendar-reader.ts';
import { useServices } from '../../services/services-provider.tsx';
import { useLoadedValue } from './use-loaded-value.ts';

const SELECTED_IDS_KEY = defineStorageKey<string[]>('selectedCalendarIds');

export interface CalendarAccess {
  status: CalendarPermission | 'loading' | 'failed';
  calendars: DeviceCalendar[];
  /** The remembered choice among `calendars`. Null until the user has made one. */
  selectedIds: string[] | null;
  selectCalendars: (calendarIds: string[]) => void;
  requestPermission: () => Promise<void>;
  reload: () => void;
}

/** Reloads on return to the foreground, since the permission can change in the system settings. */
export function useCalendarAccess(): CalendarAccess {
  const { calendarReader, storage } = useServices();
  const [selectedIds, setSelectedIds] = useState(() => storage.read(SELECTED_IDS_KEY));
  const { value, hasFailed, reload } = useLoadedValue(async () => {
    const permission = await calendarReader.getPermission();
    return {
      permission,
      calendars: permission === 'granted' ? await calendarReader.listCalendars() : [],
    };
  });
  useForegroundEffect(reload);

  const calendars = value?.calendars ?? [];
  return {
    status: hasFailed ? 'failed' : (value?.permission ?? 'loading'),
    calendars,
    selectedIds:
      selectedIds?.filter((id) => calendars.some((calendar) => calendar.id === id)) ?? null,
    selectCalendars: (calendarIds) => {
      storage.write(SELECTED_IDS_KEY, calendarIds);
      setSelectedIds(calendarIds);
    },
    requestPermission: () => calendarReader.requestPermission().finally(reload),
    reload,
  };
}
