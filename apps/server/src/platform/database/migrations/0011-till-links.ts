export default `
create table till_keys (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores on delete cascade,
  name text not null,
  created_at timestamptz not null,
  used_at timestamptz
);
create index on till_keys (store_id);

create table watched_folders (
  store_id uuid primary key references stores on delete cascade,
  path text not null,
  answers jsonb not null,
  problem text
);

create table watched_files (
  store_id uuid not null references watched_folders on delete cascade,
  name text not null,
  version text not null,
  read_at timestamptz,
  problem text,
  primary key (store_id, name)
);

create table square_links (
  store_id uuid primary key references stores on delete cascade,
  sealed_token text not null,
  location_id text not null,
  location_name text not null,
  pulled_through date,
  retry_at timestamptz,
  problem text
);
`;
