type NoticeListener = (message: string) => void;

/** Delivers messages for the user. Those emitted before the app renders wait for the first listener. */
export class NoticeEmitter {
  private readonly listeners = new Set<NoticeListener>();
  private readonly undeliveredMessages = new Set<string>();

  emitNotice(message: string): void {
    if (this.listeners.size === 0) this.undeliveredMessages.add(message);
    this.listeners.forEach((listener) => listener(message));
  }

  subscribe(listener: NoticeListener): () => void {
    this.listeners.add(listener);
    this.undeliveredMessages.forEach((message) => listener(message));
    this.undeliveredMessages.clear();
    return () => void this.listeners.delete(listener);
  }
}
