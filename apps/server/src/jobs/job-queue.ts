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
    useListenNotify: true,
    superviseIntervalSeconds: SUPERVISE_INTERVAL_SECONDS,
    monitorIntervalSeconds: SUPERVISE_INTERVAL_SECONDS,
  });
  jobQueue.on('error', (error) => server.log.error(error, 'Job queue error'));
  server.addHook('onClose', () => jobQueue.stop({ timeout: SHUTDOWN_TIMEOUT_MS }));
  return jobQueue.start();
}
