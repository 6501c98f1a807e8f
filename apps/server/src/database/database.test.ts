import { sql } from 'kysely';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../../../dev/server/databases.ts';
import { startDevServer } from '../../../../dev/server/start-dev-server.ts';
import { createDatabase } from './database.ts';

/** A startup message begins with its length and the protocol version. */
const STARTUP_HEADER_BYTES = 8;

async function createDatabaseUrl() {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  return databaseUrl;
}

/** Forwards connections to `databaseUrl` and records the names of their startup parameters. */
async function startRecordingProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const parameterNames = new Set<string>();
  const proxy = createServer((socket) => {
    socket.once('data', (message: Buffer) => {
      const fields = message.subarray(STARTUP_HEADER_BYTES).toString().split('\0');
      for (const name of fields.filter((field, index) => field && index % 2 === 0))
        parameterNames.add(name);
    });
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => socket.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return { url: proxyUrl.href, parameterNames };
}

test('the server sends only startup parameters that PgBouncer accepts by default', async () => {
  const proxy = await startRecordingProxy(await createDatabaseUrl());
  const server = await startDevServer({ databaseUrl: proxy.url });
  await server.stop();
  expect([...proxy.parameterNames].sort()).toEqual([
    'application_name',
    'client_encoding',
    'database',
    'user',
  ]);
});

test('a connection times out after 30 seconds in an idle transaction', async () => {
  await using database = createDatabase(await createDatabaseUrl());
  const { rows } = await sql`show idle_in_transaction_session_timeout`.execute(database);
  expect(rows).toEqual([{ idleInTransactionSessionTimeout: '30s' }]);
});
