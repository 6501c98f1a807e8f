import type { Clock } from '@weeknight/core/time/clock.ts';

/** A clock that runs at normal speed at an adjustable offset from the system's. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  getTime(): number {
    return Date.now() + this.offsetMs;
  }

  setTime(time: number): void {
    this.offsetMs = time - Date.now();
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
