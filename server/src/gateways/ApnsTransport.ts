import apn from '@parse/node-apn';
import type { PushNotice } from './PushGateway.ts';
import {
  getPushData,
  isRetryableStatus,
  type PushTransport,
  type TransportResult,
} from './PushTransport.ts';

const UNREGISTERED_STATUS = 410;

export interface ApnsOptions extends apn.ProviderOptions {
  token: apn.ProviderToken;
  bundleId: string;
}

export class ApnsTransport implements PushTransport {
  readonly #provider: apn.Provider;
  readonly #bundleId: string;

  constructor({ bundleId, ...providerOptions }: ApnsOptions) {
    this.#bundleId = bundleId;
    // The provider retries without delay, so retries are left to the delivery job.
    this.#provider = new apn.Provider({
      ...providerOptions,
      connectionRetryLimit: 0,
    });
  }

  async send(token: string, notice: PushNotice): Promise<TransportResult> {
    const notification = new apn.Notification({
      topic: this.#bundleId,
      pushType: 'alert',
      // A repeated push replaces the first one on the device.
      collapseId: notice.id,
      expiry: Math.floor(notice.expiresAt.getTime() / 1000),
      alert: { title: notice.title, body: notice.body },
      sound: 'default',
      payload: { body: getPushData(notice) },
    });
    const [failure] = (await this.#provider.send(notification, token)).failed;
    if (!failure) return { status: 'delivered' };
    if (failure.status === UNREGISTERED_STATUS)
      return { status: 'unregistered' };

    // Without `response`, the request timed out, broke off or had an expired provider token.
    if (!failure.response) {
      return { status: 'retry', reason: `APNs: ${failure.error?.message}` };
    }
    return {
      status: isRetryableStatus(Number(failure.status)) ? 'retry' : 'failed',
      reason: `APNs: ${failure.status} ${failure.response.reason}`,
    };
  }
}
