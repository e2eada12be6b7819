import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { resolveApiUrl } from './client';

/** The server sends a heartbeat every 15 seconds. */
const IDLE_TIMEOUT_MS = 35_000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export interface ChangeEvent {
  topic: 'business' | 'user';
  id: string;
}

interface EventStreamOptions {
  token: string;
  businessIds: string[];
  /** Called on every connection; earlier events may have been missed. */
  onOpen(): void;
  onEvent(event: ChangeEvent): void;
  /** Called when a connection is refused, ends or times out. */
  onDisconnect(): void;
}

/** Resolves when the server ends the stream. Rejects on a failure, an idle timeout or an abort. */
async function readStream(
  { token, businessIds, onOpen, onEvent }: EventStreamOptions,
  controller: AbortController,
): Promise<void> {
  const startIdleTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  let idleTimer = startIdleTimer();
  try {
    const response = await fetch(
      resolveApiUrl(`/events?businessIds=${businessIds.join(',')}`),
      {
        headers: { Authorization: `Bearer ${token}` },
        signal: controller.signal,
      },
    );
    if (!response.ok || !response.body) {
      throw new Error(`GET /events answered with status ${response.status}`);
    }
    onOpen();

    const parser = createParser({
      onEvent: ({ data }) => onEvent(JSON.parse(data)),
    });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (;;) {
      const { done, value } = await reader.read();
      if (done) return;
      clearTimeout(idleTimer);
      idleTimer = startIdleTimer();
      parser.feed(decoder.decode(value, { stream: true }));
    }
  } finally {
    clearTimeout(idleTimer);
  }
}

/** The jitter spreads out the reconnections that follow a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(
    MIN_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return (maxDelayMs * (1 + Math.random())) / 2;
}

/** Keeps a stream to GET /events open, reconnecting with backoff. Returns the function that closes it. */
export function openEventStream(options: EventStreamOptions): () => void {
  let controller: AbortController;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  function handleOpen(): void {
    failureCount = 0;
    options.onOpen();
  }

  function handleDisconnect(): void {
    if (isClosed) return;
    controller.abort();
    reconnectTimer = setTimeout(
      openConnection,
      getReconnectDelayMs(failureCount),
    );
    failureCount += 1;
    options.onDisconnect();
  }

  function openConnection(): void {
    controller = new AbortController();
    readStream({ ...options, onOpen: handleOpen }, controller).then(
      handleDisconnect,
      handleDisconnect,
    );
  }

  openConnection();
  return () => {
    isClosed = true;
    clearTimeout(reconnectTimer);
    controller.abort();
  };
}
