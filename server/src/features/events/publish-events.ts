import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';

export const EVENT_CHANNEL = 'change_events';

/** Names what changed and carries no personal data. */
export interface ChangeEvent {
  topic: 'business' | 'user';
  id: string;
}

export function serializeEvent({ topic, id }: ChangeEvent): string {
  return JSON.stringify({ topic, id });
}

/** Inside a transaction, PostgreSQL delivers the events only on commit. */
export async function publishEvents(
  db: Database,
  events: ChangeEvent[],
): Promise<void> {
  await sql`select ${createPublishExpression(events)}`.execute(db);
}

/** Publishes the events as part of another statement, which saves a round trip. */
export function createPublishExpression(
  events: ChangeEvent[],
): RawBuilder<unknown> {
  return sql`(
    select count(pg_notify(${EVENT_CHANNEL}, payload))
    from unnest(${events.map(serializeEvent)}::text[]) as payload
  )`;
}
