import { createRow } from '@weeknight/core/rows/synced-row.ts';
import type { PullPage } from '@weeknight/core/sync/protocol.ts';
import { expect, test, vi } from 'vitest';
import { FakeStorage } from '../../../../dev/fakes/client/fake-storage.ts';
import { DeviceStorage } from '../storage/device-storage.ts';
import { ScopeReplica } from './scope-replica.ts';

const epoch = 'epoch';

function openReplica(disk: FakeStorage) {
  return new ScopeReplica(new DeviceStorage(disk, { reportError: vi.fn(), onFull: vi.fn() }), 'id');
}

/** Builds the update of one version, which holds collections with `namesById`. */
function buildUpdate(version: number, namesById: Record<string, string>) {
  const context = { userId: 'user', deviceId: 'device', editedAt: 0 };
  const collections = Object.entries(namesById).map(([id, name]) =>
    createRow({ id, name, recipeIds: [] }, context),
  );
  return { cursor: { epoch, version }, changes: { collections } };
}

/** Builds a pull's last page, read at `scopeVersion`. */
function buildPage(scopeVersion: number, namesById: Record<string, string>): PullPage {
  return {
    ...buildUpdate(scopeVersion, namesById),
    scopeVersion,
    startsSnapshot: false,
    purgedIds: {},
  };
}

function buildFirstSnapshotPage(scopeVersion: number, namesById: Record<string, string>): PullPage {
  const cursor = {
    epoch,
    version: scopeVersion,
    lastRow: { version: 1, id: 'b', tableName: 'collections' },
  };
  return { ...buildPage(scopeVersion, namesById), cursor, startsSnapshot: true };
}

/** Creates a replica at version 1 with the collection `a` named "Soups". */
function createLoadedReplica(disk = new FakeStorage()) {
  const replica = openReplica(disk);
  replica.applyPage({ ...buildPage(1, { a: 'Soups' }), startsSnapshot: true });
  return replica;
}

function getNamesById({ rows }: ScopeReplica) {
  return Object.fromEntries([...rows.collections].map(([id, { name }]) => [id, name]));
}

test('an update after a missing version shows without advancing the cursor', () => {
  const replica = createLoadedReplica();
  replica.applyUpdate(buildUpdate(3, { a: 'Stews' }));
  expect([getNamesById(replica), replica.pullCursor?.version]).toEqual([{ a: 'Stews' }, 1]);
});

test('two updates in reverse order end at the later one', () => {
  const replica = createLoadedReplica();
  replica.applyUpdate(buildUpdate(3, { a: 'Later' }));
  replica.applyUpdate(buildUpdate(2, { a: 'Earlier' }));
  expect([getNamesById(replica), replica.pullCursor?.version]).toEqual([{ a: 'Later' }, 3]);
});

test('an update that a pull has overtaken changes nothing', () => {
  const replica = createLoadedReplica();
  replica.applyPage(buildPage(3, { a: 'Later' }));
  replica.applyUpdate(buildUpdate(2, { a: 'Earlier' }));
  expect(getNamesById(replica)).toEqual({ a: 'Later' });
});

test('an update that an unfinished pull has overtaken changes nothing', () => {
  const replica = createLoadedReplica();
  const cursor = { epoch, version: 1, lastRow: { version: 3, id: 'a', tableName: 'collections' } };
  replica.applyPage({ ...buildPage(9, { a: 'Later' }), cursor });
  replica.applyUpdate(buildUpdate(2, { a: 'Earlier' }));
  expect(getNamesById(replica)).toEqual({ a: 'Later' });
});

test.each([[[3]], [[2, 3]]])('a page from version 2 does not undo the updates %j', (versions) => {
  const replica = createLoadedReplica();
  for (const version of versions)
    replica.applyUpdate(buildUpdate(version, { a: `Name ${version}` }));
  replica.applyPage(buildPage(2, { a: 'Name 2' }));
  expect(getNamesById(replica)).toEqual({ a: 'Name 3' });
});

test('an unfinished snapshot leaves the earlier rows visible', () => {
  const replica = createLoadedReplica();
  replica.applyPage(buildFirstSnapshotPage(9, { b: 'Tacos' }));
  expect(getNamesById(replica)).toEqual({ a: 'Soups' });
});

test('a snapshot that finishes after a restart replaces the earlier rows', () => {
  const disk = new FakeStorage();
  createLoadedReplica(disk).applyPage(buildFirstSnapshotPage(9, { b: 'Tacos' }));
  openReplica(disk).applyPage(buildPage(9, { c: 'Curries' }));
  expect(getNamesById(openReplica(disk))).toEqual({ b: 'Tacos', c: 'Curries' });
});

test('a finished snapshot removes the earlier rows from storage', () => {
  const disk = new FakeStorage();
  createLoadedReplica(disk).applyPage({ ...buildPage(9, { b: 'Tacos' }), startsSnapshot: true });
  expect([...disk.values.values()].join()).not.toContain('Soups');
});

test('a snapshot keeps an update that overtook its last page', () => {
  const replica = createLoadedReplica();
  replica.applyPage(buildFirstSnapshotPage(9, { b: 'Tacos' }));
  replica.applyUpdate(buildUpdate(10, { b: 'Burritos' }));
  replica.applyPage(buildPage(9, {}));
  expect(getNamesById(replica)).toEqual({ b: 'Burritos' });
});

test('a snapshot that starts over drops its earlier pages', () => {
  const replica = createLoadedReplica();
  replica.applyPage(buildFirstSnapshotPage(9, { b: 'Tacos' }));
  replica.applyPage({ ...buildPage(20, { c: 'Curries' }), startsSnapshot: true });
  expect(getNamesById(replica)).toEqual({ c: 'Curries' });
});

test('a cursor is not persisted while one of its rows does not fit', () => {
  const disk = new FakeStorage();
  const replica = createLoadedReplica(disk);
  vi.spyOn(disk, 'set').mockImplementation((key, value) => {
    if (value.includes('Tacos')) throw new Error('No space');
    disk.values.set(key, value);
  });
  replica.applyUpdate(buildUpdate(2, { b: 'Tacos' }));
  expect(openReplica(disk).pullCursor?.version).toBe(1);
});

test('an unreadable row makes the next pull a snapshot', () => {
  const disk = new FakeStorage();
  createLoadedReplica(disk);
  disk.set(
    disk.getAllKeys().find((key) => key.endsWith('.collections.a'))!,
    '{"truncated',
  );
  expect(openReplica(disk).pullCursor).toBeNull();
});
