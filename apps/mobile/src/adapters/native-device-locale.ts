import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { DeviceLocale } from '../services/device-locale.ts';

export function getNativeDeviceLocale(): DeviceLocale {
  const [{ firstWeekday, timeZone }] = getCalendars();
  const [{ measurementSystem }] = getLocales();
  return {
    firstWeekday: (firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
    unitSystem: measurementSystem === 'metric' || measurementSystem === 'uk' ? 'metric' : 'us',
    timeZone: timeZone ?? 'UTC',
  };
}
