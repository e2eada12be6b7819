import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- delivery_due_at is the earliest time of a pending notice's next push attempt.
    create table notices (
      id uuid primary key default gen_random_uuid(),
      sequence_number bigint generated always as identity,
      user_id uuid not null references users on delete cascade,
      business_id uuid not null references businesses,
      booking_id uuid references bookings,
      kind text not null
        check (kind in ('confirm', 'reminder', 'freed', 'cancel', 'broadcast')),
      params jsonb not null,
      read boolean not null default false,
      delivery_state text not null
        check (delivery_state in ('pending', 'delivered', 'skipped', 'failed')),
      delivery_attempt_count integer not null default 0,
      delivery_due_at timestamptz,
      sent_at timestamptz not null
    );
    create index on notices (user_id, sent_at desc, sequence_number desc);
    create index on notices (user_id) where not read;
    create index on notices (booking_id) where booking_id is not null;
    create index on notices (delivery_due_at) where delivery_state = 'pending';

    create table broadcasts (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses,
      sent_date date not null,
      title text not null,
      body text not null,
      recipient_count integer not null,
      sent_at timestamptz not null,
      unique (business_id, sent_date)
    );
  `.execute(db);
}
