import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../dev/server/databases.ts';
import { spawnProductionServer, type ServerProcess } from '../../dev/server/server-process.ts';
import { startDevServer } from '../../dev/server/start-dev-server.ts';
import { buildAddItem, listItemIds } from '../support/mutations.ts';
import { createHouseholdDevices } from '../support/test-device.ts';
import { sendRequest } from '../support/test-server.ts';

// Each start compiles every recipe, so the tests share two instances. The last two stop one each.
const { databaseUrl, drop } = await createTemporaryDatabase();
const instances = await Promise.all([
  spawnProductionServer(databaseUrl),
  spawnProductionServer(databaseUrl),
]);
const devServer = await startDevServer({ databaseUrl });
const { database } = devServer.context;

afterAll(async () => {
  await Promise.all([devServer.stop(), ...instances.map((instance) => instance.stop('SIGKILL'))]);
  await drop();
});

async function countBlockedQueries() {
  const { rows } =
    await sql`select from pg_stat_activity where datname = current_database() and wait_event = 'relation'`.execute(
      database,
    );
  return rows.length;
}

function isHealthy({ url }: ServerProcess) {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Commits "milk" through `instance`, then blocks its write of "foil" just before the commit. */
async function startBlockedWrite(instance: ServerProcess) {
  const { owner, member } = await createHouseholdDevices(devServer);
  owner.apiUrl = instance.url;
  await owner.restart();
  await owner.commitMutations(buildAddItem('milk'));

  const transaction = await database.startTransaction().execute();
  await sql`lock table processed_groups in exclusive mode`.execute(transaction);
  owner.client.applyMutations([buildAddItem('foil')]);
  await expect.poll(countBlockedQueries).toBe(1);
  return { owner, member, unblockWrite: () => transaction.rollback().execute() };
}

test('two instances that start together on an empty database are both healthy', async () => {
  expect(await Promise.all(instances.map(isHealthy))).toEqual([true, true]);
});

test('the production server has no dev routes', async () => {
  const response = await sendRequest(instances[0], 'POST', '/dev/sessions', { body: {} });

  expect(response.statusCode).toBe(404);
});

test('no acknowledged or queued edit is lost when the server is killed in mid-write', async () => {
  const [instance] = instances;
  const { owner, member, unblockWrite } = await startBlockedWrite(instance);

  await instance.stop('SIGKILL');
  await unblockWrite();
  const replacement = await spawnProductionServer(databaseUrl, {
    PORT: new URL(instance.url).port,
  });
  onTestFinished(() => replacement.stop('SIGKILL'));
  await owner.reconnect();

  await expect.poll(() => listItemIds(member)).toEqual(['foil', 'milk']);
});

test('SIGTERM lets a write in progress finish before the server exits', async () => {
  const [, instance] = instances;
  const { member, unblockWrite } = await startBlockedWrite(instance);

  const stopped = instance.stop('SIGTERM');
  await expect.poll(() => isHealthy(instance)).toBe(false);
  await unblockWrite();
  await stopped;
  await member.client.synchronize();

  expect(instance.child.exitCode).toBe(0);
  expect(listItemIds(member)).toEqual(['foil', 'milk']);
});
