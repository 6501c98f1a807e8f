import type { ScopeCursor } from '@weeknight/core/sync/protocol.ts';
import { SECOND_MS } from '@weeknight/core/time/durations.ts';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import { CONNECTION_OPTIONS, type Database } from '../database/database.ts';

const CHANNEL_NAME = 'instance_events';
const MIN_NOTIFY_INTERVAL_MS = 5;
const RECONNECT_DELAY_MS = SECOND_MS;

/** Keeps a payload below PostgreSQL's limit of 8,000 bytes. */
const MAX_EVENTS_PER_NOTIFICATION = 50;

/** Events carry no rows: a device that receives a newer cursor pulls them. */
export type InstanceEvent =
  | { type: 'cursor'; scopeId: string; cursor: ScopeCursor }
  | { type: 'accountChanged'; scopeId: string };

interface NotificationPayload {
  instanceId: string;
  events: InstanceEvent[];
}

interface InstanceChannelOptions {
  database: Database;
  databaseUrl: string;
  logger: FastifyBaseLogger;
  /** Receives the events of other instances. */
  onEvent(event: InstanceEvent): void;
  /** Events published while the connection was down are lost, so the caller must catch up. */
  onListening(): void;
}

/** Exchanges events with the other server instances through `LISTEN` and `NOTIFY`. */
export class InstanceChannel {
  private readonly instanceId = randomUUID();
  private readonly options: InstanceChannelOptions;
  private readonly pendingEvents: InstanceEvent[] = [];
  private flushPromise: Promise<void> | null = null;
  private listener: pg.Client | null = null;
  private reconnectTimer: NodeJS.Timeout | undefined;

  constructor(options: InstanceChannelOptions) {
    this.options = options;
  }

  /** Connects the listener, and reconnects whenever its connection ends until `close` is called. */
  async listen(): Promise<void> {
    const { databaseUrl, logger, onListening } = this.options;
    const listener = new pg.Client({ ...CONNECTION_OPTIONS, connectionString: databaseUrl });
    this.listener = listener;
    listener.on('notification', ({ payload }) =>
      this.receivePayload(JSON.parse(payload ?? '') as NotificationPayload),
    );
    listener.on('error', (error) => logger.warn({ err: error }, 'LISTEN connection failed'));
    listener.once('end', () => {
      if (this.listener === listener)
        this.reconnectTimer = setTimeout(() => void this.listen(), RECONNECT_DELAY_MS);
    });
    try {
      await listener.connect();
      await listener.query(`listen ${CHANNEL_NAME}`);
      onListening();
    } catch (error) {
      logger.warn({ err: error }, 'opening the LISTEN connection failed');
      await listener.end();
    }
  }

  /** Events published during a `NOTIFY` or just after it share the next one. */
  publishEvent(event: InstanceEvent): void {
    this.pendingEvents.push(event);
    this.flushPromise ??= this.flushEvents();
  }

  async close(): Promise<void> {
    const listener = this.listener;
    this.listener = null;
    clearTimeout(this.reconnectTimer);
    await Promise.all([this.flushPromise, listener?.end()]);
  }

  private receivePayload({ instanceId, events }: NotificationPayload): void {
    if (instanceId === this.instanceId) return;
    for (const event of events) this.options.onEvent(event);
  }

  /** Runs after the commit, because a `NOTIFY` inside the write would serialize all commits. */
  private async flushEvents(): Promise<void> {
    while (this.pendingEvents.length > 0) {
      const payload: NotificationPayload = {
        instanceId: this.instanceId,
        events: this.pendingEvents.splice(0, MAX_EVENTS_PER_NOTIFICATION),
      };
      await sql`select pg_notify(${CHANNEL_NAME}, ${JSON.stringify(payload)})`
        .execute(this.options.database)
        .catch((error: unknown) => this.options.logger.warn({ err: error }, 'NOTIFY failed'));
      await delay(MIN_NOTIFY_INTERVAL_MS);
    }
    this.flushPromise = null;
  }
}
