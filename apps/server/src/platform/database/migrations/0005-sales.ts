export default `
create table imports (
  id integer generated always as identity primary key,
  store_id uuid not null references stores on delete cascade,
  name text not null,
  source text not null check (source in ('file', 'folder', 'api', 'square', 'demo')),
  till text,
  key_name text,
  status text not null check (status in ('loading', 'live', 'undone')),
  digest text not null,
  summary jsonb not null,
  till_item_ids integer[] not null,
  created_at timestamptz not null
);
create index on imports (store_id, id);

create table day_lines (
  store_id uuid not null references stores on delete cascade,
  date date not null,
  digest text not null,
  packed bytea not null,
  primary key (store_id, date, digest)
);
alter table day_lines alter packed set storage external;

create table import_days (
  store_id uuid not null references stores on delete cascade,
  date date not null,
  import_id integer not null references imports on delete cascade,
  digest text not null,
  is_whole boolean not null,
  primary key (store_id, date, import_id)
);
create index on import_days (import_id);

create table sales_edits (
  id integer generated always as identity primary key,
  store_id uuid not null unique references stores on delete cascade,
  touched_at timestamptz not null
);

create table daily_sums (
  store_id uuid not null references stores on delete cascade,
  date date not null,
  till_item_id integer not null,
  quantity double precision not null,
  revenue bigint,
  last_sale_minute smallint,
  by_hour real[],
  added_in integer not null default 0,
  removed_in integer,
  primary key (store_id, date, till_item_id, added_in)
);
create index on daily_sums (store_id) where removed_in is not null;

create view daily_sales as
select store_id, date, till_item_id, quantity, revenue, last_sale_minute, by_hour
from daily_sums
where added_in not in (select id from sales_edits)
  and (removed_in is null or removed_in in (select id from sales_edits));

create table summed_nights (
  store_id uuid primary key references stores on delete cascade,
  ends integer[] not null
);

create table file_answers (
  store_id uuid not null references stores on delete cascade,
  layout_key text not null,
  answers jsonb not null,
  import_id integer references imports on delete set null,
  primary key (store_id, layout_key)
);

create table uploads (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores on delete cascade,
  name text not null,
  status text not null check (status in ('waiting', 'importing', 'done', 'failed')),
  answers jsonb not null,
  progress real not null default 0,
  error text,
  result jsonb,
  touched_at timestamptz not null
);
`;
