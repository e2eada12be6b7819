import { createHmac } from 'node:crypto';
import type { Config } from '../../config.ts';

/** Keeps sign-in codes and rate-limit keys unreadable in a copy of the database. */
export function hashWithSecret(config: Config, text: string): string {
  return createHmac('sha256', config.signInSecret)
    .update(text)
    .digest('base64url');
}
