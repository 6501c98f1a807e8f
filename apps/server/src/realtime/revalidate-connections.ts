import type { ServerDependencies } from '../context/server-context.ts';
import { sendMessage, type Connection } from './socket-registry.ts';
import { readSubscribers, type Subscriber } from './subscriber-repository.ts';

function joinScopeIds(subscriber: Subscriber): string {
  return subscriber.scopes.map((scope) => scope.scopeId).join();
}

/**
 * Compares each connection with the database. It closes one whose session ended or whose household
 * changed, and sends the others their scopes' cursors.
 */
export async function revalidateConnections(
  dependencies: ServerDependencies,
  connections: Connection[],
): Promise<void> {
  if (connections.length === 0) return;
  const subscribers = await readSubscribers(
    dependencies,
    connections.map((connection) => connection.subscriber.tokenHash),
  );

  for (const connection of connections) {
    const subscriber = subscribers.get(connection.subscriber.tokenHash);
    if (!subscriber || joinScopeIds(subscriber) !== joinScopeIds(connection.subscriber)) {
      connection.socket.close();
      continue;
    }
    if (subscriber.membershipFingerprint !== connection.subscriber.membershipFingerprint) {
      sendMessage(connection, { type: 'accountChanged' });
    }
    connection.subscriber = subscriber;
    for (const scope of subscriber.scopes) sendMessage(connection, { type: 'cursor', ...scope });
  }
}
