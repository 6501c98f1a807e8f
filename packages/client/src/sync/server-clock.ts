import type { Clock } from '@weeknight/core/time/clock.ts';
import type { KeyValueStorage } from '../storage/storage.ts';
import { StoredValue } from '../storage/stored-value.ts';

/** The device's clock, corrected by its last known offset from the server's. */
export class ServerClock implements Clock {
  private readonly deviceClock: Clock;
  private readonly storedOffsetMs: StoredValue<number>;
  private offsetMs: number;

  constructor(deviceClock: Clock, storage: KeyValueStorage) {
    this.deviceClock = deviceClock;
    this.storedOffsetMs = new StoredValue(storage, 'clockOffsetMs');
    this.offsetMs = this.storedOffsetMs.read() ?? 0;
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
    this.storedOffsetMs.write(this.offsetMs);
  }
}
