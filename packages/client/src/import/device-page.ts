import { MAX_RESOURCE_BYTES } from '@weeknight/core/import/import-job.ts';
import { SECOND_MS } from '@weeknight/core/time/durations.ts';

const DOWNLOAD_TIMEOUT_MS = 15 * SECOND_MS;

/** A web page as the device received it. */
export interface DevicePage {
  /** The address after redirects. */
  url: string;
  contentType: string;
  content: Uint8Array<ArrayBuffer>;
}

/** Resolves to null if the site does not serve the page to the device either. */
export type PageDownloader = (url: string) => Promise<DevicePage | null>;

/** Returns null as soon as `body` exceeds `MAX_RESOURCE_BYTES`. */
async function readContent(
  body: ReadableStream<Uint8Array>,
): Promise<Uint8Array<ArrayBuffer> | null> {
  const reader = body.getReader();
  const content = new Uint8Array(MAX_RESOURCE_BYTES);
  let byteCount = 0;
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    if (byteCount + part.value.length > content.length) return null;
    content.set(part.value, byteCount);
    byteCount += part.value.length;
  }
  return content.slice(0, byteCount);
}

/** Requests `url` with the platform's own user agent and without cookies. */
export const downloadPage: PageDownloader = async (url) => {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      credentials: 'omit',
      headers: { accept: 'text/html' },
      signal: controller.signal,
    });
    const content = response.ok && response.body ? await readContent(response.body) : null;
    const contentType = response.headers.get('content-type') ?? '';
    return content?.length ? { url: response.url, contentType, content } : null;
  } catch {
    // A network error or a timeout, for which the import offers the same choices as for a status.
    return null;
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
};
