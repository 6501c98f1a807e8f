import { HEARTBEAT_INTERVAL_MS } from '@weeknight/core/sync/protocol.ts';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { ClientSocket } from '../context/client-options.ts';
import { SocketConnection } from './socket-connection.ts';

/** Like React Native's socket on Android, it ignores `close` while it is connecting. */
class AndroidSocket extends EventTarget {
  state: 'connecting' | 'open' | 'closed' = 'connecting';
  readonly sentMessages: string[] = [];

  open() {
    this.state = 'open';
    this.dispatchEvent(new Event('open'));
  }

  send(message: string) {
    this.sentMessages.push(message);
  }

  close() {
    if (this.state === 'open') this.state = 'closed';
  }
}

function startConnection() {
  const sockets: AndroidSocket[] = [];
  const connection = new SocketConnection({
    token: 'token',
    createSocket: () => {
      const socket = new AndroidSocket();
      sockets.push(socket);
      return socket as ClientSocket;
    },
    onMessage: () => {},
    onDisconnect: () => {},
  });
  connection.connect();
  return { connection, sockets };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a socket that was replaced while connecting is closed when it opens', () => {
  const { connection, sockets } = startConnection();
  connection.connect();
  for (const socket of sockets) socket.open();
  expect(sockets).toMatchObject([
    { state: 'closed', sentMessages: [] },
    { state: 'open', sentMessages: ['token'] },
  ]);
});

test('a socket that misses two heartbeats is replaced', () => {
  const { sockets } = startConnection();
  sockets[0]!.open();
  vi.advanceTimersByTime(3 * HEARTBEAT_INTERVAL_MS);
  expect(sockets).toMatchObject([{ state: 'closed' }, { state: 'connecting' }]);
});
