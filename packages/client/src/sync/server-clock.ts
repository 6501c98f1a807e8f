import type { Clock } from '@weeknight/core/time/clock.ts';
import type { DeviceStorage } from '../storage/device-storage.ts';
import { defineStorageKey } from '../storage/storage-key.ts';

const OFFSET_KEY = defineStorageKey<number>('clockOffsetMs');

/** The device's clock, corrected by its last known offset from the server's. */
export class ServerClock implements Clock {
  readonly deviceClock: Clock;
  private readonly storage: DeviceStorage;
  private offsetMs: number;

  constructor(deviceClock: Clock, storage: DeviceStorage) {
    this.deviceClock = deviceClock;
    this.storage = storage;
    this.offsetMs = storage.read(OFFSET_KEY) ?? 0;
  }

  getTime(): number {
    return this.deviceClock.getTime() + this.offsetMs;
  }

  /**
   * Records a response whose request was sent at `requestTime` on the device's clock. The server
   * read `serverTime` between then and now, which bounds the offset. An offset within the bounds is
   * kept, so a slow response does not degrade a good estimate.
   */
  recordServerTime(serverTime: number, requestTime: number): void {
    const minOffsetMs = serverTime - this.deviceClock.getTime();
    const maxOffsetMs = serverTime - requestTime;
    if (this.offsetMs >= minOffsetMs && this.offsetMs <= maxOffsetMs) return;
    this.offsetMs = Math.round((minOffsetMs + maxOffsetMs) / 2);
    this.storage.write(OFFSET_KEY, this.offsetMs);
  }
}
