import type { ErrorReporter } from '@weeknight/core/api/error-reporter.ts';
import { isTransientError } from './errors.ts';
import { getRetryDelayMs } from './retry-delay.ts';

type Operation = (signal: AbortSignal) => Promise<void>;

function ignoreResult(): void {}

/** Runs an asynchronous operation, never concurrently with itself, and retries it until it succeeds. */
export class RetryingTask {
  private readonly operation: Operation;
  private readonly reportError: ErrorReporter;
  private controller = new AbortController();
  private currentRun: Promise<void> = Promise.resolve();
  private nextRun: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStopped = false;

  /** `operation` must pass `signal` to its requests, and discard its result once it is aborted. */
  constructor(operation: Operation, reportError: ErrorReporter) {
    this.operation = operation;
    this.reportError = reportError;
  }

  /** Returns the result of a run that starts after this call. Calls made before it starts share it. */
  run(): Promise<void> {
    if (!this.nextRun) {
      this.nextRun = this.currentRun.then(() => {
        this.nextRun = null;
        return this.executeOperation();
      });
      this.currentRun = this.nextRun.catch(ignoreResult);
    }
    return this.nextRun;
  }

  /** Like `run`, for a caller that leaves failures to the retry. */
  schedule(): void {
    void this.run();
  }

  /** Like `schedule`, but a run in progress, whose request may have stalled, starts over at once. */
  restart(): void {
    this.controller.abort();
    this.schedule();
  }

  stop(): void {
    this.isStopped = true;
    this.controller.abort();
    clearTimeout(this.retryTimer);
  }

  private async executeOperation(): Promise<void> {
    clearTimeout(this.retryTimer);
    if (this.isStopped) return;
    this.controller = new AbortController();
    const { signal } = this.controller;
    try {
      await this.operation(signal);
      this.failureCount = 0;
    } catch (error) {
      if (!isTransientError(error)) this.reportError(error);
      if (!signal.aborted) {
        this.retryTimer = setTimeout(() => this.schedule(), getRetryDelayMs(this.failureCount));
        this.failureCount += 1;
        throw error;
      }
    }
    if (signal.aborted) await this.executeOperation();
  }
}
