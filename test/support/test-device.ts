import { AppClient } from '@weeknight/client/app-client.ts';
import type { ClientOptions } from '@weeknight/client/context/client-options.ts';
import type { Session } from '@weeknight/core/account/account.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { getLocalDateTime } from '@weeknight/core/time/local-date-time.ts';
import { randomUUID } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import { FakeClock } from '../../dev/fakes/client/fake-clock.ts';
import { FakeNetwork } from '../../dev/fakes/client/fake-network.ts';
import { FakeStorage } from '../../dev/fakes/client/fake-storage.ts';
import type { DevSessionRequest } from '../../dev/dev-api.ts';
import { stallRequest } from './stall-request.ts';
import { createTestSession, sendRequest } from './test-server.ts';

/** The real client on in-memory storage, with a switchable network. It stops when the test ends. */
export class TestDevice {
  readonly storage = new FakeStorage();
  readonly secureStorage = new FakeStorage();
  readonly clock = new FakeClock();
  readonly network = new FakeNetwork({ fetch, createSocket: (url) => new WebSocket(url) });
  /** Records the requests, and lets a test delay or replace their responses. */
  readonly fetch = vi.fn(this.network.fetch);
  readonly notices: string[] = [];
  readonly reportedErrors: unknown[] = [];
  /** Takes effect on the next restart. */
  apiUrl: string;
  client: AppClient;
  private readonly options: Partial<ClientOptions>;

  constructor(apiUrl: string, options: Partial<ClientOptions> = {}) {
    this.apiUrl = apiUrl;
    this.options = options;
    this.client = this.createClient();
    onTestFinished(() => this.client.stop());
  }

  get state() {
    return this.client.store.getState();
  }

  get userId() {
    return this.state.account!.user.id;
  }

  get token(): string {
    return this.secureStorage.getString('v2.session')!;
  }

  get household() {
    return this.state.account!.household!;
  }

  /** Applies `mutations` and waits until the server has processed them. */
  async commitMutations(...mutations: Mutation[]) {
    this.client.applyMutations(mutations);
    await this.client.synchronize();
  }

  /** Replaces the client with one that has only what is in storage. */
  async restart() {
    this.client.stop();
    this.client = this.createClient();
    await this.client.start();
  }

  /** Replaces the storage with `backup` and restarts. The secure storage is unchanged. */
  async restoreStorage(backup: ReadonlyMap<string, string>) {
    this.client.stop();
    this.storage.clearAll();
    backup.forEach((value, key) => this.storage.set(key, value));
    await this.restart();
  }

  disconnect() {
    this.network.setMode('offline');
  }

  /** Leaves the requests whose URL ends with `pathSuffix` unanswered, until `fetch` is reset. */
  stallRequests(pathSuffix: string) {
    this.fetch.mockImplementation((url, init) =>
      url.endsWith(pathSuffix) ? stallRequest(url, init) : this.network.fetch(url, init),
    );
  }

  /** Lists the bodies of the requests whose URL ends with `pathSuffix`. */
  listRequestBodies(pathSuffix: string) {
    return this.fetch.mock.calls
      .filter(([url]) => url.endsWith(pathSuffix))
      .map(([, { body }]) => JSON.parse(String(body)));
  }

  /** Restores the network and waits until the device is in sync. */
  async reconnect() {
    this.network.setMode('online');
    this.client.reconnect();
    await this.client.synchronize();
  }

  private createClient() {
    const { apiUrl, storage, secureStorage, clock, network } = this;
    const client = new AppClient({
      apiUrl,
      storage,
      secureStorage,
      clock,
      generateId: randomUUID,
      fetch: this.fetch,
      createSocket: network.createSocket,
      reportError: (error) => this.reportedErrors.push(error),
      ...this.options,
    });
    client.subscribeToNotices((message) => this.notices.push(message));
    return client;
  }
}

async function startDevice(server: { url: string }, session: Session) {
  const device = new TestDevice(server.url);
  await device.client.startSession(session);
  await device.client.synchronize();
  return device;
}

/** Sends a new user's household request before their device starts, which saves it a reconnect. */
async function startMemberDevice(
  server: { url: string },
  request: DevSessionRequest,
  { path, fields }: { path: string; fields: object },
) {
  const { token } = await createTestSession(server, request);
  const body = { ...fields, includesListAndPlan: false, localTime: getLocalDateTime(Date.now()) };
  const { body: account } = await sendRequest(server, 'POST', path, { token, body });
  return startDevice(server, { token, account });
}

export async function createSignedInDevice(
  server: { url: string },
  request: DevSessionRequest = {},
) {
  return startDevice(server, await createTestSession(server, request));
}

/** Signs in the user of `device` on another device. */
export function createSecondDevice(server: { url: string }, device: TestDevice) {
  return createSignedInDevice(server, { email: device.state.account!.user.email });
}

/** Signs in a new user on a new device and joins them to the household of `owner`. */
export async function createMemberDevice(
  server: { url: string },
  owner: TestDevice,
  request: DevSessionRequest = {},
) {
  const fields = { inviteCode: owner.household.inviteCode };
  const member = await startMemberDevice(server, request, { path: '/v1/household/join', fields });
  await owner.client.synchronize();
  return member;
}

export function createOwnerDevice(server: { url: string }, request: DevSessionRequest = {}) {
  return startMemberDevice(server, request, { path: '/v1/household', fields: { name: 'Home' } });
}

export async function createHouseholdDevices(server: { url: string }) {
  const owner = await createOwnerDevice(server);
  return { owner, member: await createMemberDevice(server, owner) };
}
