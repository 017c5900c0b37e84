export default `
create table sheets (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores on delete cascade,
  date date not null,
  status text not null check (status in ('pending', 'ready')),
  ready_at timestamptz,
  weather_summary text not null,
  basis text not null default '',
  offer jsonb,
  unique (store_id, date),
  check ((status = 'ready') = (ready_at is not null))
);

create table sheet_items (
  id uuid primary key default gen_random_uuid(),
  sheet_id uuid not null references sheets on delete cascade,
  product_id uuid not null references products on delete cascade,
  kind text not null default 'walk_in' check (kind in ('walk_in', 'order')),
  position integer not null,
  section text not null,
  name text not null,
  unit text not null,
  quantity integer not null check (quantity >= 0),
  planned_quantity integer not null check (planned_quantity >= 0),
  edited boolean not null default false,
  why jsonb,
  changed_at timestamptz,
  checked_at timestamptz,
  unique (sheet_id, product_id, kind)
);
create index on sheet_items (product_id);

create table orders (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores on delete cascade,
  customer text not null,
  first_date date not null,
  last_date date check (last_date >= first_date),
  weekdays smallint[] not null check (weekdays <@ '{0,1,2,3,4,5,6}'),
  through_till boolean not null,
  note text not null default ''
);
create index on orders (store_id);

create table order_lines (
  order_id uuid not null references orders on delete cascade,
  product_id uuid not null references products on delete cascade,
  quantity integer not null check (quantity > 0),
  primary key (order_id, product_id)
);
`;
