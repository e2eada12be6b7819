import type { PushNotice, PushResult } from './PushGateway.ts';

export type TransportResult =
  | Exclude<PushResult, { status: 'skipped' }>
  /** The app was uninstalled, and the token must be deleted. */
  | { status: 'unregistered' };

/** One platform's push service. Failures are results, not rejections. */
export interface PushTransport {
  send(token: string, notice: PushNotice): Promise<TransportResult>;
}

/** What the app's tap handler receives. */
export function getPushData({ id, target }: PushNotice): object {
  return { noticeId: id, target };
}

export function isRetryableStatus(httpStatus: number): boolean {
  return httpStatus === 429 || httpStatus >= 500;
}
