import type { AppConfig } from '@weeknight/core/api/app-config.ts';
import type { Recipe } from '@weeknight/core/recipes/recipe.ts';
import type { Clock } from '@weeknight/core/time/clock.ts';
import type { Writable } from 'node:stream';
import type { Database } from './database/database.ts';
import type { Mailer } from './mail/mailer.ts';
import type { EventPublisher } from './realtime/event-publisher.ts';

/** What an entry point hands to `buildServer`. */
export interface ServerDependencies {
  /** Must be migrated. The caller closes it after the server. */
  database: Database;
  /** For the connections that cannot come from the pool, such as the one that runs `LISTEN`. */
  databaseUrl: string;
  clock: Clock;
  mailer: Mailer;
  /** The origin that links in email point to, without a trailing slash. */
  publicUrl: string;
  appConfig: AppConfig;
  recipes: Recipe[];
  logLevel: string;
  /** Defaults to standard output. */
  logStream?: Writable;
  /** Comma-separated addresses or CIDR ranges of the proxies whose `X-Forwarded-For` is trusted. */
  trustedProxies?: string;
}

/** What routes and services receive. */
export interface ServerContext extends ServerDependencies {
  events: EventPublisher;
}
