import { CONTENT_DIRECTORY } from '@weeknight/server/catalog/content-directory.ts';
import { loadContent } from '@weeknight/server/catalog/load-content.ts';
import { DATABASE_URL, ensureDatabaseExists } from './server/databases.ts';
import { startDevServer } from './server/start-dev-server.ts';

await ensureDatabaseExists().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

const { url } = await startDevServer({
  databaseUrl: DATABASE_URL,
  host: process.env.DEV_SERVER_HOST,
  port: Number(process.env.PORT ?? 3000),
  recipes: await loadContent(CONTENT_DIRECTORY),
  onMail: ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`),
});
console.log(`Server: ${url}`);
