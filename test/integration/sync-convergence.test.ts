import { listActiveRows } from '@weeknight/core/rows/table.ts';
import { readScopeRows } from '@weeknight/server/sync/scope-repository.ts';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { startDevServer } from '../../dev/server/start-dev-server.ts';
import { buildCreateCollection, listItemIds } from '../support/mutations.ts';
import {
  createHouseholdDevices,
  createMemberDevice,
  type TestDevice,
} from '../support/test-device.ts';
import { startTestServer } from '../support/test-server.ts';
import { historyArbitrary, runHistory } from './sync-history.ts';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 40);
const TIMEOUT_PER_HISTORY_MS = 10_000;
const SEED = Number(process.env.SYNC_HISTORY_SEED ?? 1);

const server = await startTestServer();
const { database, databaseUrl } = server.context;
const secondServer = await startDevServer({ databaseUrl });
afterAll(() => secondServer.stop());

// Most mutations are idempotent, so only a log of row writes can show one that is applied twice.
await sql`
  create table row_writes (id text);
  create function log_row_write() returns trigger language plpgsql
    as 'begin insert into row_writes values (new.id); return null; end';
  create trigger log_row_write after insert or update on scope_rows
    for each row execute function log_row_write();
`.execute(database);

async function listWrittenIds(ids: string[]) {
  const { rows } = await sql<{
    id: string;
  }>`select id from row_writes where id = any(${ids})`.execute(database);
  return rows.map((row) => row.id).sort();
}

/** The first round sends every queue, and the second pulls what the first one wrote. */
async function synchronizeDevices(devices: TestDevice[]) {
  for (const device of devices) device.network.setMode('online');
  await Promise.all(devices.map((device) => device.client.synchronize()));
  await Promise.all(devices.map((device) => device.client.synchronize()));
}

async function createDevices() {
  await sql`delete from attempt_counters; delete from row_writes`.execute(database);
  const { owner, member } = await createHouseholdDevices(server);
  const devices = [owner, member, await createMemberDevice(secondServer, owner)];
  for (const device of devices)
    device.client.applyMutations([buildCreateCollection(device.userId)]);
  await synchronizeDevices(devices);
  return devices;
}

test(
  'three devices converge through disconnects, lost acknowledgements, restarts and clock skew',
  { timeout: HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS },
  async () => {
    const property = fc.asyncProperty(historyArbitrary, async (history) => {
      const devices = await createDevices();
      const { markerIds, listedItemIds, collectionNames } = await runHistory(devices, history);
      await synchronizeDevices(devices);
      for (const device of devices) device.client.stop();

      const serverRows = await readScopeRows(database, devices[0]!.household.id);
      const plannedDates = listActiveRows(serverRows.planEntries).map((entry) => entry.date);
      const storedNames = listActiveRows(serverRows.collections).map(({ id, name }) => [id, name]);
      for (const device of devices) expect(device.state.sharedRows).toEqual(serverRows);
      expect(await listWrittenIds(markerIds)).toEqual(markerIds.toSorted());
      expect(listItemIds(devices[0]!)).toEqual([...listedItemIds, ...markerIds].sort());
      expect(Object.fromEntries(storedNames)).toMatchObject(collectionNames);
      expect(plannedDates).toEqual([...new Set(plannedDates)]);
    });
    await fc.assert(property, { seed: SEED, numRuns: HISTORY_COUNT, endOnFailure: true });
  },
);
