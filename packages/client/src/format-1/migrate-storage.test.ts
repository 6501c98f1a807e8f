import { readFile } from 'node:fs/promises';
import { expect, test, vi } from 'vitest';
import { FakeStorage } from '../../../../dev/fakes/client/fake-storage.ts';
import { buildCreateCollection } from '../../../../test/support/mutations.ts';
import { loadStorageSample } from '../../../../test/support/storage-sample.ts';
import { TestDevice } from '../../../../test/support/test-device.ts';
import { DeviceStorage } from '../storage/device-storage.ts';
import { GroupQueue } from '../sync/group-queue.ts';
import { DEVICE_ID_KEY } from '../sync/sync-client.ts';
import { migrateStorage } from './migrate-storage.ts';

const sample = await readFile(
  new URL('../../../../test/support/storage-v1.tsv', import.meta.url),
  'utf8',
);

const clock = { getTime: () => Date.parse('2027-01-09T12:00:00Z') };

/** Records its values before every change, which is what a crash at that moment leaves. */
class RecordingStorage extends FakeStorage {
  readonly crashStates: Map<string, string>[] = [];

  override set(key: string, value: string) {
    this.crashStates.push(new Map(this.values));
    super.set(key, value);
  }

  override remove(key: string) {
    this.crashStates.push(new Map(this.values));
    return super.remove(key);
  }
}

function createSampleDevice() {
  const device = new TestDevice('http://localhost', { clock });
  device.disconnect();
  loadStorageSample(device, sample);
  return device;
}

function migrateValues(values: Map<string, string>) {
  const disk = new RecordingStorage();
  values.forEach((value, key) => disk.values.set(key, value));
  const options = {
    reportError: vi.fn(),
    onFull: vi.fn(),
    emitNotice: vi.fn(),
    clock,
  };
  migrateStorage({ storage: new DeviceStorage(disk, options), ...options });
  disk.values.delete('v2.isFormat1Converted');
  return disk;
}

test('the sample migrates without an error', async () => {
  const device = createSampleDevice();
  await device.restart();
  expect(device.reportedErrors).toEqual([]);
});

test('no format 1 key remains', async () => {
  const device = createSampleDevice();
  await device.restart();
  expect(device.storage.getAllKeys().filter((key) => key.startsWith('v1.'))).toEqual([]);
});

test('the device keeps the id of its household queue', async () => {
  const device = createSampleDevice();
  await device.restart();
  expect(device.client.storage.read(DEVICE_ID_KEY)).toBe('15ec6c78-1726-46e1-81a1-ce32d8de456e');
});

test('a migration that crashes before any one write gives the same result on the next launch', () => {
  const { values, crashStates } = migrateValues(createSampleDevice().storage.values);
  expect(crashStates.length).toBeGreaterThan(50);
  for (const crashState of crashStates) expect(migrateValues(crashState).values).toEqual(values);
});

test('a full device opens with the same state as one with space', async () => {
  const [device, fullDevice] = [createSampleDevice(), createSampleDevice()];
  fullDevice.storage.isFull = true;
  fullDevice.secureStorage.isFull = true;
  await Promise.all([device.restart(), fullDevice.restart()]);
  expect(fullDevice.state).toEqual(device.state);
});

test('an edit made before a full device could finish the migration is queued after the earlier ones', async () => {
  const device = createSampleDevice();
  device.storage.isFull = true;
  await device.restart();
  const migratedCount = device.state.pendingGroupCount;
  device.storage.isFull = false;
  device.client.applyMutations([buildCreateCollection('New')]);
  await device.restart();
  const { groups } = new GroupQueue({ storage: device.client.storage, emitNotice: vi.fn() });
  expect(groups.slice(migratedCount)).toMatchObject([{ mutations: [{ name: 'New' }] }]);
});

test('an unreadable queue is reported to the user', async () => {
  const device = createSampleDevice();
  device.storage.set(
    device.storage.getAllKeys().find((key) => key.endsWith('.queue'))!,
    '{"truncated',
  );
  await device.restart();
  expect(device.notices).toEqual([expect.stringContaining('couldn’t be read')]);
});

test('an unreadable table costs no queued edit', async () => {
  const device = createSampleDevice();
  for (const key of device.storage.getAllKeys()) {
    if (key.endsWith('.collections')) device.storage.set(key, '[{"truncated');
  }
  await device.restart();
  expect([...device.state.sharedRows.collections.values()]).toMatchObject([{ name: 'Quick' }]);
});
