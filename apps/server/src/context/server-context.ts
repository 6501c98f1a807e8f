import type { IdentityProvider } from '@weeknight/core/api/platform-sign-in.ts';
import type { AppConfig } from '@weeknight/core/api/app-config.ts';
import type { StoreName } from '@weeknight/core/billing/subscription.ts';
import type { Recipe } from '@weeknight/core/recipes/recipe.ts';
import type { Clock } from '@weeknight/core/time/clock.ts';
import type { Writable } from 'node:stream';
import type { PgBoss } from 'pg-boss';
import type { PurchaseVerifier } from './purchase-verifier.ts';
import type { Database } from '../database/database.ts';
import type { IdentityVerifier } from './identity-verifier.ts';
import type { PageFetcher } from './page-fetcher.ts';
import type { ParserPool } from '../parsing/parser-pool.ts';
import type { Mailer } from '../mail/mailer.ts';
import type { SiteConfig } from './site-config.ts';
import type { EventPublisher } from './event-publisher.ts';

/** What an entry point hands to `buildServer`. */
export interface ServerDependencies {
  /** Must be migrated. The caller closes it after the server. */
  database: Database;
  /** For the connections that cannot come from the pool, such as the one that runs `LISTEN`. */
  databaseUrl: string;
  clock: Clock;
  mailer: Mailer;
  /** A store or provider without a verifier is reported as unavailable. */
  purchaseVerifiers: Partial<Record<StoreName, PurchaseVerifier>>;
  identityVerifiers: Partial<Record<IdentityProvider, IdentityVerifier>>;
  /** The stores' reviewers sign in with this address and fixed code, and get paid access. */
  reviewAccount?: { email: string; code: string };
  site: SiteConfig;
  pageFetcher: PageFetcher;
  /** Defaults to 20 seconds. */
  importTimeoutMs?: number;
  youtubeApiKey?: string;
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
  jobQueue: PgBoss;
  parserPool: ParserPool;
}
