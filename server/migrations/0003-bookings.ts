import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists btree_gist;

    -- A business's own record of a person. phone is null for a walk-in or a deleted account.
    create table customers (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses,
      phone text,
      user_id uuid references users on delete set null,
      name text collate "tr-x-icu" not null,
      note text not null default '',
      is_blocked boolean not null default false,
      search_text text not null
        generated always as (normalize_search_text(name)) stored,
      created_at timestamptz not null,
      unique (business_id, phone)
    );
    create index on customers (business_id, (name = ''), name, id);
    create index on customers (user_id);
    create index on customers (phone) where user_id is null;

    -- service_durations_min and starts_next_day fix the weekly time range at creation,
    -- so that later changes to the catalog or the hours do not move it.
    create table booking_series (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses,
      resource_id uuid not null references resources,
      customer_id uuid not null references customers,
      service_ids uuid[] not null,
      service_durations_min integer[] not null,
      weekday integer not null check (weekday between 0 and 6),
      start_time text not null,
      starts_next_day boolean not null default false,
      agreed_price_kurus integer,
      start_date date not null,
      end_date date,
      generated_until_date date not null,
      created_by uuid references users on delete set null,
      created_at timestamptz not null,
      ended_at timestamptz
    );
    create index on booking_series (business_id);
    create index on booking_series (customer_id);

    -- services is a snapshot of names, durations and prices.
    -- request_hash identifies the request body that idempotency_key was first sent with.
    -- reminder_due_at is null once the reminder is sent, or when none is due.
    create table bookings (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses,
      resource_id uuid not null references resources,
      customer_id uuid not null references customers,
      user_id uuid references users on delete set null,
      series_id uuid references booking_series,
      services jsonb not null,
      start_at timestamptz not null,
      end_at timestamptz not null,
      business_date date not null,
      total_kurus integer not null check (total_kurus >= 0),
      status text not null
        check (status in ('confirmed', 'cancelled', 'completed', 'noshow')),
      source text not null check (source in ('app', 'manual')),
      idempotency_key text,
      request_hash text,
      reminder_due_at timestamptz,
      created_by uuid references users on delete set null,
      cancelled_by uuid references users on delete set null,
      created_at timestamptz not null,
      check (start_at < end_at),
      constraint bookings_no_overlap
        exclude using gist (resource_id with =, tstzrange(start_at, end_at) with &&)
        where (status in ('confirmed', 'completed'))
    );
    create index on bookings (business_id, start_at);
    create index on bookings (user_id, start_at) where user_id is not null;
    create index on bookings (customer_id, start_at) include (status, total_kurus, business_date);
    create index on bookings (series_id, start_at) where series_id is not null;
    create index on bookings (reminder_due_at) where reminder_due_at is not null;
    create index on bookings (end_at) where status = 'confirmed';
    create index on bookings (cancelled_by) where cancelled_by is not null;
    create unique index on bookings (created_by, idempotency_key);

    create table slot_alerts (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      business_id uuid not null references businesses,
      resource_id uuid references resources,
      service_ids uuid[] not null,
      start_at timestamptz not null,
      duration_min integer not null,
      status text not null check (status in ('active', 'notified', 'expired')),
      created_at timestamptz not null
    );
    create index on slot_alerts (user_id);
    create index on slot_alerts (business_id, start_at) where status = 'active';
  `.execute(db);
}
