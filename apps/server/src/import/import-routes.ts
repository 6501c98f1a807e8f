import { hasPaidAccess } from '@weeknight/core/account/account.ts';
import { ApiError } from '@weeknight/core/api/api-error.ts';
import { IMPORT_ENDPOINTS } from '@weeknight/core/import/import-endpoints.ts';
import type { ImportJob } from '@weeknight/core/import/import-job.ts';
import { HOUR_MS } from '@weeknight/core/time/durations.ts';
import type { FastifyInstance } from 'fastify';
import { getAccount } from '../account/get-account.ts';
import { type AttemptLimit, recordAttempt } from '../auth/attempt-limit.ts';
import type { ServerContext } from '../dependencies.ts';
import { registerEndpoint } from '../http/register-endpoint.ts';
import { createImportJob, findImportJob } from './import-job-repository.ts';

const IMPORTS_PER_USER: AttemptLimit = {
  name: 'import-by-user',
  maxAttemptCount: 60,
  windowMs: HOUR_MS,
  message: 'That’s 60 imports in an hour. Try again later, or paste the recipe as text.',
};

async function getImportJob(
  context: ServerContext,
  id: string,
  userId: string,
): Promise<ImportJob> {
  const job = await findImportJob(context, id, userId);
  if (!job) throw new ApiError(404, 'import_job_not_found', 'This import has expired.');
  return job;
}

async function requireImportAccess(context: ServerContext, userId: string): Promise<void> {
  if (!context.appConfig.import_enabled) {
    throw new ApiError(403, 'import_disabled', 'Importing is paused for the moment.');
  }
  if (!hasPaidAccess(await getAccount(context, userId))) {
    throw new ApiError(403, 'entitlement_required', 'Importing recipes needs a subscription.');
  }
  await recordAttempt(context, IMPORTS_PER_USER, userId);
}

export function registerImportRoutes(server: FastifyInstance, context: ServerContext): void {
  registerEndpoint(server, IMPORT_ENDPOINTS.createJob, async ({ params, body, userId }) => {
    const { id } = params;
    const { url } = body;
    const existingJob = await findImportJob(context, id, userId);
    if (existingJob) return existingJob;
    await requireImportAccess(context, userId);
    await createImportJob(context, { id, userId, url: new URL(url).href });
    return getImportJob(context, id, userId);
  });

  registerEndpoint(server, IMPORT_ENDPOINTS.getJob, ({ params, userId }) =>
    getImportJob(context, params.id, userId),
  );
}
