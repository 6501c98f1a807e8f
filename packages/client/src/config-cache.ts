import {
  CONFIG_ENDPOINT,
  DEFAULT_APP_CONFIG,
  type AppConfig,
} from '@weeknight/core/api/app-config.ts';
import { RetryingTask } from './api/retrying-task.ts';
import type { ClientContext } from './context/client-context.ts';
import { defineStorageKey } from './storage/storage-key.ts';

const CONFIG_KEY = defineStorageKey<Partial<AppConfig>>('config');

/** Publishes the cached flags over the bundled defaults, and returns the task that refreshes them. */
export function loadAppConfig({ api, storage, store, reportError }: ClientContext): RetryingTask {
  function publishConfig(): void {
    const config = { ...DEFAULT_APP_CONFIG, ...storage.read(CONFIG_KEY) };
    if (JSON.stringify(config) !== JSON.stringify(store.getState().config))
      store.setState({ config });
  }

  publishConfig();
  return new RetryingTask(async (signal) => {
    storage.write(CONFIG_KEY, await api.requestJson(CONFIG_ENDPOINT, { signal }));
    publishConfig();
  }, reportError);
}
