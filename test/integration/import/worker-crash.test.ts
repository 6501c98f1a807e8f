import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { SAMPLE_LINKS } from '../../../dev/fakes/sample-links.ts';
import { FakePageFetcher } from '../../../dev/fakes/server/fake-page-fetcher.ts';
import { createTemporaryDatabase } from '../../../dev/server/databases.ts';
import { SAMPLE_PAGES } from '../../../dev/server/sample-pages.ts';
import { spawnServer } from '../../../dev/server/server-process.ts';
import { startDevServer } from '../../../dev/server/start-dev-server.ts';
import { requestImport, waitForJobStatus } from '../../support/import-requests.ts';
import { createTestSession } from '../../support/test-server.ts';

test('another instance finishes the job of a worker that is killed in mid-import', async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  const firstServer = await spawnServer('exec node test/support/empty-server-process.ts', {
    DATABASE_URL: databaseUrl,
  });
  onTestFinished(() => firstServer.stop());
  const { token } = await createTestSession(firstServer, { isSubscribed: true });
  const { body: job } = await requestImport(firstServer, token, SAMPLE_LINKS.unresponsivePage);
  await waitForJobStatus(firstServer, token, job.id, ['parsing']);

  await firstServer.stop('SIGKILL');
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
