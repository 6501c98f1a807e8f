import { hasPaidAccess } from '@weeknight/core/account/account.ts';
import { ApiError } from '@weeknight/core/api/api-error.ts';
import { buildTextSchema, uuidSchema } from '@weeknight/core/api/field-schemas.ts';
import type { ImportJob } from '@weeknight/core/import/import-job.ts';
import { MAX_URL_LENGTH } from '@weeknight/core/import/text/find-links.ts';
import { HOUR_MS } from '@weeknight/core/time/durations.ts';
import type { FastifyInstance } from 'fastify';
import { object } from 'yup';
import { getAccount } from '../account/get-account.ts';
import { type AttemptLimit, recordAttempt } from '../auth/attempt-limit.ts';
import type { ServerContext } from '../dependencies.ts';
import { parseInput } from '../http/parse-input.ts';
import { createImportJob, findImportJob } from './import-job-repository.ts';

const IMPORTS_PER_USER: AttemptLimit = {
  name: 'import-by-user',
  maxAttemptCount: 60,
  windowMs: HOUR_MS,
  message: 'That’s 60 imports in an hour. Try again later, or paste the recipe as text.',
};

const parametersSchema = object({ id: uuidSchema });
const requestSchema = object({
  url: buildTextSchema(MAX_URL_LENGTH)
    .required('Enter a link.')
    .test('web-link', 'That doesn’t look like a web link.', (url) =>
      /^https?:$/.test(URL.parse(String(url))?.protocol ?? ''),
    ),
});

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
  // The device chooses the id, so repeating a request whose response was lost creates one job.
  server.put('/v1/import-jobs/:id', async ({ params, body, userId }) => {
    const { id } = parseInput(parametersSchema, params);
    const { url } = parseInput(requestSchema, body);
    const existingJob = await findImportJob(context, id, userId);
    if (existingJob) return existingJob;
    await requireImportAccess(context, userId);
    await createImportJob(context, { id, userId, url: new URL(url).href });
    return getImportJob(context, id, userId);
  });

  server.get('/v1/import-jobs/:id', ({ params, userId }) =>
    getImportJob(context, parseInput(parametersSchema, params).id, userId),
  );
}
