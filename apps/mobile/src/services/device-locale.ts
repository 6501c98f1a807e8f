import type { UnitSystem } from '@weeknight/core/quantities/amount.ts';

export interface DeviceLocale {
  /** 0 for Sunday. */
  firstWeekday: number;
  unitSystem: UnitSystem;
  /** An IANA name, such as `Europe/Paris`. */
  timeZone: string;
}
