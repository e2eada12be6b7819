import type { PushPlatform } from '../db/tables/accounts.ts';
import type { NoticeTarget } from '../features/notices/schemas.ts';

export interface PushToken {
  token: string;
  platform: PushPlatform;
  /** The token is removed when this session ends. */
  sessionTokenHash: string;
}

export interface PushNotice {
  id: string;
  title: string;
  body: string;
  target: NoticeTarget;
  /** The push must not be shown after this time. */
  expiresAt: Date;
}

export type PushResult =
  | { status: 'delivered' }
  /** The user has no reachable device. */
  | { status: 'skipped' }
  /** Refused for a reason that a retry cannot change. */
  | { status: 'failed'; reason: string }
  | { status: 'retry'; reason: string; retryAfterSec?: number };

export interface PushGateway {
  /** A token belongs to the last user who registered it. */
  registerToken(userId: string, token: PushToken): Promise<void>;
  send(userId: string, notice: PushNotice): Promise<PushResult>;
}
