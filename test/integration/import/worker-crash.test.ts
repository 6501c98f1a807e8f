import { sql } from 'kysely';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { expect, onTestFinished, test } from 'vitest';
import { SAMPLE_LINKS } from '../../../dev/fakes/sample-links.ts';
import { FakePageFetcher } from '../../../dev/fakes/server/fake-page-fetcher.ts';
import { createTemporaryDatabase } from '../../../dev/server/databases.ts';
import { SAMPLE_PAGES } from '../../../dev/server/sample-pages.ts';
import { startDevServer } from '../../../dev/server/start-dev-server.ts';
import { requestImport, waitForJobStatus } from '../../support/import-requests.ts';
import { createTestSession } from '../../support/test-server.ts';

async function spawnServer(databaseUrl: string) {
  const serverProcess = spawn(
    process.execPath,
    [path.join(import.meta.dirname, '../../../dev/server.ts')],
    {
      env: { ...process.env, PORT: '0', DATABASE_URL: databaseUrl },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  onTestFinished(() => void serverProcess.kill('SIGKILL'));
  const [line] = await once(createInterface(serverProcess.stdout), 'line');
  return { serverProcess, url: line.replace('Server: ', '') };
}

test('another instance finishes the job of a worker that is killed in mid-import', async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  const firstServer = await spawnServer(databaseUrl);
  const { token } = await createTestSession(firstServer, { isSubscribed: true });
  const { body: job } = await requestImport(firstServer, token, SAMPLE_LINKS.unresponsivePage);
  await waitForJobStatus(firstServer, token, job.id, ['parsing']);

  firstServer.serverProcess.kill('SIGKILL');
  const secondServer = await startDevServer({
    databaseUrl,
    pageFetcher: new FakePageFetcher({ [job.url]: SAMPLE_PAGES[SAMPLE_LINKS.blog]! }),
  });
  onTestFinished(secondServer.stop);
  // Skips the wait for the job to expire.
  await sql`update pgboss.job set started_on = started_on - interval '25 seconds'`.execute(
    secondServer.context.database,
  );

  const { draft } = await waitForJobStatus(secondServer, token, job.id, ['draft', 'failed']);
  expect(draft?.title).toBe('Garlic Shrimp Pesto Linguine');
}, 120_000);
