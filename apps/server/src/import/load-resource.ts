import type { ImportFailureReason } from '@weeknight/core/import/import-job.ts';
import type { FastifyBaseLogger } from 'fastify';
import {
  type FetchedResource,
  HttpStatusError,
  type PageFetcher,
} from '../context/page-fetcher.ts';

/** A device would get these too. Bot filters answer with every other error status. */
const MISSING_PAGE_STATUS_CODES = [404, 410];

export interface LoadResult {
  /** The requested URL and the target of each redirect, also after a failure. */
  visitedUrls: string[];
  resource: FetchedResource | null;
  /** Set when `resource` is null. */
  failureReason: ImportFailureReason | null;
}

function classifyError(error: NodeJS.ErrnoException, signal: AbortSignal): ImportFailureReason {
  if (error instanceof HttpStatusError)
    return MISSING_PAGE_STATUS_CODES.includes(error.statusCode) ? 'unreachable' : 'rejected';
  if (signal.aborted) return 'timeout';
  return error.code === 'ECONNRESET' ? 'rejected' : 'unreachable';
}

/** Fetches `url`, and logs and classifies a failure instead of throwing it. */
export async function loadResource(
  pageFetcher: PageFetcher,
  url: string,
  { signal, logger }: { signal: AbortSignal; logger: Pick<FastifyBaseLogger, 'info'> },
): Promise<LoadResult> {
  const visitedUrls = [url];
  try {
    const resource = await pageFetcher.fetchResource(url, signal, (targetUrl) =>
      visitedUrls.push(targetUrl),
    );
    // YouTube rejects a request for captions with a success status and an empty body.
    if (resource.body.length === 0) throw new HttpStatusError(200);
    return { visitedUrls, resource, failureReason: null };
  } catch (thrownValue) {
    const error = thrownValue as NodeJS.ErrnoException & Partial<HttpStatusError>;
    const failureReason = classifyError(error, signal);
    // The message of a network error contains the URL, which is the user's data.
    const { name, code, statusCode } = error;
    logger.info({ failureReason, statusCode, name, code }, 'Import could not fetch a resource');
    return { visitedUrls, resource: null, failureReason };
  }
}
