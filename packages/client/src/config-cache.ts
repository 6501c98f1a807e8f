import { DEFAULT_APP_CONFIG, type AppConfig } from '@weeknight/core/api/app-config.ts';
import { RetryingTask } from './api/retrying-task.ts';
import type { ClientContext } from './client-context.ts';
import { StoredValue } from './storage/stored-value.ts';

/** Publishes the cached flags over the bundled defaults, and returns the task that refreshes them. */
export function loadAppConfig({ api, storage, store }: ClientContext): RetryingTask {
  const storedConfig = new StoredValue<Partial<AppConfig>>(storage, 'config');

  function publishConfig(): void {
    const config = { ...DEFAULT_APP_CONFIG, ...storedConfig.read() };
    if (JSON.stringify(config) !== JSON.stringify(store.getState().config))
      store.setState({ config });
  }

  publishConfig();
  return new RetryingTask(async () => {
    storedConfig.write(await api.requestJson('GET', '/v1/config'));
    publishConfig();
  });
}
