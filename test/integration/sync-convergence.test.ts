import { HISTORY_RECIPES } from '@weeknight/core/grocery/test/list-history.ts';
import { LIST_PROPERTIES } from '@weeknight/core/grocery/test/list-properties.ts';
import { listActiveRows } from '@weeknight/core/rows/table.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { readScopeRows } from '@weeknight/server/sync/scope-repository.ts';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { startDevServer } from '../../dev/server/start-dev-server.ts';
import { readList } from '../support/device-list.ts';
import {
  createHouseholdDevices,
  createMemberDevice,
  createSecondDevice,
  type TestDevice,
} from '../support/test-device.ts';
import { startTestServer } from '../support/test-server.ts';
import { historyArbitrary, runHistory, type MarkedGroup } from './sync-history.ts';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 40);
const TIMEOUT_PER_HISTORY_MS = 10_000;
const SEED = Number(process.env.SYNC_HISTORY_SEED ?? 1);
/** A history often waits for the database, so this many seeds run at once. */
const CONCURRENCY = 4;

const server = await startTestServer({ recipes: HISTORY_RECIPES });
const { database, databaseUrl } = server.context;
const secondServer = await startDevServer({ databaseUrl, recipes: HISTORY_RECIPES });
afterAll(() => secondServer.stop());

// Most mutations are idempotent, so only a log of row writes can show one that is applied twice.
await sql`
  create table row_writes (write_index serial, scope_id uuid, id text, is_batch boolean);
  create function log_row_write() returns trigger language plpgsql as $$ begin
    insert into row_writes (scope_id, id, is_batch)
    values (new.scope_id, new.id, current_query() like '%processed_groups%');
    return null;
  end $$;
  create trigger log_row_write after insert or update on scope_rows
    for each row execute function log_row_write();
`.execute(database);

interface RowWrite {
  id: string;
  isInHousehold: boolean;
  /** False for a row that a change of members moved or copied. */
  isBatch: boolean;
}

/** Lists the writes to the scopes of `devices`, oldest first. */
async function listRowWrites(devices: TestDevice[]) {
  const householdId = devices[0]!.household.id;
  const { rows } = await sql<RowWrite>`
    select id, scope_id = ${householdId} as is_in_household, is_batch from row_writes
    where scope_id = any(${[householdId, ...devices.map((device) => device.userId)]})
    order by write_index
  `.execute(database);
  return rows;
}

function listAddedIds(mutation: Mutation) {
  if (mutation.type === 'addPlanEntry') return [mutation.entry.id];
  return mutation.type === 'addManualItems' ? mutation.items.map(({ id }) => id) : [];
}

function listDeletedIds(mutation: Mutation) {
  const isUpdate = mutation.type === 'updatePlanEntries' || mutation.type === 'updateManualItems';
  return isUpdate && mutation.changes.deleted ? mutation.ids : [];
}

/** Lists the plan entries and manual items that were added, and not deleted by a user with access to them. */
function listExpectedIds(groups: MarkedGroup[], writes: RowWrite[]) {
  const deletedIds = groups.flatMap(({ markerId, mutations }) => {
    const markerIndex = writes.findIndex(({ id }) => id === markerId);
    const inaccessibleWrites = writes[markerIndex]!.isInHousehold
      ? []
      : writes.slice(0, markerIndex).filter((write) => write.isInHousehold);
    return mutations
      .flatMap(listDeletedIds)
      .filter((id) => !inaccessibleWrites.some((write) => write.id === id));
  });
  return groups
    .flatMap(({ mutations }) => mutations.flatMap(listAddedIds))
    .filter((id) => !deletedIds.includes(id));
}

/** Every queue is empty by now, so one round brings all devices up to date. */
async function synchronizeDevices(devices: TestDevice[]) {
  await Promise.all(devices.map((device) => device.client.synchronize()));
}

/** The catalog never changes here, and revalidating it would take a fifth of all queries. */
function skipCatalogRevalidation(device: TestDevice) {
  device.fetch.mockImplementation(async (url, init) =>
    url.endsWith('/recipes/index')
      ? new Response(null, { status: 304 })
      : device.network.fetch(url, init),
  );
}

/** The last device belongs to the user of the second. */
async function createDevices() {
  await sql`delete from attempt_counters`.execute(database);
  const { owner, member } = await createHouseholdDevices(server);
  const devices = [
    owner,
    member,
    await createMemberDevice(secondServer, owner),
    await createSecondDevice(secondServer, member),
  ];
  devices.forEach(skipCatalogRevalidation);
  return devices;
}

test(
  'four devices converge on a correct list through network failures, restarts, restores, expired sessions, clock skew and changes of members',
  { timeout: HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS },
  async () => {
    const property = fc.asyncProperty(historyArbitrary, async (history) => {
      const devices = await createDevices();
      const groups = await runHistory(devices, history);
      await synchronizeDevices(devices);
      for (const device of devices) device.client.stop();

      const serverRows = await readScopeRows(database, devices[0]!.household.id);
      for (const device of devices) expect(device.state.sharedRows).toEqual(serverRows);

      const writes = await listRowWrites(devices);
      const markerIds = groups.map(({ markerId }) => markerId).sort();
      const markerWrites = writes.filter(({ id, isBatch }) => isBatch && markerIds.includes(id));
      expect(markerWrites.map(({ id }) => id).sort()).toEqual(markerIds);
      expect([...serverRows.recipeFeedback.keys()].sort()).toEqual(markerIds);

      const activeRows = [
        ...listActiveRows(serverRows.planEntries),
        ...listActiveRows(serverRows.manualItems),
      ];
      expect(activeRows.map(({ id }) => id).sort()).toEqual(listExpectedIds(groups, writes).sort());

      const time = Date.now();
      const lists = devices.map((device) => Object.assign(readList(device), { time }));
      for (const list of lists) expect(list.describeItems()).toEqual(lists[0]!.describeItems());
      for (const assertProperty of Object.values(LIST_PROPERTIES))
        assertProperty(lists[0]!, HISTORY_RECIPES[0]!);
    });

    const numRuns = Math.ceil(HISTORY_COUNT / CONCURRENCY);
    await Promise.all(
      Array.from({ length: CONCURRENCY }, (_, index) =>
        fc.assert(property, { seed: SEED + index, numRuns, endOnFailure: true }),
      ),
    );
  },
);
