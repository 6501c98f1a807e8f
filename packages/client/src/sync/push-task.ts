import { LIMITS } from '@weeknight/core/api/limits.ts';
import type { MutationGroup, ScopeUpdate } from '@weeknight/core/sync/protocol.ts';
import { SYNC_ENDPOINTS } from '@weeknight/core/sync/sync-endpoints.ts';
import { RetryingTask } from '../api/retrying-task.ts';
import type { ClientContext } from '../context/client-context.ts';
import type { GroupQueue } from './group-queue.ts';
import type { ServerClock } from './server-clock.ts';
import { SyncTransport } from './sync-transport.ts';

/** Small enough to upload within the default timeout on a weak connection. */
const BATCH_CHARACTERS = 100_000;

interface PushTaskOptions {
  deviceId: string;
  queue: GroupQueue;
  serverClock: ServerClock;
  /** Must remove the groups of `update.results` from `queue`. */
  onUpdate(update: ScopeUpdate): void;
}

/** Returns the longest prefix of `groups` that fits a batch. A larger group is sent alone. */
function selectBatch(groups: readonly MutationGroup[]): MutationGroup[] {
  const batch: MutationGroup[] = [];
  let characterCount = 0;
  for (const group of groups.slice(0, LIMITS.groupsPerBatch)) {
    characterCount += JSON.stringify(group).length;
    if (batch.length > 0 && characterCount > BATCH_CHARACTERS) break;
    batch.push(group);
  }
  return batch;
}

/** Creates the task that sends the whole queue, one batch at a time and independently of any pull. */
export function createPushTask(
  { api, reportError }: ClientContext,
  { deviceId, queue, serverClock, onUpdate }: PushTaskOptions,
): RetryingTask {
  const transport = new SyncTransport(serverClock);
  return new RetryingTask(async (signal) => {
    while (queue.groups.length > 0) {
      const body = { deviceId, groups: selectBatch(queue.groups) };
      const update = await transport.sendRequest(signal, (options) =>
        api.requestJson(SYNC_ENDPOINTS.pushGroups, { ...options, body }),
      );
      if (!update) return;
      onUpdate(update);
    }
  }, reportError);
}
