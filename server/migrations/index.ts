import type { Migration } from 'kysely';
import * as accounts from './0001-accounts.ts';
import * as businesses from './0002-businesses.ts';
import * as bookings from './0003-bookings.ts';
import * as notices from './0004-notices.ts';

/** Applied in key order. A released migration is never edited; add a new one. */
export const migrations: Record<string, Migration> = {
  '0001-accounts': accounts,
  '0002-businesses': businesses,
  '0003-bookings': bookings,
  '0004-notices': notices,
};
