/** A dev server without recipes, whose compilation would take most of its start. */
import { DATABASE_URL } from '../../dev/server/databases.ts';
import { startDevServer } from '../../dev/server/start-dev-server.ts';

console.log((await startDevServer({ databaseUrl: DATABASE_URL })).url);
