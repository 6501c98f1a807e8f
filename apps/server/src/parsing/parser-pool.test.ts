import { setImmediate } from 'node:timers/promises';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { ParserPool } from './parser-pool.ts';

const PAGE_URL = 'https://example.com/';

const parserPool = new ParserPool();
afterAll(() => parserPool.close());

function readPage(html: string, signal = new AbortController().signal) {
  const resource = { url: PAGE_URL, contentType: '', body: Buffer.from(html) };
  return parserPool.runTask('readResource', { postUrl: PAGE_URL, resource }, signal);
}

test('lets the event loop run while it parses a huge page', async () => {
  const onTick = vi.fn();
  const interval = setInterval(onTick, 0);
  onTestFinished(() => clearInterval(interval));
  await readPage('<p>Nothing to cook here.</p>'.repeat(150_000));
  expect(onTick).toHaveBeenCalled();
});

test('runs a task that is queued behind an aborted one', async () => {
  const controller = new AbortController();
  readPage('<p>Nothing to cook here.</p>', controller.signal).catch(() => {});
  const queuedTask = readPage('<meta property="og:title" content="Pea soup">');
  // Lets the first task reach the thread, so that the abort stops it.
  await setImmediate();
  controller.abort();
  await expect(queuedTask).resolves.toMatchObject({ recipe: null });
});
