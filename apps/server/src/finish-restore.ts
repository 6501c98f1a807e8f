import { parseConfig } from './config/config.ts';
import { createDatabase } from './database/database.ts';
import { resetEpochs } from './database/reset-epochs.ts';

await using database = createDatabase(parseConfig(process.env).DATABASE_URL);
console.log(`Started a new epoch for ${await resetEpochs(database)} scopes.`);
