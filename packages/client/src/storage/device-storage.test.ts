import { expect, test, vi } from 'vitest';
import { FakeStorage } from '../../../../dev/fakes/client/fake-storage.ts';
import { DeviceStorage } from './device-storage.ts';
import { defineStorageKey } from './storage-key.ts';

const KEY = defineStorageKey<string>('draft.soup');
const OTHER_KEY = defineStorageKey<string>('draft.stew');

/** Stores "old" under `KEY` before the device fills up. */
function createFullStorage() {
  const disk = new FakeStorage();
  const options = { reportError: vi.fn(), onFull: vi.fn() };
  const storage = new DeviceStorage(disk, options);
  storage.write(KEY, 'old');
  disk.isFull = true;
  return { disk, storage, ...options };
}

test('a value that could not be persisted is still read', () => {
  const { storage } = createFullStorage();
  storage.write(KEY, 'new');
  expect(storage.read(KEY)).toBe('new');
});

test('a value whose removal could not be persisted is absent', () => {
  const { storage } = createFullStorage();
  storage.remove(KEY);
  expect(storage.read(KEY)).toBeNull();
});

test('the listed keys reflect the changes that could not be persisted', () => {
  const { storage } = createFullStorage();
  storage.remove(KEY);
  storage.write(OTHER_KEY, 'new');
  expect(storage.listKeys(defineStorageKey('draft.'))).toEqual([OTHER_KEY]);
});

test('consecutive failures call onFull once', () => {
  const { storage, onFull } = createFullStorage();
  storage.write(KEY, 'new');
  storage.write(OTHER_KEY, 'new');
  expect(onFull).toHaveBeenCalledOnce();
});

test('a flush persists the changes once there is space', () => {
  const { disk, storage } = createFullStorage();
  storage.remove(KEY);
  storage.write(OTHER_KEY, 'new');
  disk.isFull = false;
  storage.flush();
  expect([...disk.values]).toEqual([[OTHER_KEY, '"new"']]);
});

test('an unreadable value is reported by its key', () => {
  const { disk, storage, reportError } = createFullStorage();
  disk.values.set(KEY, '{"truncated');
  storage.read(KEY);
  expect(reportError.mock.calls).toMatchObject([[{ message: expect.stringContaining(KEY) }]]);
});
