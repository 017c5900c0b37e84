export default `
create table tablets (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores on delete cascade,
  name text not null,
  paired_at timestamptz not null,
  last_seen_at timestamptz,
  revoked_at timestamptz
);
create index on tablets (store_id);

create table pairing_codes (
  store_id uuid primary key references stores on delete cascade,
  code_hash text not null unique,
  tablet_name text not null,
  expires_at timestamptz not null
);

create table kitchen_events (
  store_id uuid not null references stores on delete cascade,
  date date not null,
  id uuid not null,
  subject_id uuid not null,
  event jsonb not null,
  primary key (store_id, date, id)
);

create table mailed_alerts (
  store_id uuid not null references stores on delete cascade,
  kind text not null check (kind in ('sales_stopped', 'sheet_late')),
  since date not null,
  primary key (store_id, kind, since)
);

create table kitchen_days (
  store_id uuid not null references stores on delete cascade,
  date date not null,
  product_id uuid not null references products on delete cascade,
  made integer check (made >= 0),
  extra_made integer not null default 0 check (extra_made >= 0),
  sold_out_at timestamptz,
  discarded integer check (discarded >= 0),
  kept integer check (kept >= 0),
  primary key (store_id, date, product_id),
  check ((discarded is null) = (kept is null))
);
`;
