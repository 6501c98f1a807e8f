import { HISTORY_RECIPES } from '@weeknight/core/grocery/test/list-history.ts';
import { LIST_PROPERTIES } from '@weeknight/core/grocery/test/list-properties.ts';
import { listActiveRows } from '@weeknight/core/rows/table.ts';
import { readScopeRows } from '@weeknight/server/sync/scope-repository.ts';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { startDevServer } from '../../dev/server/start-dev-server.ts';
import { readList } from '../support/device-list.ts';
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

const server = await startTestServer({ recipes: HISTORY_RECIPES });
const { database, databaseUrl } = server.context;
const secondServer = await startDevServer({ databaseUrl, recipes: HISTORY_RECIPES });
afterAll(() => secondServer.stop());

// Most mutations are idempotent, so only a log of row writes can show one that is applied twice.
await sql`
  create table row_writes (scope_id uuid, id text);
  create function log_row_write() returns trigger language plpgsql
    as 'begin insert into row_writes values (new.scope_id, new.id); return null; end';
  create trigger log_row_write after insert or update on scope_rows
    for each row execute function log_row_write();
`.execute(database);

async function listWrittenIds(scopeId: string, ids: string[]) {
  const { rows } = await sql<{
    id: string;
  }>`select id from row_writes where scope_id = ${scopeId} and id = any(${ids})`.execute(database);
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
  await synchronizeDevices(devices);
  return devices;
}

test(
  'three devices converge on a correct list through disconnects, lost acknowledgements, restarts, clock skew, joins and leaves',
  { timeout: HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS },
  async () => {
    const property = fc.asyncProperty(historyArbitrary, async (history) => {
      const devices = await createDevices();
      const { markerIds, activeRowIds } = await runHistory(devices, history);
      await synchronizeDevices(devices);
      for (const device of devices) device.client.stop();

      const householdId = devices[0]!.household.id;
      const serverRows = await readScopeRows(database, householdId);
      const activeRows = [
        ...listActiveRows(serverRows.planEntries),
        ...listActiveRows(serverRows.manualItems),
      ];
      for (const device of devices) expect(device.state.sharedRows).toEqual(serverRows);
      expect(await listWrittenIds(householdId, markerIds)).toEqual(markerIds.toSorted());
      expect(activeRows.map((row) => row.id).sort()).toEqual([...activeRowIds].sort());

      const time = Date.now();
      const lists = devices.map((device) => Object.assign(readList(device), { time }));
      for (const list of lists) expect(list.describeItems()).toEqual(lists[0]!.describeItems());
      for (const assertProperty of Object.values(LIST_PROPERTIES))
        assertProperty(lists[0]!, HISTORY_RECIPES[0]!);
    });
    await fc.assert(property, { seed: SEED, numRuns: HISTORY_COUNT, endOnFailure: true });
  },
);
