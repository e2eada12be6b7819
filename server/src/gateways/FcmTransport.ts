import type { AuthClient } from 'google-auth-library';
import { z } from 'zod';
import type { Clock } from '../utils/clock.ts';
import type { PushNotice } from './PushGateway.ts';
import {
  getPushData,
  isRetryableStatus,
  type PushTransport,
  type TransportResult,
} from './PushTransport.ts';

/** The app creates this channel before it asks for permission. */
const ANDROID_CHANNEL_ID = 'default';

const errorReplySchema = z.object({
  error: z.object({
    status: z.string(),
    details: z
      .array(z.object({ errorCode: z.string().optional() }))
      .default([]),
  }),
});

interface FcmOptions {
  baseUrl: string;
  projectId: string;
  authClient: Pick<AuthClient, 'getAccessToken'>;
  clock: Clock;
  timeoutMs: number;
}

/** Speaks the FCM HTTP v1 API. */
export class FcmTransport implements PushTransport {
  readonly #options: FcmOptions;

  constructor(options: FcmOptions) {
    this.#options = options;
  }

  async send(token: string, notice: PushNotice): Promise<TransportResult> {
    try {
      return await readResult(await this.#postMessage(token, notice));
    } catch (error) {
      return { status: 'retry', reason: `FCM: ${(error as Error).message}` };
    }
  }

  async #postMessage(token: string, notice: PushNotice): Promise<Response> {
    const { baseUrl, projectId, authClient, clock, timeoutMs } = this.#options;
    const { token: accessToken } = await authClient.getAccessToken();
    const ttlMs = notice.expiresAt.getTime() - clock.now().getTime();
    const message = {
      token,
      notification: { title: notice.title, body: notice.body },
      data: { body: JSON.stringify(getPushData(notice)) },
      android: {
        priority: 'high',
        ttl: `${Math.max(0, Math.floor(ttlMs / 1000))}s`,
        // A repeated push replaces the one with the same tag.
        notification: { channel_id: ANDROID_CHANNEL_ID, tag: notice.id },
      },
    };
    return fetch(`${baseUrl}/v1/projects/${projectId}/messages:send`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${accessToken}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify({ message }),
      signal: AbortSignal.timeout(timeoutMs),
    });
  }
}

async function readResult(response: Response): Promise<TransportResult> {
  // A proxy's error page is not JSON.
  const reply: unknown = await response.json().catch(() => undefined);
  if (response.ok) return { status: 'delivered' };

  const error = errorReplySchema.safeParse(reply).data?.error;
  const errorCode = error?.details.find((item) => item.errorCode)?.errorCode;
  if (errorCode === 'UNREGISTERED') return { status: 'unregistered' };

  const reason = `FCM: ${response.status} ${errorCode ?? error?.status ?? response.statusText}`;
  if (!isRetryableStatus(response.status)) return { status: 'failed', reason };
  const retryAfterSec =
    Number(response.headers.get('Retry-After')) || undefined;
  return { status: 'retry', reason, retryAfterSec };
}
