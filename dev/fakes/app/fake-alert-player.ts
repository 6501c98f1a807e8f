import type { AlertPlayer } from '@weeknight/mobile/services/alert-player.ts';

export class FakeAlertPlayer implements AlertPlayer {
  chimeCount = 0;
  stopCount = 0;

  async playChime(): Promise<void> {
    this.chimeCount += 1;
  }

  async stopChime(): Promise<void> {
    this.stopCount += 1;
  }
}
