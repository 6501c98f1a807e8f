import type { WebSocket } from '@fastify/websocket';
import type { SocketMessage } from '@weeknight/core/sync/protocol.ts';
import type { Subscriber } from './subscriber-repository.ts';

/** A client that falls this far behind is disconnected and catches up with a pull. */
const MAX_BUFFERED_BYTES = 4_000_000;

export interface Connection {
  socket: WebSocket;
  subscriber: Subscriber;
  isAwaitingPong: boolean;
  /** A value of `performance.now()`. */
  lastHeartbeatTime: number;
}

export function sendMessage({ socket }: Connection, message: SocketMessage): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(message));
}

/** The authenticated sockets of this server instance, by scope. */
export class SocketRegistry {
  private readonly connections = new Set<Connection>();
  private readonly connectionsByScopeId = new Map<string, Connection[]>();

  /** Registers `connection` until its socket closes. */
  addConnection(connection: Connection): void {
    this.connections.add(connection);
    for (const { scopeId } of connection.subscriber.scopes) {
      this.connectionsByScopeId.set(scopeId, [...this.listScopeConnections(scopeId), connection]);
    }
    connection.socket.once('close', () => this.removeConnection(connection));
  }

  listScopeConnections(scopeId: string): Connection[] {
    return this.connectionsByScopeId.get(scopeId) ?? [];
  }

  listAllConnections(): Connection[] {
    return [...this.connections];
  }

  private removeConnection(connection: Connection): void {
    this.connections.delete(connection);
    for (const { scopeId } of connection.subscriber.scopes) {
      const otherConnections = this.listScopeConnections(scopeId).filter(
        (other) => other !== connection,
      );
      if (otherConnections.length > 0) this.connectionsByScopeId.set(scopeId, otherConnections);
      else this.connectionsByScopeId.delete(scopeId);
    }
  }
}
