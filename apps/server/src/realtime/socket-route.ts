import fastifyWebsocket, { type WebSocket } from '@fastify/websocket';
import { LIMITS } from '@weeknight/core/api/limits.ts';
import { SECOND_MS } from '@weeknight/core/time/durations.ts';
import type { FastifyInstance } from 'fastify';
import { once } from 'node:events';
import { hashToken } from '../auth/tokens.ts';
import type { ServerDependencies } from '../context/server-context.ts';
import { sendMessage, type SocketRegistry } from './socket-registry.ts';
import { readSubscribers, type Subscriber } from './subscriber-repository.ts';

const AUTHENTICATION_TIMEOUT_MS = 10 * SECOND_MS;

/** The client's first and only message is its session token, which keeps the token out of URLs. */
async function authenticateSocket(
  dependencies: ServerDependencies,
  socket: WebSocket,
): Promise<Subscriber | undefined> {
  const timer = setTimeout(() => socket.terminate(), AUTHENTICATION_TIMEOUT_MS).unref();
  const [token] = await once(socket, 'message');
  clearTimeout(timer);
  const tokenHash = hashToken(String(token));
  return (await readSubscribers(dependencies, [tokenHash])).get(tokenHash);
}

export async function registerSocketRoute(
  server: FastifyInstance,
  dependencies: ServerDependencies,
  registry: SocketRegistry,
): Promise<void> {
  await server.register(fastifyWebsocket, { options: { maxPayload: LIMITS.socketMessageBytes } });

  server.get('/v1/socket', { websocket: true }, async (socket) => {
    const subscriber = await authenticateSocket(dependencies, socket);
    if (!subscriber || socket.readyState !== socket.OPEN) return socket.close();

    const connection = {
      socket,
      subscriber,
      isAwaitingPong: false,
      lastHeartbeatTime: performance.now(),
    };
    socket.on('pong', () => (connection.isAwaitingPong = false));
    registry.addConnection(connection);
    sendMessage(connection, { type: 'ready' });
  });
}
