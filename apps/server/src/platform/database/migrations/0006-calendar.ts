export default `
create table opening_hours (
  store_id uuid not null references stores on delete cascade,
  weekday smallint not null check (weekday between 0 and 6),
  opens_at time not null,
  closes_at time not null,
  primary key (store_id, weekday)
);

create table closures (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores on delete cascade,
  date date not null,
  kind text not null check (kind in ('full', 'partial')),
  opens_at time,
  closes_at time,
  reason text not null default '',
  created_by uuid references users on delete set null,
  constraint one_closure_a_day unique (store_id, date),
  check (case kind
    when 'full' then opens_at is null and closes_at is null
    else coalesce(opens_at < closes_at, false) end)
);

create table demand_hints (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores on delete cascade,
  date date not null,
  slot smallint not null check (slot between 1 and 3),
  direction text not null check (direction in ('busier', 'slower')),
  size text not null check (size in ('small', 'medium', 'large')),
  note text not null default '',
  created_by uuid references users on delete set null,
  unique (store_id, date, slot)
);

create table local_events (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores on delete cascade,
  date date not null,
  last_date date not null check (last_date >= date),
  yearly boolean not null default false,
  title text not null,
  kind text not null check (kind in ('event', 'holiday', 'school_holiday')),
  effect text not null check (effect in ('busier', 'slower')),
  uid text,
  unique (store_id, date, title)
);

create table day_notes (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores on delete cascade,
  date date not null,
  text text not null,
  author text not null,
  created_by uuid references users on delete set null,
  created_at timestamptz not null
);
create index on day_notes (store_id, date);
`;
