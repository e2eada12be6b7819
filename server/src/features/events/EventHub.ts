import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_TIMEOUT_MS } from '../../db/database.ts';
import { ApiError } from '../../http/errors.ts';
import {
  EVENT_CHANNEL,
  serializeEvent,
  type ChangeEvent,
} from './publish-events.ts';

const KEEP_ALIVE_DELAY_MS = 15_000;
const DISCONNECT_EVENT = Symbol('disconnect');

interface Subscriber {
  onEvent(payload: string): void;
  /** Events may be lost from here on, so the client must reconnect and refetch. */
  onDisconnect(): void;
}

/** Shares one LISTEN connection, opened on demand, among this instance's event streams. */
export class EventHub {
  readonly #databaseUrl: string;
  readonly #logger: Logger;
  readonly #emitter = new EventEmitter().setMaxListeners(0);
  #client: pg.Client | undefined;
  #listening: Promise<unknown> | undefined;
  #isClosed = false;

  constructor(databaseUrl: string, logger: Logger) {
    this.#databaseUrl = databaseUrl;
    this.#logger = logger;
  }

  /** Resolves once no later event can be missed, with the function that unsubscribes. */
  async subscribe(
    events: ChangeEvent[],
    { onEvent, onDisconnect }: Subscriber,
  ): Promise<() => void> {
    if (this.#isClosed) {
      throw new ApiError('service_unavailable', 'The server is shutting down');
    }
    await (this.#listening ??= this.#listen());

    const payloads = new Set(events.map(serializeEvent));
    const unsubscribe = (): void => {
      for (const payload of payloads) this.#emitter.off(payload, onEvent);
      this.#emitter.off(DISCONNECT_EVENT, handleDisconnect);
    };
    const handleDisconnect = (): void => {
      unsubscribe();
      onDisconnect();
    };
    for (const payload of payloads) this.#emitter.on(payload, onEvent);
    this.#emitter.on(DISCONNECT_EVENT, handleDisconnect);
    return unsubscribe;
  }

  async close(): Promise<void> {
    this.#isClosed = true;
    await Promise.allSettled([this.#listening]);
    if (this.#client) await this.#disconnect(this.#client);
  }

  async #listen(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.#databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    this.#client = client;
    client.on('notification', ({ payload = '' }) => {
      this.#emitter.emit(payload, payload);
    });
    client.on('error', (err) => {
      this.#logger.warn({ err }, 'LISTEN connection failed');
      void this.#disconnect(client);
    });
    try {
      await client.connect();
      await client.query(`listen ${EVENT_CHANNEL}`);
    } catch (error) {
      await this.#disconnect(client);
      throw error;
    }
  }

  async #disconnect(client: pg.Client): Promise<void> {
    // A failed client reports more than one error.
    if (this.#client !== client) return;
    this.#client = undefined;
    this.#listening = undefined;
    this.#emitter.emit(DISCONNECT_EVENT);
    await client.end();
  }
}
