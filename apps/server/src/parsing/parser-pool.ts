import { MINUTE_MS } from '@weeknight/core/time/durations.ts';
import path from 'node:path';
import { Piscina } from 'piscina';
import type { PARSER_TASKS } from './parser-tasks.ts';

type ParserTasks = typeof PARSER_TASKS;

const MAX_THREAD_COUNT = 2;

/** Parses untrusted pages and files on worker threads, so that no request waits behind them. */
export class ParserPool {
  readonly #threads = new Piscina({
    filename: path.join(import.meta.dirname, 'parser-tasks.ts'),
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: 10 * MINUTE_MS,
    resourceLimits: { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 16 },
  });

  /** Waits for a free thread. Aborting `signal` rejects, and stops a thread that runs the task. */
  runTask<Name extends keyof ParserTasks>(
    name: Name,
    input: Parameters<ParserTasks[Name]>[0],
    signal: AbortSignal,
  ): Promise<Awaited<ReturnType<ParserTasks[Name]>>> {
    return this.#threads.run({ name, input }, { signal });
  }

  close(): Promise<void> {
    return this.#threads.destroy();
  }
}
