import { IMPORT_ENDPOINTS } from '@weeknight/core/import/import-endpoints.ts';
import type { ImportResult } from '@weeknight/core/import/import-job.ts';
import { type ApiClient, LARGE_TRANSFER_TIMEOUT_MS } from '../api/api-client.ts';
import type { DevicePage, PageDownloader } from './device-page.ts';

/** A post, and then the recipe page that it links to. */
const MAX_DOWNLOAD_COUNT = 2;

export function uploadPage(api: ApiClient, page: DevicePage): Promise<ImportResult> {
  return api.requestJson(IMPORT_ENDPOINTS.uploadPage, {
    body: page,
    timeoutMs: LARGE_TRANSFER_TIMEOUT_MS,
  });
}

/** Uploads the page that a site rejected the server's request for. Returns other results as is. */
export async function retryThroughDevice(
  { api, downloadPage }: { api: ApiClient; downloadPage: PageDownloader },
  serverResult: ImportResult,
): Promise<ImportResult> {
  let result = serverResult;
  for (let downloadCount = 0; downloadCount < MAX_DOWNLOAD_COUNT; downloadCount += 1) {
    if (result.failure?.reason !== 'rejected') break;
    const page = await downloadPage(result.failure.url);
    if (!page) break;
    result = await uploadPage(api, page);
  }
  return result;
}
