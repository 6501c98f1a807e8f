import { DEFAULT_APP_CONFIG } from '@weeknight/core/api/app-config.ts';
import { systemClock } from '@weeknight/core/time/clock.ts';
import { createPurchaseVerifiers } from './billing/create-purchase-verifiers.ts';
import { buildServer } from './build-server.ts';
import { CONTENT_DIRECTORY } from './catalog/content-directory.ts';
import { loadContent } from './catalog/load-content.ts';
import { buildReviewAccount, buildSiteConfig, parseConfig } from './config/config.ts';
import { createDatabase } from './database/database.ts';
import { migrateDatabase } from './database/migrate.ts';
import { buildGestureFlags } from './config/gesture-config.ts';
import { createIdentityVerifiers } from './identity/create-identity-verifiers.ts';
import { HttpPageFetcher } from './import/http-page-fetcher.ts';
import { createSmtpMailer } from './mail/smtp-mailer.ts';

const config = parseConfig(process.env);
const database = createDatabase(config.DATABASE_URL);
await migrateDatabase(database);

const { server } = await buildServer({
  database,
  databaseUrl: config.DATABASE_URL,
  clock: systemClock,
  mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  pageFetcher: new HttpPageFetcher(),
  youtubeApiKey: config.YOUTUBE_API_KEY,
  purchaseVerifiers: createPurchaseVerifiers(config, config.PUBLIC_URL),
  identityVerifiers: createIdentityVerifiers(config),
  reviewAccount: buildReviewAccount(config),
  site: buildSiteConfig(config),
  publicUrl: config.PUBLIC_URL,
  appConfig: {
    ...DEFAULT_APP_CONFIG,
    ...buildGestureFlags(config),
    import_enabled: config.IMPORT_ENABLED,
    minimum_app_version: config.MINIMUM_APP_VERSION,
  },
  recipes: await loadContent(CONTENT_DIRECTORY),
  logLevel: config.LOG_LEVEL,
  trustedProxies: config.TRUSTED_PROXIES,
});

/** Stops accepting connections and finishes the requests in progress. */
async function shutDown(): Promise<void> {
  await server.close();
  await database.destroy();
}

process.once('SIGTERM', shutDown);
process.once('SIGINT', shutDown);
await server.listen({ host: config.HOST, port: config.PORT });
