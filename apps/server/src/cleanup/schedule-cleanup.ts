import type { ServerContext } from '../context/server-context.ts';
import { compactScope } from './compact-scope.ts';

const EXPIRY_QUEUE_NAME = 'credential-expiry';
const COMPACTION_QUEUE_NAME = 'scope-compaction';
const HOURLY_SCHEDULE = '15 * * * *';
const WEEKLY_SCHEDULE = '0 8 * * 2';
const WORKER_OPTIONS = { pollingIntervalSeconds: 30 };
const SCOPES_PER_JOB = 5000;

interface CompactionJob {
  afterScopeId: string;
}

export async function deleteExpiredRecords({ database, clock }: ServerContext): Promise<void> {
  for (const tableName of [
    'sessions',
    'signInCodes',
    'signInNonces',
    'attemptCounters',
    'processedGroups',
  ] as const) {
    await database
      .deleteFrom(tableName)
      .where('expiresAt', '<', new Date(clock.getTime()))
      .execute();
  }
}

/** Compacts one page of scopes and queues a job for the next, so an interruption repeats little. */
export async function compactScopePage(
  context: ServerContext,
  job: CompactionJob | null,
): Promise<void> {
  let query = context.database
    .selectFrom('scopes')
    .select('id')
    .orderBy('id')
    .limit(SCOPES_PER_JOB);
  if (job) query = query.where('id', '>', job.afterScopeId);
  const scopes = await query.execute();
  for (const { id } of scopes) await compactScope(context, id);

  const lastScope = scopes[SCOPES_PER_JOB - 1];
  if (lastScope)
    await context.jobQueue.send(COMPACTION_QUEUE_NAME, {
      afterScopeId: lastScope.id,
    } satisfies CompactionJob);
}

/** pg-boss runs each scheduled job on one instance only. */
export async function scheduleCleanup(context: ServerContext): Promise<void> {
  const { jobQueue } = context;
  await jobQueue.createQueue(EXPIRY_QUEUE_NAME);
  await jobQueue.schedule(EXPIRY_QUEUE_NAME, HOURLY_SCHEDULE);
  await jobQueue.work(EXPIRY_QUEUE_NAME, WORKER_OPTIONS, () => deleteExpiredRecords(context));

  await jobQueue.createQueue(COMPACTION_QUEUE_NAME);
  await jobQueue.schedule(COMPACTION_QUEUE_NAME, WEEKLY_SCHEDULE);
  await jobQueue.work<CompactionJob | null>(COMPACTION_QUEUE_NAME, WORKER_OPTIONS, async (jobs) => {
    for (const { data } of jobs) await compactScopePage(context, data);
  });
}
