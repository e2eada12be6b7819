import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      phone text not null unique,
      name text not null default '',
      locale text not null default 'tr' check (locale in ('tr', 'en')),
      notifications_enabled boolean not null default true,
      broadcasts_enabled boolean not null default true,
      created_at timestamptz not null
    );

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      created_at timestamptz not null
    );
    create index on sessions (user_id);

    create table push_tokens (
      token text primary key,
      platform text not null check (platform in ('ios', 'android')),
      user_id uuid not null references users on delete cascade,
      session_token_hash text not null references sessions on delete cascade
    );
    create index on push_tokens (user_id);
    create index on push_tokens (session_token_hash);

    create table sign_in_codes (
      phone text primary key,
      code_hash text,
      sent_at timestamptz,
      expires_at timestamptz,
      failed_attempt_count integer not null default 0,
      locked_until timestamptz
    );

    -- The layout that rate-limiter-flexible expects.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(db);
}
