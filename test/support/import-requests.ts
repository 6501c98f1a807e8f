import type { ImportJob } from '@weeknight/core/import/import-job.ts';
import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { createTestSession, sendRequest } from './test-server.ts';

export function requestImport(
  server: { url: string },
  token: string,
  url: string,
  id: string = randomUUID(),
) {
  return sendRequest(server, 'PUT', `/v1/import-jobs/${id}`, { token, body: { url } });
}

export function waitForJobStatus(
  server: { url: string },
  token: string,
  id: string,
  statuses: ImportJob['status'][],
): Promise<ImportJob> {
  return vi.waitUntil(
    async () => {
      const { body } = await sendRequest(server, 'GET', `/v1/import-jobs/${id}`, { token });
      return statuses.includes(body.status) && body;
    },
    { timeout: 50_000, interval: 100 },
  );
}

/** Imports `url` as a new subscriber and returns the finished job. */
export async function runImport(server: { url: string }, url: string) {
  const { token } = await createTestSession(server, { isSubscribed: true });
  const { body } = await requestImport(server, token, url);
  return waitForJobStatus(server, token, body.id, ['draft', 'failed']);
}
