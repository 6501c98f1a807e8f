import type { ErrorReporter } from '@weeknight/core/api/error-reporter.ts';
import type { Clock } from '@weeknight/core/time/clock.ts';
import type { FetchFunction } from '../api/api-client.ts';
import type { AuthClient } from '../api/auth-client.ts';
import type { KeyValueStorage, SecureStorage } from '../storage/storage.ts';

/** The subset of `WebSocket` that the client uses. */
export interface ClientSocket {
  addEventListener(type: 'open' | 'close' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data?: unknown }) => void): void;
  send(data: string): void;
  close(): void;
}

/** What an entry point or a test hands to `AppClient`. */
export interface ClientOptions {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  clock: Clock;
  /** Returns a random UUID. */
  generateId(): string;
  fetch: FetchFunction;
  createSocket(url: string): ClientSocket;
  reportError: ErrorReporter;
  /** Defaults to the server's sign-in routes. */
  authClient?: AuthClient;
}
