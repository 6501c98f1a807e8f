import type { IdentityProvider } from '@weeknight/core/api/platform-sign-in.ts';
import { fromKysely } from 'pg-boss';
import type { Database } from '../database/database.ts';
import type { ServerContext } from '../context/server-context.ts';

const QUEUE_NAME = 'token-revocation';
/** With exponential backoff, the last attempt is more than a week after the first. */
const QUEUE_OPTIONS = { retryLimit: 14, retryDelay: 60, retryBackoff: true };

interface RevocationJob {
  provider: IdentityProvider;
  refreshToken: string;
}

/** The jobs commit with `transaction`, so a provider's outage neither blocks a deletion nor skips a revocation. */
export async function enqueueTokenRevocations(
  { jobQueue }: ServerContext,
  transaction: Database,
  userId: string,
): Promise<void> {
  const jobs = await transaction
    .selectFrom('identities')
    .select(['provider', 'refreshToken'])
    .where('userId', '=', userId)
    .where('refreshToken', 'is not', null)
    .execute();
  for (const job of jobs) await jobQueue.send(QUEUE_NAME, job, { db: fromKysely(transaction) });
}

export async function startTokenRevocationWorker({
  jobQueue,
  identityVerifiers,
}: ServerContext): Promise<void> {
  await jobQueue.createQueue(QUEUE_NAME, QUEUE_OPTIONS);
  await jobQueue.work<RevocationJob>(QUEUE_NAME, async (jobs) => {
    for (const { data } of jobs) {
      const verifier = identityVerifiers[data.provider];
      if (!verifier) throw new Error(`Identity provider ${data.provider} is not configured`);
      await verifier.revokeRefreshToken?.(data.refreshToken);
    }
  });
}
