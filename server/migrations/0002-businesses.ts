import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists cube;
    create extension if not exists pg_trgm;

    -- A point on the unit sphere. The straight-line distance between two points
    -- orders them as the great-circle distance does, and a GiST index can sort by it.
    create function to_unit_vector(lat double precision, lng double precision) returns cube
      language sql immutable strict parallel safe
      return cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

    -- Folds case and diacritics, so that "ISIK" and "Işık" compare equal.
    create function normalize_search_text(value text) returns text
      language sql immutable parallel safe
      return lower(translate(
        regexp_replace(normalize(value, NFD), '[\\u0300-\\u036f]', '', 'g'),
        'ı', 'i'
      ));

    create table businesses (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid references users on delete set null,
      type text not null check (type in ('barber', 'pitch')),
      name text collate "tr-x-icu" not null,
      phone text not null,
      address text not null,
      district text not null,
      lat double precision not null,
      lng double precision not null,
      location cube not null generated always as (to_unit_vector(lat, lng)) stored,
      slot_step_min integer not null check (slot_step_min in (15, 30, 60)),
      cancel_cutoff_min integer not null default 120,
      photo_id uuid,
      schedule_version uuid not null default gen_random_uuid(),
      is_listed boolean not null default false,
      search_text text not null
        generated always as (normalize_search_text(name || ' ' || district)) stored,
      created_at timestamptz not null,
      archived_at timestamptz,
      check (owner_id is not null or archived_at is not null)
    );
    create index on businesses (owner_id);
    create index on businesses (name, id);
    create index on businesses using gist (location);
    create index on businesses using gin (search_text gin_trgm_ops);

    create table business_photos (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null unique references businesses,
      image bytea not null
    );

    -- user_id is null while an invitation waits for the phone's first sign-in.
    -- name is the owner's label for the member, never the name of the account.
    create table members (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses,
      phone text not null,
      name text not null default '',
      user_id uuid references users on delete cascade,
      permissions text[] not null,
      created_at timestamptz not null,
      unique (business_id, phone)
    );
    create index on members (user_id, business_id);
    create index on members (phone) where user_id is null;

    create table favorites (
      user_id uuid not null references users on delete cascade,
      business_id uuid not null references businesses,
      primary key (user_id, business_id)
    );

    create table resources (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses,
      name text not null,
      kind text not null check (kind in ('staff', 'pitch')),
      sort_order integer not null,
      archived_at timestamptz
    );
    create index on resources (business_id);

    create table services (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses,
      name text not null,
      duration_min integer not null check (duration_min > 0),
      price_kurus integer not null check (price_kurus >= 0),
      resource_ids uuid[] not null,
      sort_order integer not null,
      archived_at timestamptz
    );
    create index on services (business_id);

    create table price_rules (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses,
      service_id uuid not null references services,
      weekdays integer[] not null,
      start_time text not null,
      end_time text not null,
      price_kurus integer not null check (price_kurus >= 0)
    );
    create index on price_rules (business_id);
    create index on price_rules (service_id);

    -- Hours and resource state are versioned by date, so that a change leaves
    -- the occupancy of past periods as it was.
    create table hours_versions (
      business_id uuid not null references businesses,
      effective_date date not null,
      weekly_hours jsonb not null,
      primary key (business_id, effective_date)
    );

    -- weekly_hours is null when the resource follows the business's hours.
    create table resource_versions (
      resource_id uuid not null references resources,
      effective_date date not null,
      active boolean not null,
      weekly_hours jsonb,
      breaks jsonb not null default '[]',
      primary key (resource_id, effective_date)
    );

    -- A holiday has start_date and end_date and closes those business dates whole.
    create table closures (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses,
      resource_id uuid references resources,
      start_at timestamptz not null,
      end_at timestamptz not null,
      start_date date,
      end_date date,
      reason text not null,
      check (start_at < end_at)
    );
    create index on closures (business_id, end_at);

    -- Maintains two columns of businesses.
    -- schedule_version identifies one state of the settings, hours and catalog, and validates
    -- the servers' caches. It is random: a counter would repeat a value after a rollback.
    -- is_listed needs an open day and a service that an active resource performs.
    create function record_schedule_change() returns trigger language plpgsql as $$
    declare
      changed_id uuid;
    begin
      if tg_table_name = 'businesses' then
        changed_id = new.id;
      elsif tg_table_name = 'resource_versions' then
        select business_id into changed_id from resources
        where id = coalesce(new.resource_id, old.resource_id);
      else
        changed_id = coalesce(new.business_id, old.business_id);
      end if;

      update businesses set schedule_version = default, is_listed = coalesce((
        select weekly_hours <> '[]' from hours_versions where business_id = changed_id
        order by effective_date desc limit 1
      ), false) and exists (
        select from services s, unnest(s.resource_ids) as performer_id
        where s.business_id = changed_id and s.archived_at is null and (
          select active from resource_versions where resource_id = performer_id
          order by effective_date desc limit 1
        )
      )
      where id = changed_id;
      return null;
    end $$;

    create trigger schedule_changed after update on businesses
      for each row when (old.schedule_version = new.schedule_version)
      execute function record_schedule_change();
    create trigger schedule_changed after insert or update or delete on hours_versions
      for each row execute function record_schedule_change();
    create trigger schedule_changed after insert or update or delete on resources
      for each row execute function record_schedule_change();
    create trigger schedule_changed after insert or update or delete on resource_versions
      for each row execute function record_schedule_change();
    create trigger schedule_changed after insert or update or delete on services
      for each row execute function record_schedule_change();
    create trigger schedule_changed after insert or update or delete on price_rules
      for each row execute function record_schedule_change();
  `.execute(db);
}
