import { LARGE_TRANSFER_TIMEOUT_MS } from '../api/api-client.ts';
import type { ServerClock } from './server-clock.ts';

interface RequestOptions {
  signal: AbortSignal;
  timeoutMs: number | undefined;
}

/** Sends the consecutive requests of one task, and corrects the clock from their responses. */
export class SyncTransport {
  private readonly serverClock: ServerClock;
  private usesLongTimeout = false;

  constructor(serverClock: ServerClock) {
    this.serverClock = serverClock;
  }

  /**
   * Returns null if `signal` was aborted, as it is by a sign-out, after which nothing may be stored.
   * Retries alternate between the default timeout, which abandons a dead connection early, and the
   * long one, which lets a large page or batch finish on a slow connection.
   */
  async sendRequest<Response extends { serverTime: number }>(
    signal: AbortSignal,
    requestJson: (options: RequestOptions) => Promise<Response>,
  ): Promise<Response | null> {
    const timeoutMs = this.usesLongTimeout ? LARGE_TRANSFER_TIMEOUT_MS : undefined;
    this.usesLongTimeout = !this.usesLongTimeout;
    const requestTime = this.serverClock.deviceClock.getTime();
    const response = await requestJson({ signal, timeoutMs });
    this.usesLongTimeout = false;
    if (signal.aborted) return null;
    this.serverClock.recordServerTime(response.serverTime, requestTime);
    return response;
  }
}
