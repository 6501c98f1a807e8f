import { object } from 'yup';
import { defineEndpoint } from '../api/endpoint.ts';
import { buildTextSchema } from '../api/field-schemas.ts';
import type { ImportJob } from './import-job.ts';
import { MAX_URL_LENGTH } from './text/find-links.ts';

const jobRequestSchema = object({
  url: buildTextSchema(MAX_URL_LENGTH)
    .required('Enter a link.')
    .test('web-link', 'That doesn’t look like a web link.', (url) =>
      /^https?:$/.test(URL.parse(String(url))?.protocol ?? ''),
    ),
});

export const IMPORT_ENDPOINTS = {
  /** The device chooses the id, so repeating a request whose response was lost creates one job. */
  createJob: defineEndpoint(
    'PUT',
    '/v1/import-jobs/:id',
    jobRequestSchema,
  ).withResponse<ImportJob>(),
  getJob: defineEndpoint('GET', '/v1/import-jobs/:id').withResponse<ImportJob>(),
};
