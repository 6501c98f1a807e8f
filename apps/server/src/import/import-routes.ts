import { ApiError } from '@weeknight/core/api/api-error.ts';
import { IMPORT_ENDPOINTS } from '@weeknight/core/import/import-endpoints.ts';
import type { ImportJob } from '@weeknight/core/import/import-job.ts';
import { HOUR_MS } from '@weeknight/core/time/durations.ts';
import type { FastifyInstance } from 'fastify';
import type { AttemptLimit } from '../auth/attempt-limit.ts';
import type { ServerContext } from '../context/server-context.ts';
import { registerEndpoint } from '../http/register-endpoint.ts';
import { requireImageUploadAccess, requireImportAccess } from './import-access.ts';
import { storeImportImage } from './import-images.ts';
import { createImportJob, findImportJob } from './import-job-repository.ts';
import { importRecipe } from './import-recipe.ts';

const IMPORTS_PER_USER: AttemptLimit = {
  name: 'import-by-user',
  maxAttemptCount: 60,
  windowMs: HOUR_MS,
  message: 'That’s 60 imports in an hour. Try again later, or paste the recipe as text.',
};
/** An upload follows a failed job, so it has a count of its own. */
const PAGE_UPLOADS_PER_USER: AttemptLimit = { ...IMPORTS_PER_USER, name: 'page-upload-by-user' };
const IMAGE_UPLOADS_PER_USER: AttemptLimit = {
  ...IMPORTS_PER_USER,
  name: 'image-upload-by-user',
  message: 'That’s 60 photos in an hour. Try again later.',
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

export function registerImportRoutes(server: FastifyInstance, context: ServerContext): void {
  registerEndpoint(server, IMPORT_ENDPOINTS.createJob, async ({ params: { id }, body, userId }) => {
    const existingJob = await findImportJob(context, id, userId);
    if (existingJob) return existingJob;
    await requireImportAccess(context, userId, IMPORTS_PER_USER);
    await createImportJob(context, { id, userId, url: new URL(body.url).href });
    return getImportJob(context, id, userId);
  });

  registerEndpoint(server, IMPORT_ENDPOINTS.getJob, ({ params, userId }) =>
    getImportJob(context, params.id, userId),
  );

  // Answers within the request, because a queued job would have to store the page.
  registerEndpoint(server, IMPORT_ENDPOINTS.uploadPage, async ({ body, userId, log }) => {
    const { url, contentType, content } = body;
    await requireImportAccess(context, userId, PAGE_UPLOADS_PER_USER);
    const uploadedPage = { url, contentType, body: content };
    return importRecipe(context, { url, uploadedPage, logger: log });
  });

  registerEndpoint(server, IMPORT_ENDPOINTS.uploadImage, async ({ body, userId }) => {
    await requireImageUploadAccess(context, userId, IMAGE_UPLOADS_PER_USER);
    const imagePath = await storeImportImage(context, body.content);
    if (!imagePath) throw new ApiError(400, 'invalid_image', 'We couldn’t read that photo.');
    return { imagePath };
  });
}
