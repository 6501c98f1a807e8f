import fastifyCors from '@fastify/cors';
import { DEFAULT_APP_CONFIG } from '@weeknight/core/api/app-config.ts';
import { buildServer } from '@weeknight/server/build-server.ts';
import { createDatabase } from '@weeknight/server/database/database.ts';
import { migrateDatabase } from '@weeknight/server/database/migrate.ts';
import type {
  ServerContext,
  ServerDependencies,
} from '@weeknight/server/context/server-context.ts';
import { DEFAULT_APP_IDENTIFIER } from '@weeknight/server/context/site-config.ts';
import type { AddressInfo } from 'node:net';
import { FakeClock } from '../fakes/client/fake-clock.ts';
import { FakeIdentityVerifier } from '../fakes/server/fake-identity-verifier.ts';
import { FakeMailer, type SignInMail } from '../fakes/server/fake-mailer.ts';
import { FakePageFetcher } from '../fakes/server/fake-page-fetcher.ts';
import { FakePurchaseVerifier } from '../fakes/server/fake-purchase-verifier.ts';
import { registerDevRoutes } from './dev-routes.ts';
import { SAMPLE_PAGES } from './sample-pages.ts';

/** The preview is served from another port of this machine. */
const CORS_OPTIONS = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
  methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  exposedHeaders: ['etag'],
  maxAge: 3600,
};

export interface DevServerOptions extends Partial<ServerDependencies> {
  databaseUrl: string;
  host?: string;
  /** Defaults to a free port. */
  port?: number;
  onMail?(mail: SignInMail): void;
}

export interface DevServer {
  url: string;
  context: ServerContext;
  mailer: FakeMailer;
  clock: FakeClock;
  stop(): Promise<void>;
}

/** Starts the real server with fakes for every dependency that `options` omits, and the dev routes. */
export async function startDevServer({
  host = '127.0.0.1',
  port = 0,
  onMail,
  ...dependencies
}: DevServerOptions): Promise<DevServer> {
  const database = createDatabase(dependencies.databaseUrl);
  await migrateDatabase(database);
  const mailer = new FakeMailer(onMail);
  const clock = new FakeClock();
  const { server, context } = await buildServer({
    database,
    clock,
    mailer,
    pageFetcher: new FakePageFetcher(SAMPLE_PAGES),
    purchaseVerifiers: {
      appStore: new FakePurchaseVerifier(clock),
      googlePlay: new FakePurchaseVerifier(clock),
    },
    identityVerifiers: { apple: new FakeIdentityVerifier(), google: new FakeIdentityVerifier() },
    site: {
      appIdentifier: DEFAULT_APP_IDENTIFIER,
      developerName: 'Example Ltd',
      supportEmail: 'support@example.com',
    },
    publicUrl: `http://localhost:${port}`,
    appConfig: DEFAULT_APP_CONFIG,
    recipes: [],
    logLevel: 'error',
    ...dependencies,
  });
  await server.register(fastifyCors, CORS_OPTIONS);
  // The session check and the rate limits reject a request before the plugin's hook runs.
  server.addHook('onError', async ({ headers: { origin } }, reply) => {
    if (origin && CORS_OPTIONS.origin.test(origin))
      reply.header('access-control-allow-origin', origin);
  });
  registerDevRoutes(server, context, mailer);
  await server.listen({ host, port });

  return {
    url: `http://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    context,
    mailer,
    clock,
    async stop(): Promise<void> {
      await server.close();
      await database.destroy();
    },
  };
}
