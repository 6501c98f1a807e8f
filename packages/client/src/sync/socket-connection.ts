import { HEARTBEAT_INTERVAL_MS, type SocketMessage } from '@weeknight/core/sync/protocol.ts';
import { getRetryDelayMs } from '../api/retry-delay.ts';
import type { ClientSocket } from '../context/client-options.ts';

/** A socket can die without an event, so one that misses two heartbeats is replaced. */
const IDLE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

interface SocketConnectionOptions {
  token: string;
  createSocket(): ClientSocket;
  onMessage(message: SocketMessage): void;
  onDisconnect(): void;
}

/** A WebSocket that authenticates itself and reconnects until `disconnect` is called. */
export class SocketConnection {
  private readonly options: SocketConnectionOptions;
  private socket: ClientSocket | null = null;
  /** The idle timeout while there is a socket, otherwise the reconnect delay. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(options: SocketConnectionOptions) {
    this.options = options;
  }

  /** Opens a new socket in place of the current one. */
  connect(): void {
    this.disconnect();
    const socket = this.options.createSocket();
    this.socket = socket;
    this.restartIdleTimeout(socket);
    socket.addEventListener('open', () => this.handleOpen(socket));
    socket.addEventListener('message', (event) => this.handleMessage(socket, String(event.data)));
    socket.addEventListener('close', () => this.handleFailure(socket));
    socket.addEventListener('error', () => this.handleFailure(socket));
  }

  disconnect(): void {
    const { socket } = this;
    this.socket = null;
    clearTimeout(this.timer);
    socket?.close();
  }

  private restartIdleTimeout(socket: ClientSocket): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.handleFailure(socket), IDLE_TIMEOUT_MS);
  }

  /** React Native on Android ignores `close` while connecting, so a replaced socket can still open. */
  private handleOpen(socket: ClientSocket): void {
    if (socket === this.socket) socket.send(this.options.token);
    else socket.close();
  }

  private handleMessage(socket: ClientSocket, data: string): void {
    if (socket !== this.socket) return;
    this.failureCount = 0;
    this.restartIdleTimeout(socket);
    this.options.onMessage(JSON.parse(data) as SocketMessage);
  }

  private handleFailure(socket: ClientSocket): void {
    if (socket !== this.socket) return;
    this.disconnect();
    this.timer = setTimeout(() => this.connect(), getRetryDelayMs(this.failureCount));
    this.failureCount += 1;
    this.options.onDisconnect();
  }
}
