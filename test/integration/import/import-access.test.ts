import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { SAMPLE_LINKS } from '../../../dev/fakes/sample-links.ts';
import { requestImport } from '../../support/import-requests.ts';
import { createTestSession, sendRequest, startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();

function listJobs(userId: string) {
  return server.context.database
    .selectFrom('importJobs')
    .select('id')
    .where('userId', '=', userId)
    .execute();
}

test('a free user is rejected and no job is created', async () => {
  const { token, account } = await createTestSession(server);
  const { body } = await requestImport(server, token, SAMPLE_LINKS.blog);
  expect(body.error.code).toBe('entitlement_required');
  expect(await listJobs(account.user.id)).toEqual([]);
});

test('a request without a valid session is rejected', async () => {
  expect((await requestImport(server, 'invalid', SAMPLE_LINKS.blog)).statusCode).toBe(401);
});

test('a subscriber is rejected while import_enabled is off', async () => {
  const { appConfig } = server.context;
  server.context.appConfig = { ...appConfig, import_enabled: false };
  onTestFinished(() => void (server.context.appConfig = appConfig));
  const { token } = await createTestSession(server, { isSubscribed: true });
  const { body } = await requestImport(server, token, SAMPLE_LINKS.blog);
  expect(body.error.code).toBe('import_disabled');
});

test.each(['GET', 'PUT'])("%s does not reveal another user's job", async (method) => {
  const owner = await createTestSession(server, { isSubscribed: true });
  const { token } = await createTestSession(server, { isSubscribed: true });
  const { body: job } = await requestImport(server, owner.token, SAMPLE_LINKS.blog);
  const body = method === 'PUT' ? { url: SAMPLE_LINKS.video } : undefined;
  const response = await sendRequest(server, method, `/v1/import-jobs/${job.id}`, { token, body });
  expect(response.statusCode).toBe(404);
});

test('a repeated request creates one job', async () => {
  const { token, account } = await createTestSession(server, { isSubscribed: true });
  const id = randomUUID();
  await Promise.all([1, 2].map(() => requestImport(server, token, SAMPLE_LINKS.blog, id)));
  expect(await listJobs(account.user.id)).toEqual([{ id }]);
});

test('the 61st import in an hour is rejected', async () => {
  const { token } = await createTestSession(server, { isSubscribed: true });
  const statusCodes = [];
  for (let count = 0; count < 61; count += 1) {
    statusCodes.push(
      (await requestImport(server, token, SAMPLE_LINKS.pageWithoutRecipe)).statusCode,
    );
  }
  expect(statusCodes.slice(-2)).toEqual([200, 429]);
});

test.each(['ftp://example.com/soup', 'data:text/html,soup', 'pea soup'])(
  '%s is not accepted as a link',
  async (url) => {
    const { token } = await createTestSession(server, { isSubscribed: true });
    const { body } = await requestImport(server, token, url);
    expect(body.error.message).toBe('That doesn’t look like a web link.');
  },
);
