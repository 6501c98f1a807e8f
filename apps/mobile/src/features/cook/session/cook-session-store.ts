import type { DeviceStorage } from '@weeknight/client/storage/device-storage.ts';
import { defineStorageKey } from '@weeknight/client/storage/storage-key.ts';
import {
  createCookSession,
  hasDueTimer,
  type CookRequest,
  type CookSession,
} from '@weeknight/core/cooking/cook-session.ts';
import type { Clock } from '@weeknight/core/time/clock.ts';
import { HOUR_MS } from '@weeknight/core/time/durations.ts';
import type { Snapshot } from 'xstate';
import { createStore } from 'zustand/vanilla';
import type { Services } from '../../../services/services.ts';
import {
  createCookActor,
  hasProgress,
  type CookActor,
  type CookEvent,
} from '@weeknight/core/cooking/cook-machine.ts';

type PersistedSnapshot = Snapshot<unknown> & { context: CookSession };

const SESSION_KEY = defineStorageKey<PersistedSnapshot>('cookSession');
/** An older session without progress is not restored. */
const MAX_UNUSED_SESSION_MS = 4 * HOUR_MS;

/** Runs the one unfinished session, persists each of its states, and restores it after a restart. */
export class CookSessionStore {
  readonly state = createStore<{ actor: CookActor | undefined }>(() => ({ actor: undefined }));
  private readonly clock: Clock;
  private readonly storage: DeviceStorage;

  constructor({ storage, clock }: Pick<Services, 'storage' | 'clock'>) {
    this.clock = clock;
    this.storage = storage;
    const snapshot = storage.read(SESSION_KEY);
    if (!snapshot) return;
    const actor = createCookActor(snapshot.context, snapshot);
    this.startActor(actor);
    this.sendEvent({ type: 'setSuspended', isSuspended: true });
    const isStale = clock.getTime() - snapshot.context.startedAt > MAX_UNUSED_SESSION_MS;
    if (isStale && !hasProgress(actor.getSnapshot())) this.deleteSession();
  }

  startSession(request: CookRequest): void {
    this.startActor(createCookActor(createCookSession(request, this.clock.getTime())));
  }

  getSession(): CookSession | undefined {
    return this.state.getState().actor?.getSnapshot().context;
  }

  /** Applies every timer start, expiry and dismissal that is due. */
  advanceTimers(): void {
    const { actor } = this.state.getState();
    const time = this.clock.getTime();
    if (actor && hasDueTimer(actor.getSnapshot().context, time))
      actor.send({ type: 'advanceTimers', time });
  }

  /** Sends `event` after any due timer change, so that it never acts on a state from before a suspension. */
  sendEvent(event: CookEvent): void {
    this.advanceTimers();
    this.state.getState().actor?.send({ ...event, time: this.clock.getTime() });
  }

  deleteSession(): void {
    this.state.getState().actor?.stop();
    this.storage.remove(SESSION_KEY);
    this.state.setState({ actor: undefined });
  }

  private startActor(actor: CookActor): void {
    actor.subscribe(() =>
      this.storage.write(SESSION_KEY, actor.getPersistedSnapshot() as PersistedSnapshot),
    );
    this.state.setState({ actor: actor.start() });
  }
}
