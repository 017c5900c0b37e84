export default `
create table products (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores on delete cascade,
  name text not null,
  section text not null,
  position integer not null default 0,
  unit text not null default 'pcs',
  price bigint check (price >= 0),
  cost bigint check (cost >= 0),
  batch_size integer not null default 1 check (batch_size >= 1),
  batch_name text not null default 'batch',
  minimum integer not null default 0 check (minimum >= 0),
  shelf_life_days integer not null default 1 check (shelf_life_days >= 1),
  weekdays smallint[] not null default '{0,1,2,3,4,5,6}' check (weekdays <@ '{0,1,2,3,4,5,6}'),
  season_from text,
  season_to text,
  retired boolean not null default false,
  stance text check (stance in ('less-waste', 'balanced', 'fewer-sell-outs')),
  starting_quantity integer check (starting_quantity >= 0),
  sells_like_id uuid references products on delete set null,
  created_at timestamptz not null,
  check ((season_from is null) = (season_to is null))
);
create unique index products_name on products (store_id, lower(name));

create table past_prices (
  product_id uuid not null references products on delete cascade,
  until date not null,
  price bigint,
  cost bigint,
  primary key (product_id, until)
);

create table till_items (
  id integer generated always as identity primary key,
  store_id uuid not null references stores on delete cascade,
  name text not null,
  product_id uuid references products on delete set null,
  multiplier double precision not null default 1 check (multiplier > 0),
  reviewed boolean not null default false
);
create unique index till_items_name on till_items (store_id, lower(name));
create index on till_items (product_id);
`;
