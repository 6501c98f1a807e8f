import { HEARTBEAT_INTERVAL_MS } from '@weeknight/core/sync/protocol.ts';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../context/server-context.ts';
import type { EventPublisher } from '../context/event-publisher.ts';
import { InstanceChannel, type InstanceEvent } from './instance-channel.ts';
import { revalidateConnections } from './revalidate-connections.ts';
import { sendMessage, type Connection, type SocketRegistry } from './socket-registry.ts';

/** Each connection has its own schedule, since one heartbeat for all would delay edits meanwhile. */
const HEARTBEAT_POLL_INTERVAL_MS = 200;

/** Terminates a connection that did not answer the previous ping. */
function pingConnection(connection: Connection): void {
  if (connection.isAwaitingPong) return connection.socket.terminate();
  connection.isAwaitingPong = true;
  connection.lastHeartbeatTime = performance.now();
  connection.socket.ping();
}

/** Starts the heartbeat and the exchange of events between instances. Both stop with `server`. */
export async function startRealtime(
  server: FastifyInstance,
  dependencies: ServerDependencies,
  registry: SocketRegistry,
): Promise<EventPublisher> {
  function startRevalidation(connections: Connection[]): void {
    revalidateConnections(dependencies, connections).catch((error: unknown) =>
      server.log.warn({ err: error }, 'revalidating sockets failed'),
    );
  }

  function deliverEvent(event: InstanceEvent): void {
    const connections = registry.listScopeConnections(event.scopeId);
    for (const connection of connections) sendMessage(connection, event);
    if (event.type === 'accountChanged') startRevalidation(connections);
  }

  const channel = new InstanceChannel({
    database: dependencies.database,
    databaseUrl: dependencies.databaseUrl,
    logger: server.log,
    onEvent: deliverEvent,
    onListening: () => startRevalidation(registry.listAllConnections()),
  });
  await channel.listen();

  const heartbeatTimer = setInterval(() => {
    const cutoffTime = performance.now() - HEARTBEAT_INTERVAL_MS;
    const dueConnections = registry
      .listAllConnections()
      .filter((connection) => connection.lastHeartbeatTime <= cutoffTime);
    dueConnections.forEach(pingConnection);
    startRevalidation(dueConnections);
  }, HEARTBEAT_POLL_INTERVAL_MS);

  server.addHook('onClose', async () => {
    clearInterval(heartbeatTimer);
    await channel.close();
  });

  return {
    publishScopeUpdate(update, memberIds): void {
      const { scopeId, cursor } = update;
      for (const connection of registry.listScopeConnections(scopeId)) {
        if (memberIds.includes(connection.subscriber.userId))
          sendMessage(connection, { type: 'scopeUpdated', update });
      }
      channel.publishEvent({ type: 'cursor', scopeId, cursor });
    },
    publishAccountChange(scopeId): void {
      deliverEvent({ type: 'accountChanged', scopeId });
      channel.publishEvent({ type: 'accountChanged', scopeId });
    },
  };
}
