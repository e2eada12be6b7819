import { JWT } from 'google-auth-library';
import type { Logger } from 'pino';
import { systemClock } from '../utils/clock.ts';
import { ApnsTransport } from './ApnsTransport.ts';
import type { PushTransports } from './DevicePushGateway.ts';
import { FcmTransport } from './FcmTransport.ts';
import type { GatewayConfig } from './gateway-config.ts';

const PUSH_TIMEOUT_MS = 10_000;
const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

export function createPushTransports(
  { apns, fcm }: GatewayConfig,
  logger: Logger,
): PushTransports {
  if (!apns) {
    logger.warn(
      'APNS_KEY_FILE is not set: iOS users get notices only in the inbox',
    );
  }
  if (!fcm) {
    logger.warn(
      'FCM_SERVICE_ACCOUNT_FILE is not set: Android users get notices only in the inbox',
    );
  }
  return {
    ios:
      apns && new ApnsTransport({ ...apns, requestTimeout: PUSH_TIMEOUT_MS }),
    android:
      fcm &&
      new FcmTransport({
        baseUrl: fcm.baseUrl,
        projectId: fcm.projectId,
        authClient: new JWT({
          email: fcm.clientEmail,
          key: fcm.privateKey,
          scopes: FCM_SCOPE,
          transporterOptions: { timeout: PUSH_TIMEOUT_MS },
        }),
        clock: systemClock,
        timeoutMs: PUSH_TIMEOUT_MS,
      }),
  };
}
