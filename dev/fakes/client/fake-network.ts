import type { FetchFunction } from '@weeknight/client/api/api-client.ts';
import type { ClientOptions, ClientSocket } from '@weeknight/client/context/client-options.ts';

type Transport = Pick<ClientOptions, 'fetch' | 'createSocket'>;

/** In `responsesLost`, requests reach the server but nothing comes back. */
export type NetworkMode = 'online' | 'offline' | 'responsesLost';

function createUnreachableSocket(): ClientSocket {
  return {
    addEventListener(type: string, listener: (event: object) => void): void {
      if (type === 'close') queueMicrotask(() => listener({}));
    },
    send(): void {},
    close(): void {},
  };
}

/** Wraps a real transport so that its connectivity can be switched. */
export class FakeNetwork implements Transport {
  private mode: NetworkMode = 'online';
  private readonly transport: Transport;
  private readonly openSockets = new Set<ClientSocket>();

  constructor(transport: Transport) {
    this.transport = transport;
  }

  readonly fetch: FetchFunction = async (url, init) => {
    if (this.mode === 'offline') throw new TypeError('FakeNetwork dropped the request');
    const response = await this.transport.fetch(url, init);
    if (this.mode !== 'online') throw new TypeError('FakeNetwork dropped the response');
    return response;
  };

  readonly createSocket = (url: string): ClientSocket => {
    if (this.mode !== 'online') return createUnreachableSocket();
    const socket = this.transport.createSocket(url);
    this.openSockets.add(socket);
    socket.addEventListener('close', () => this.openSockets.delete(socket));
    return socket;
  };

  setMode(mode: NetworkMode): void {
    this.mode = mode;
    if (mode !== 'online') this.openSockets.forEach((socket) => socket.close());
  }
}
