import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { startDevServer } from '../../dev/server/start-dev-server.ts';
import { buildAddItem, listItemIds } from '../support/mutations.ts';
import { createMemberDevice, createOwnerDevice } from '../support/test-device.ts';
import { startTestServer } from '../support/test-server.ts';
import { openTestSocket } from '../support/test-socket.ts';

const firstServer = await startTestServer({ logLevel: 'silent' });
const secondServer = await startDevServer({
  databaseUrl: firstServer.context.databaseUrl,
  logLevel: 'silent',
});
afterAll(() => secondServer.stop());

async function createDevicesOnBothInstances() {
  const owner = await createOwnerDevice(firstServer);
  return { owner, member: await createMemberDevice(secondServer, owner) };
}

async function terminateConnections(queryPattern: string) {
  const { rows } = await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid() and query like ${queryPattern}
  `.execute(firstServer.context.database);
  return rows.length;
}

test('an edit on one instance reaches a device on another', async () => {
  const { owner, member } = await createDevicesOnBothInstances();
  for (const id of ['eggs', 'milk']) {
    owner.client.applyMutations([buildAddItem(id)]);
    await expect.poll(() => listItemIds(member)).toContain(id);
  }
});

test('a removed member’s socket on another instance closes', async () => {
  const { owner, member } = await createDevicesOnBothInstances();
  const { socket } = await openTestSocket(secondServer, member.token);
  await owner.client.households.removeMember(member.userId);
  await expect.poll(() => socket.readyState).toBe(WebSocket.CLOSED);
});

test('an edit made while the LISTEN connections are down reaches the other instance', async () => {
  const { owner, member } = await createDevicesOnBothInstances();
  expect(await terminateConnections('listen instance_events')).toBe(2);
  owner.client.applyMutations([buildAddItem('eggs')]);
  await expect.poll(() => listItemIds(member)).toEqual(['eggs']);
});

test('no edit is lost when all database connections drop during writes', async () => {
  const { owner, member } = await createDevicesOnBothInstances();
  for (const id of ['eggs', 'kale', 'milk']) {
    owner.client.applyMutations([buildAddItem(id)]);
    await expect.poll(() => terminateConnections('%')).toBeGreaterThan(0);
  }
  await expect
    .poll(() => listItemIds(member), { timeout: 45_000 })
    .toEqual(['eggs', 'kale', 'milk']);
});
