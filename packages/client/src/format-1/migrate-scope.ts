import {
  convertQueue,
  convertScopeRows,
  EMPTY_FORMAT_1_ROWS,
  type Format1QueuedMutation,
  type Format1Rows,
} from '@weeknight/core/format-1/convert-scope.ts';
import type { ScopeCursor } from '@weeknight/core/sync/protocol.ts';
import { getCalendarDate } from '@weeknight/core/time/calendar-date.ts';
import type { ClientContext } from '../context/client-context.ts';
import type { DeviceStorage } from '../storage/device-storage.ts';
import { GroupQueue } from '../sync/group-queue.ts';
import { UNREADABLE_QUEUE_NOTICE } from '../sync/notices.ts';
import { ScopeReplica } from '../sync/scope-replica.ts';
import { DEVICE_ID_KEY } from '../sync/sync-client.ts';
import { buildFormat1Key } from './format-1-keys.ts';

interface Format1Queue {
  deviceId: string;
  mutations: Format1QueuedMutation[];
}

/** Derives a UUID from the queue's, so that a repeated migration queues no group twice. */
function buildGroupId({ deviceId }: Format1Queue, index: number): string {
  return deviceId.slice(0, -8) + index.toString(16).padStart(8, '0');
}

/** Returns null unless every table is readable. */
function readRows(storage: DeviceStorage, scopeId: string): Format1Rows | null {
  const tables = Object.keys(EMPTY_FORMAT_1_ROWS).map(
    (name) => [name, storage.read(buildFormat1Key(`scope.${scopeId}.${name}`))] as const,
  );
  return tables.every(([, rows]) => Array.isArray(rows))
    ? { ...EMPTY_FORMAT_1_ROWS, ...Object.fromEntries(tables) }
    : null;
}

/** Converts one scope's cached tables to rows, and each of its queued mutations to a group. */
export function migrateScope(
  context: Pick<ClientContext, 'storage' | 'clock' | 'emitNotice'>,
  scopeId: string,
): void {
  const { storage, emitNotice } = context;
  const queueKey = buildFormat1Key<Format1Queue>(`scope.${scopeId}.queue`);
  const queue = storage.read(queueKey);
  const cursor = storage.read(buildFormat1Key<ScopeCursor>(`scope.${scopeId}.cursor`));
  const cachedRows = readRows(storage, scopeId);
  const conversion = { scopeId, today: getCalendarDate(context.clock.getTime()) };

  if (queue) {
    const account = storage.read(buildFormat1Key<{ household: { id: string } | null }>('account'));
    const isPersonalScope = scopeId === storage.read(buildFormat1Key('storageOwnerId'));
    const householdId = isPersonalScope ? (account?.household?.id ?? null) : scopeId;
    const scopeName = isPersonalScope && householdId ? 'personal' : 'shared';
    const groups = convertQueue(cachedRows ?? EMPTY_FORMAT_1_ROWS, queue.mutations, conversion);
    // A device's queued uncheck replaces its own check only under the same id.
    if (scopeName === 'shared' && !storage.has(DEVICE_ID_KEY))
      storage.write(DEVICE_ID_KEY, queue.deviceId);
    const groupQueue = new GroupQueue(context);
    for (const [index, group] of groups.entries())
      groupQueue.enqueueGroup({ ...group, id: buildGroupId(queue, index), scopeName, householdId });
  } else if (storage.has(queueKey)) {
    emitNotice(UNREADABLE_QUEUE_NOTICE);
  }

  const replica = new ScopeReplica(storage, scopeId);
  if (!cursor || !cachedRows || replica.isLoaded) return;
  replica.applyPage({
    cursor,
    scopeVersion: cursor.version,
    startsSnapshot: true,
    changes: convertScopeRows(cachedRows, conversion),
    purgedIds: {},
  });
}
