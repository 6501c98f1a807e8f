import { ApiError } from '@weeknight/core/api/api-error.ts';
import { expect, test, vi } from 'vitest';
import { stallRequest } from '../../../../test/support/stall-request.ts';
import { NetworkError } from './errors.ts';
import { RetryingTask } from './retrying-task.ts';

test.each([
  [new TypeError('A defect'), 1],
  [new ApiError(400, 'invalid_input', 'A malformed request'), 1],
  [new ApiError(503, 'scope_busy', 'A busy server'), 0],
  [new NetworkError('GET', '/v1/account', null), 0],
])('a run that fails with "%s" reports %i errors', async (error, expectedCount) => {
  const reportError = vi.fn();
  const task = new RetryingTask(() => Promise.reject(error), reportError);
  await expect(task.run()).rejects.toBe(error);
  task.stop();
  expect(reportError).toHaveBeenCalledTimes(expectedCount);
});

test('a run that is restarted resolves with its replacement', async () => {
  const operation = vi.fn<(signal: AbortSignal) => Promise<void>>();
  operation.mockImplementationOnce((signal) => stallRequest('', { signal }));
  const task = new RetryingTask(operation, vi.fn());
  const run = task.run();
  await vi.waitUntil(() => operation.mock.calls.length > 0);
  task.restart();
  await expect(run).resolves.toBeUndefined();
});
