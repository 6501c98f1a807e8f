import { resetEpochs } from '@weeknight/server/database/reset-epochs.ts';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { buildAddItem, listItemIds } from '../support/mutations.ts';
import { createSignedInDevice } from '../support/test-device.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const { database } = server.context;

test('after a restore a device has the backup’s rows and its own queued edits', async () => {
  const device = await createSignedInDevice(server);
  await device.commitMutations(buildAddItem('milk'));
  const backup = await database.selectFrom('scopes').select('version').executeTakeFirstOrThrow();
  await device.commitMutations(buildAddItem('eggs'));
  device.disconnect();
  device.client.applyMutations([buildAddItem('foil')]);

  await sql`delete from scope_rows where version > ${backup.version}`.execute(database);
  await sql`update scopes set version = ${backup.version}`.execute(database);
  await resetEpochs(database);

  await device.reconnect();
  expect(listItemIds(device)).toEqual(['foil', 'milk']);
});
