import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../dev/server/databases.ts';
import { spawnProductionServer } from '../../dev/server/server-process.ts';
import { buildAddItem, listItemIds } from '../support/mutations.ts';
import { createHouseholdDevices } from '../support/test-device.ts';
import { sendRequest, startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const { database, databaseUrl } = server.context;

async function startInstance(url = databaseUrl, port = '0') {
  const instance = await spawnProductionServer(url, { PORT: port });
  onTestFinished(() => instance.stop('SIGKILL'));
  return instance;
}

async function countBlockedQueries() {
  const { rows } =
    await sql`select from pg_stat_activity where datname = current_database() and wait_event = 'relation'`.execute(
      database,
    );
  return rows.length;
}

/** Commits "milk" through a new instance, then blocks its write of "foil" just before the commit. */
async function startBlockedWrite() {
  const { owner, member } = await createHouseholdDevices(server);
  const instance = await startInstance();
  owner.apiUrl = instance.url;
  await owner.restart();
  await owner.commitMutations(buildAddItem('milk'));

  const transaction = await database.startTransaction().execute();
  await sql`lock table processed_groups in exclusive mode`.execute(transaction);
  owner.client.applyMutations([buildAddItem('foil')]);
  await expect.poll(countBlockedQueries).toBe(1);
  return { owner, member, instance, unblockWrite: () => transaction.rollback().execute() };
}

test('no acknowledged or queued edit is lost when the server is killed in mid-write', async () => {
  const { owner, member, instance, unblockWrite } = await startBlockedWrite();
  await instance.stop('SIGKILL');
  await unblockWrite();
  await startInstance(databaseUrl, new URL(instance.url).port);
  await owner.reconnect();
  await expect.poll(() => listItemIds(member)).toEqual(['foil', 'milk']);
});

test('SIGTERM lets a write in progress finish before the server exits', async () => {
  const { member, instance, unblockWrite } = await startBlockedWrite();
  const stopped = instance.stop('SIGTERM');
  await expect
    .poll(() =>
      fetch(`${instance.url}/health`).then(
        (response) => response.ok,
        () => false,
      ),
    )
    .toBe(false);
  await unblockWrite();
  await stopped;
  await member.client.synchronize();
  expect(instance.child.exitCode).toBe(0);
  expect(listItemIds(member)).toEqual(['foil', 'milk']);
});

test('two instances that start together on an empty database are both healthy', async () => {
  const emptyDatabase = await createTemporaryDatabase();
  onTestFinished(emptyDatabase.drop);
  const instances = await Promise.all([
    startInstance(emptyDatabase.databaseUrl),
    startInstance(emptyDatabase.databaseUrl),
  ]);
  const responses = await Promise.all(
    instances.map((instance) => sendRequest(instance, 'GET', '/health')),
  );
  expect(responses.map((response) => response.statusCode)).toEqual([200, 200]);
});

test('the production server has no dev routes', async () => {
  expect(
    (await sendRequest(await startInstance(), 'POST', '/dev/sessions', { body: {} })).statusCode,
  ).toBe(404);
});
