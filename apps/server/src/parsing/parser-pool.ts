import { MINUTE_MS } from '@weeknight/core/time/durations.ts';
import path from 'node:path';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import type { PARSER_TASKS } from './parser-tasks.ts';

type ParserTasks = typeof PARSER_TASKS;

/** Parses untrusted pages and files on a worker thread, so that no request waits behind them. */
export class ParserPool {
  readonly #threads = new Piscina({
    filename: path.join(import.meta.dirname, 'parser-tasks.ts'),
    minThreads: 0,
    // A second thread would add 50 MB when idle, and 130 MB on large pages.
    maxThreads: 1,
    idleTimeout: 10 * MINUTE_MS,
    resourceLimits: { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 8 },
  });
  /** Piscina does not replace a stopped thread for the tasks in its own queue. */
  readonly #runExclusively = pLimit(1);

  /** Runs after all earlier tasks. Aborting `signal` rejects, and stops the thread if it runs the task. */
  runTask<Name extends keyof ParserTasks>(
    name: Name,
    input: Parameters<ParserTasks[Name]>[0],
    signal: AbortSignal,
  ): Promise<ReturnType<ParserTasks[Name]>> {
    return this.#runExclusively(() => this.#threads.run({ name, input }, { signal }));
  }

  close(): Promise<void> {
    return this.#threads.destroy();
  }
}
