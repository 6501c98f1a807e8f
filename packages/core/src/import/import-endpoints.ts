import { object, string } from 'yup';
import { defineEndpoint, defineUploadEndpoint } from '../api/endpoint.ts';
import { buildTextSchema } from '../api/field-schemas.ts';
import { type ImportJob, type ImportResult, MAX_RESOURCE_BYTES } from './import-job.ts';
import { MAX_URL_LENGTH } from './text/find-links.ts';

const linkSchema = object({
  url: buildTextSchema(MAX_URL_LENGTH)
    .required('Enter a link.')
    .test('web-link', 'That doesn’t look like a web link.', (url) =>
      /^https?:$/.test(URL.parse(String(url))?.protocol ?? ''),
    ),
});

export const IMPORT_ENDPOINTS = {
  /** The device chooses the id, so repeating a request whose response was lost creates one job. */
  createJob: defineEndpoint('PUT', '/v1/import-jobs/:id', linkSchema).withResponse<ImportJob>(),
  getJob: defineEndpoint('GET', '/v1/import-jobs/:id').withResponse<ImportJob>(),
  /** Extracts the recipe of a page that the device received. `contentType` is that response's header. */
  uploadPage: defineUploadEndpoint(
    '/v1/import-pages',
    linkSchema.shape({ contentType: string().default('') }),
    MAX_RESOURCE_BYTES,
  ).withResponse<ImportResult>(),
  uploadImage: defineUploadEndpoint(
    '/v1/import-images',
    object({}),
    MAX_RESOURCE_BYTES,
  ).withResponse<{ imagePath: string }>(),
};
