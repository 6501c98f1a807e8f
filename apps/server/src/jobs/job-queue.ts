import { SECOND_MS } from '@weeknight/core/time/durations.ts';
import type { FastifyInstance } from 'fastify';
import { PgBoss } from 'pg-boss';

const POOL_SIZE = 2;
/** How often the jobs of a worker that died are looked for and queued again. */
const SUPERVISE_INTERVAL_SECONDS = 10;
const SHUTDOWN_TIMEOUT_MS = 5 * SECOND_MS;

/** Starts pg-boss until `server` closes. A job that is still running then is retried elsewhere. */
export async function startJobQueue(server: FastifyInstance, databaseUrl: string): Promise<PgBoss> {
  const jobQueue = new PgBoss({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    superviseIntervalSeconds: SUPERVISE_INTERVAL_SECONDS,
    monitorIntervalSeconds: SUPERVISE_INTERVAL_SECONDS,
  });
  jobQueue.on('error', (error) => server.log.error(error, 'Job queue error'));
  server.addHook('onClose', () => jobQueue.stop({ timeout: SHUTDOWN_TIMEOUT_MS }));
  return jobQueue.start();
}

/**
 * Makes this instance's workers fetch from `queueName` before their next poll. pg-boss's own
 * `useListenNotify` crashes the process when PgBouncer reports a lost connection a second time.
 */
export function wakeWorkers(jobQueue: PgBoss, queueName: string): void {
  jobQueue.drain(queueName).catch((error: Error) => jobQueue.emit('error', error));
}
