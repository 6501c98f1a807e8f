import type { SocketMessage } from '@weeknight/core/sync/protocol.ts';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';

/** Opens a socket, sends `token`, and waits for the server's first message or for it to close. */
export async function openTestSocket(server: { url: string }, token: string) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/v1/socket`);
  const messages: SocketMessage[] = [];
  const closed = once(socket, 'close');
  onTestFinished(() => socket.close());
  socket.addEventListener('message', (event) => messages.push(JSON.parse(event.data)));
  await once(socket, 'open');
  socket.send(token);
  await Promise.race([once(socket, 'message'), closed]);
  return { socket, messages, closed };
}
