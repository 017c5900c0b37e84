export default `
create table imports (
  id integer generated always as identity primary key,
  store_id uuid not null references stores on delete cascade,
  name text not null,
  status text not null check (status in ('loading', 'live', 'undone')),
  created_at timestamptz not null
);
create index on imports (store_id);

create table sale_lines (
  import_id integer not null references imports on delete cascade,
  date date not null,
  minute smallint,
  till_item_id integer not null,
  quantity double precision not null,
  revenue bigint
);
create index on sale_lines (import_id, date);

create table daily_sales (
  store_id uuid not null references stores on delete cascade,
  date date not null,
  till_item_id integer not null,
  quantity double precision not null,
  revenue bigint,
  last_sale_minute smallint,
  by_hour real[],
  primary key (store_id, date, till_item_id)
);
`;
