import type { LinkOpener } from '@weeknight/mobile/services/link-opener.ts';
import { createStore } from 'zustand/vanilla';

/** Records the latest URL without opening it. System pages are `app-settings:` and `app-store:`. */
export class FakeLinkOpener implements LinkOpener {
  readonly store = createStore<{ openedUrl: string | null }>(() => ({ openedUrl: null }));

  async openUrl(url: string): Promise<void> {
    this.store.setState({ openedUrl: url });
  }

  openSettings(): Promise<void> {
    return this.openUrl('app-settings:');
  }

  openStorePage(): Promise<void> {
    return this.openUrl('app-store:');
  }

  getOpenedUrl(): string | null {
    return this.store.getState().openedUrl;
  }
}
