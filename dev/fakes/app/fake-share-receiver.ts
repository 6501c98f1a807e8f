import type { ShareReceiver } from '@weeknight/mobile/services/share-receiver.ts';

export class FakeShareReceiver implements ShareReceiver {
  private readonly listeners = new Set<() => void>();
  private sharedText: string | null = null;

  /** Does what choosing the app in the system share sheet does. */
  shareText(text: string): void {
    this.sharedText = text;
    this.listeners.forEach((listener) => listener());
  }

  getSharedText(): string | null {
    return this.sharedText;
  }

  clearSharedText(): void {
    this.sharedText = null;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }
}
