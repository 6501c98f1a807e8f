import fastifyCompress from '@fastify/compress';
import fastifyRateLimit from '@fastify/rate-limit';
import { LIMITS } from '@weeknight/core/api/limits.ts';
import { MINUTE_MS } from '@weeknight/core/time/durations.ts';
import fastify, { type FastifyInstance } from 'fastify';
import { registerAccountRoutes } from './account/account-routes.ts';
import { registerArchiveRoutes } from './archives/archive-routes.ts';
import { startArchiveWorker } from './archives/archive-worker.ts';
import { requireSession } from './auth/sessions.ts';
import { registerSignInRoutes } from './auth/sign-in-routes.ts';
import {
  registerPurchaseRoutes,
  registerStoreNotificationRoutes,
} from './billing/billing-routes.ts';
import { scheduleSubscriptionRefresh } from './billing/refresh-subscriptions.ts';
import { registerCatalogRoutes, registerImageRoutes } from './catalog/catalog-routes.ts';
import { scheduleCleanup } from './cleanup/schedule-cleanup.ts';
import type { ServerContext, ServerDependencies } from './context/server-context.ts';
import { registerHouseholdRoutes } from './households/household-routes.ts';
import { drainConnectionsOnClose } from './http/drain-connections.ts';
import { registerErrorHandler } from './http/error-handler.ts';
import { buildLoggerOptions } from './http/logger-options.ts';
import { acceptUploads } from './http/register-endpoint.ts';
import { registerStatusRoutes } from './http/status-routes.ts';
import { registerIdentityRoutes } from './identity/identity-routes.ts';
import { startTokenRevocationWorker } from './identity/token-revocation.ts';
import { scheduleImportCleanup } from './import/import-cleanup.ts';
import { registerImportImageRoutes } from './import/import-images.ts';
import { registerImportRoutes } from './import/import-routes.ts';
import { startImportWorker } from './import/import-worker.ts';
import { ParserPool } from './parsing/parser-pool.ts';
import { startJobQueue } from './jobs/job-queue.ts';
import { registerPageRoutes } from './pages/page-routes.ts';
import { SocketRegistry } from './realtime/socket-registry.ts';
import { registerSocketRoute } from './realtime/socket-route.ts';
import { startRealtime } from './realtime/start-realtime.ts';
import { registerSyncRoutes } from './sync/sync-routes.ts';

const COMPRESSION_THRESHOLD_BYTES = 4096;
const RATE_LIMIT = { max: LIMITS.requestsPerMinute, timeWindow: MINUTE_MS };

/** Routes that need no session, rate-limited by IP address. */
async function registerPublicRoutes(
  server: FastifyInstance,
  context: ServerContext,
  sockets: SocketRegistry,
): Promise<void> {
  await server.register(fastifyRateLimit, RATE_LIMIT);
  await registerSocketRoute(server, context, sockets);
  registerSignInRoutes(server, context);
  registerIdentityRoutes(server, context);
  registerStoreNotificationRoutes(server, context);
  await registerPageRoutes(server, context);
  registerImportImageRoutes(server, context);
}

/** Routes that check the session on every request, rate-limited by user. */
async function registerSessionRoutes(
  server: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  requireSession(server, context);
  await server.register(fastifyRateLimit, {
    ...RATE_LIMIT,
    keyGenerator: (request) => request.userId,
  });
  // Keeps users' data out of the device's HTTP cache, which outlives a sign-out.
  server.addHook(
    'onRequest',
    async (_request, reply) => void reply.header('cache-control', 'no-store'),
  );
  acceptUploads(server);
  registerAccountRoutes(server, context);
  registerArchiveRoutes(server, context);
  registerCatalogRoutes(server, context);
  registerHouseholdRoutes(server, context);
  registerImportRoutes(server, context);
  registerPurchaseRoutes(server, context);
  registerSyncRoutes(server, context);
}

export async function buildServer(
  dependencies: ServerDependencies,
): Promise<{ server: FastifyInstance; context: ServerContext }> {
  const server = fastify({
    logger: buildLoggerOptions(dependencies),
    bodyLimit: LIMITS.requestBodyBytes,
    requestTimeout: 2 * MINUTE_MS,
    trustProxy: dependencies.trustedProxies,
  });
  const sockets = new SocketRegistry();
  const parserPool = new ParserPool();
  // These hooks run in reverse order, so the pool outlives the jobs that use it.
  server.addHook('onClose', () => parserPool.close());
  const context = {
    ...dependencies,
    parserPool,
    events: await startRealtime(server, dependencies, sockets),
    jobQueue: await startJobQueue(server, dependencies.databaseUrl),
  };
  await startImportWorker(context, server.log);
  await startArchiveWorker(context, server.log);
  await scheduleImportCleanup(context);
  await scheduleCleanup(context);
  await scheduleSubscriptionRefresh(context, server.log);
  await startTokenRevocationWorker(context);

  drainConnectionsOnClose(server);
  registerErrorHandler(server);
  await server.register(fastifyCompress, {
    encodings: ['gzip'],
    threshold: COMPRESSION_THRESHOLD_BYTES,
    globalDecompression: false,
  });
  await registerImageRoutes(server);
  registerStatusRoutes(server, context);
  await server.register((routes) => registerPublicRoutes(routes, context, sockets));
  await server.register((routes) => registerSessionRoutes(routes, context));
  return { server, context };
}
