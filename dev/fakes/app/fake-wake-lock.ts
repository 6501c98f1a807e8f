import type { WakeLock } from '@weeknight/mobile/services/wake-lock.ts';

export class FakeWakeLock implements WakeLock {
  isHeld = false;

  acquireLock(): () => void {
    this.isHeld = true;
    return () => {
      this.isHeld = false;
    };
  }
}
