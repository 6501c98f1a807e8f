import {
  convertImportedRecipe,
  convertSaveRecipe,
  type Format1ImportedRecipe,
  type Format1Recipe,
} from '@weeknight/core/format-1/convert-imported-recipe.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import type { ScopeCursor } from '@weeknight/core/sync/protocol.ts';
import type { RowChanges } from '@weeknight/core/sync/scope-rows.ts';
import type { ClientContext } from '../client-context.ts';
import type { DeviceStorage } from '../storage/device-storage.ts';
import { GroupQueue } from '../sync/group-queue.ts';
import { UNREADABLE_QUEUE_NOTICE } from '../sync/notices.ts';
import { ScopeReplica } from '../sync/scope-replica.ts';
import { buildFormat1Key } from './format-1-keys.ts';

const TABLE_NAMES = [
  'groceryEntries',
  'aisleCorrections',
  'listSettings',
  'planEntries',
  'collections',
  'importedRecipes',
];

type Format1Rows = Omit<RowChanges, 'importedRecipes'> & {
  importedRecipes?: Format1ImportedRecipe[];
};

interface Format1Queue {
  deviceId: string;
  mutations: {
    editedAt: number;
    mutation: Mutation | { type: 'saveRecipe'; recipe: Format1Recipe };
  }[];
}

interface ConvertedScope {
  rows: RowChanges;
  groups: { editedAt: number; mutations: Mutation[] }[];
}

function convertScope(rows: Format1Rows, mutations: Format1Queue['mutations']): ConvertedScope {
  const importedRecipes = rows.importedRecipes?.map(convertImportedRecipe);
  const recipeIds = new Set(importedRecipes?.map((row) => row.id));
  const groups = mutations.map(({ editedAt, mutation }) => ({
    editedAt,
    // An edit of a cached recipe must not create it again if it has been purged since.
    mutations: (mutation.type === 'saveRecipe' ? convertSaveRecipe(mutation) : [mutation]).filter(
      (converted) => converted.type !== 'createRecipe' || !recipeIds.has(converted.id),
    ),
  }));
  return { rows: { ...rows, importedRecipes }, groups };
}

/** Derives a UUID from the queue's, so that a repeated migration queues no group twice. */
function buildGroupId({ deviceId }: Format1Queue, index: number): string {
  return deviceId.slice(0, -8) + index.toString(16).padStart(8, '0');
}

/** Returns null unless every table is readable. */
function readRows(storage: DeviceStorage, scopeId: string): Format1Rows | null {
  const tables = TABLE_NAMES.map(
    (name) => [name, storage.read(buildFormat1Key(`scope.${scopeId}.${name}`))] as const,
  );
  return tables.every(([, rows]) => Array.isArray(rows)) ? Object.fromEntries(tables) : null;
}

/** Converts one scope's cached tables to rows, and each of its queued mutations to a group. */
export function migrateScope(
  context: Pick<ClientContext, 'storage' | 'emitNotice'>,
  scopeId: string,
): void {
  const { storage, emitNotice } = context;
  const queueKey = buildFormat1Key<Format1Queue>(`scope.${scopeId}.queue`);
  const queue = storage.read(queueKey);
  const cursor = storage.read(buildFormat1Key<ScopeCursor>(`scope.${scopeId}.cursor`));
  const cachedRows = readRows(storage, scopeId);
  const { rows, groups } = convertScope(cachedRows ?? {}, queue?.mutations ?? []);

  if (queue) {
    const account = storage.read(buildFormat1Key<{ household: { id: string } | null }>('account'));
    const isPersonalScope = scopeId === storage.read(buildFormat1Key('storageOwnerId'));
    const householdId = isPersonalScope ? (account?.household?.id ?? null) : scopeId;
    const scopeName = isPersonalScope && householdId ? 'personal' : 'shared';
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
    changes: rows,
    purgedIds: {},
  });
}
