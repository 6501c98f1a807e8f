import { getRetryDelayMs } from './retry-delay.ts';

function ignoreResult(): void {}

/** Runs an asynchronous operation, never concurrently with itself, and retries it until it succeeds. */
export class RetryingTask {
  private readonly operation: (signal: AbortSignal) => Promise<void>;
  private readonly controller = new AbortController();
  private currentRun: Promise<void> = Promise.resolve();
  private nextRun: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  /** `operation` must discard its result once `signal` is aborted. */
  constructor(operation: (signal: AbortSignal) => Promise<void>) {
    this.operation = operation;
  }

  /** Returns the result of a run that starts after this call. Calls made before it starts share it. */
  run(): Promise<void> {
    if (!this.nextRun) {
      this.nextRun = this.currentRun.then(() => this.executeOperation());
      this.currentRun = this.nextRun.catch(ignoreResult);
    }
    return this.nextRun;
  }

  /** Like `run`, for a caller that leaves failures to the retry. */
  schedule(): void {
    void this.run();
  }

  stop(): void {
    this.controller.abort();
    clearTimeout(this.retryTimer);
  }

  private async executeOperation(): Promise<void> {
    const { signal } = this.controller;
    this.nextRun = null;
    clearTimeout(this.retryTimer);
    if (signal.aborted) return;
    try {
      await this.operation(signal);
      this.failureCount = 0;
    } catch (error) {
      if (!signal.aborted)
        this.retryTimer = setTimeout(() => this.schedule(), getRetryDelayMs(this.failureCount));
      this.failureCount += 1;
      throw error;
    }
  }
}
