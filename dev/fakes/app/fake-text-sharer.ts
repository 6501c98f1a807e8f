import type { TextSharer } from '@weeknight/mobile/services/text-sharer.ts';
import { createStore } from 'zustand/vanilla';

export class FakeTextSharer implements TextSharer {
  readonly store = createStore<{ sharedText: string | null }>(() => ({ sharedText: null }));

  async shareText(text: string): Promise<void> {
    this.store.setState({ sharedText: text });
  }

  getSharedText(): string | null {
    return this.store.getState().sharedText;
  }
}
