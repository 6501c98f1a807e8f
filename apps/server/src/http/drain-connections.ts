import { SECOND_MS } from '@weeknight/core/time/durations.ts';
import type { FastifyInstance } from 'fastify';
import type { Socket } from 'node:net';

const DRAIN_TIMEOUT_MS = 10 * SECOND_MS;
const DRAIN_INTERVAL_MS = 50;

/**
 * Makes `server.close` wait only for requests in progress, and at most `DRAIN_TIMEOUT_MS`. Node
 * alone also waits for connections that become idle later or have not yet sent a request.
 */
export function drainConnectionsOnClose(server: FastifyInstance): void {
  const sockets = new Set<Socket>();
  server.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  server.addHook('preClose', async () => {
    const deadline = Date.now() + DRAIN_TIMEOUT_MS;
    const timer = setInterval(() => {
      server.server.closeIdleConnections();
      for (const socket of sockets) {
        if (socket.bytesRead === 0 || Date.now() >= deadline) socket.destroy();
      }
    }, DRAIN_INTERVAL_MS).unref();
    server.server.once('close', () => clearInterval(timer));
  });
}
